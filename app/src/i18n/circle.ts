import { words } from './words';

export const circle = words(
  {
    search: 'Search your Circle',
    noMatch: 'No one found',
    noOneToPick: 'No one to choose',
    noOneToPickText:
      'Add people in the Circle tab. Archived people show when you search for them.',
    emptyTitle: 'No one in your Circle yet',
    emptyText:
      'People appear here once you invite them, or when someone whose number you have uses Kith.',
    accessText:
      'Kith uses your contacts to find people you know. Names stay on this phone, and numbers are sent only as hashes.',
    allow: 'Allow contacts',
    settings: 'Settings',
    addPeople: 'Add people',
    refresh: 'Look for people who joined',
    refreshed: 'Your Circle is up to date',
    addNumber: 'Add a number',
    add: 'Add',
    phone: 'Phone number',
    phoneHint: 'For another country, start with + and its code.',
    optionalName: 'Name (optional)',
    added: 'Added to your Circle',
    notJoined:
      '{{phone}} is not on Kith yet. They will appear here when they join.',
    waiting: {
      title: 'Not on Kith yet',
      text: 'Whoever signs up with one of these numbers joins your Circle. Remove any that are wrong.',
      imported_one: '{{count}} number from a file',
      imported_other: '{{count}} numbers from files',
      here: 'On this device only',
      remove: 'Remove {{name}}',
    },
    import: 'Import a contacts file',
    importHint:
      'A vCard or CSV export from iPhone, Android, Google or Outlook. It is read on this device, and numbers are sent only as hashes.',
    importing: 'Looking for people you know…',
    imported: 'Contacts imported',
    notImported: 'Nothing was imported',
    read: 'Entries read: {{total}}',
    matched: 'Found on Kith: {{total}}',
    skipped: 'Skipped, with no valid number: {{total}}',
    importedText: 'The others will appear in your Circle when they join.',
    unnamed:
      'Numbers with no name: {{total}}. If the file has names, head their column “Name” and import it again.',
    importsLost:
      'Names and waiting numbers from imported files are only on this device, and will be lost. Those that you typed stay.',
    garbled:
      'Some names were left out because the file is not in UTF-8. Save it as “CSV UTF-8” and import it again to get them.',
    file: {
      empty: '{{file}} is empty.',
      tooLarge: '{{file}} is over {{limit}} MB. Export it without photos.',
      notText:
        '{{file}} is not a text file. Export your contacts as vCard or CSV.',
      brokenCard:
        'Card {{position}} in {{file}} is cut off or damaged. Export the file again.',
      brokenRow:
        'Row {{position}} in {{file}} has a quotation mark out of place.',
      noPhoneColumn:
        '{{file}} is not a vCard, and has no column named “Phone” or “Mobile”.',
      roundedNumber:
        'A spreadsheet rounded the number in row {{position}} of {{file}}. Import the original export instead.',
    },
    all: 'All',
    groups: 'Groups',
    newGroup: 'New group',
    editGroup: 'Edit group',
    groupName: 'Group name',
    choosePeople: 'Choose people',
    renameGroup: 'Rename group',
    deleteGroup: 'Delete group',
    deleteGroupTitle: 'Delete {{name}}?',
    deleteGroupText: 'Its people stay in your Circle.',
    emptyGroup: 'No one in this group',
    options: 'Options for {{name}}',
    assign: 'Assign to groups',
    rename: 'Rename',
    name: 'Name',
    nameHint: 'Only you see it. Leave it empty for their usual name.',
    archive: 'Archive',
    unarchive: 'Unarchive',
    unarchiveName: 'Unarchive {{name}}',
    archivedName: '{{name}} moved to Archived',
    unarchivedName: '{{name}} is back in the list',
    archived: 'Archived',
    archivedCount_one: '{{count}} archived',
    archivedCount_other: '{{count}} archived',
    noArchived: 'No one is archived',
    allArchived: 'Everyone is archived',
    archivedText:
      'Archiving only tidies your lists. Archived people can still write to you and see your wishes.',
    blocked: 'Blocked',
    block: 'Block',
    blockTitle: 'Block {{name}}?',
    blockText:
      'Their messages will not reach you, and they will not see your wishes. They are not told.',
  },
  {
    search: 'Buscar en tu Círculo',
    noMatch: 'No se encontró a nadie',
    noOneToPick: 'No hay nadie para elegir',
    noOneToPickText:
      'Añade personas en la pestaña Círculo. Las archivadas aparecen al buscarlas.',
    emptyTitle: 'Aún no hay nadie en tu Círculo',
    emptyText:
      'Aquí aparecerán las personas que invites, y aquellas cuyo número tengas cuando usen Kith.',
    accessText:
      'Kith usa tus contactos para encontrar a quienes conoces. Los nombres se quedan en este teléfono y los números solo se envían como hashes.',
    allow: 'Permitir contactos',
    settings: 'Ajustes',
    addPeople: 'Añadir personas',
    refresh: 'Buscar a quienes se han unido',
    refreshed: 'Tu Círculo está al día',
    addNumber: 'Añadir un número',
    add: 'Añadir',
    phone: 'Número de teléfono',
    phoneHint: 'Para otro país, empieza con + y su prefijo.',
    optionalName: 'Nombre (opcional)',
    added: 'Se añadió a tu Círculo',
    notJoined: '{{phone}} aún no está en Kith. Aparecerá aquí cuando se una.',
    waiting: {
      title: 'Aún no están en Kith',
      text: 'Quien se registre con uno de estos números entrará en tu Círculo. Quita los que estén mal.',
      imported_one: '{{count}} número de un archivo',
      imported_other: '{{count}} números de archivos',
      here: 'Solo en este dispositivo',
      remove: 'Quitar {{name}}',
    },
    import: 'Importar un archivo de contactos',
    importHint:
      'Un vCard o CSV exportado de iPhone, Android, Google u Outlook. Se lee en este dispositivo y los números solo se envían como hashes.',
    importing: 'Buscando a quienes conoces…',
    imported: 'Contactos importados',
    notImported: 'No se importó nada',
    read: 'Entradas leídas: {{total}}',
    matched: 'Encontradas en Kith: {{total}}',
    skipped: 'Omitidas, sin número válido: {{total}}',
    importedText: 'Las demás aparecerán en tu Círculo cuando se unan.',
    unnamed:
      'Números sin nombre: {{total}}. Si el archivo tiene nombres, titula su columna «Nombre» e impórtalo de nuevo.',
    importsLost:
      'Los nombres y los números en espera de archivos importados solo están en este dispositivo, y se perderán. Los que escribiste se conservan.',
    garbled:
      'Se omitieron algunos nombres porque el archivo no está en UTF-8. Guárdalo como «CSV UTF-8» e impórtalo de nuevo para tenerlos.',
    file: {
      empty: '{{file}} está vacío.',
      tooLarge: '{{file}} supera los {{limit}} MB. Expórtalo sin fotos.',
      notText:
        '{{file}} no es un archivo de texto. Exporta tus contactos como vCard o CSV.',
      brokenCard:
        'La tarjeta {{position}} de {{file}} está cortada o dañada. Vuelve a exportar el archivo.',
      brokenRow:
        'La fila {{position}} de {{file}} tiene unas comillas fuera de lugar.',
      noPhoneColumn:
        '{{file}} no es un vCard ni tiene una columna llamada «Teléfono» o «Móvil».',
      roundedNumber:
        'Una hoja de cálculo redondeó el número de la fila {{position}} de {{file}}. Importa la exportación original.',
    },
    all: 'Todos',
    groups: 'Grupos',
    newGroup: 'Nuevo grupo',
    editGroup: 'Editar el grupo',
    groupName: 'Nombre del grupo',
    choosePeople: 'Elegir personas',
    renameGroup: 'Cambiar el nombre del grupo',
    deleteGroup: 'Eliminar el grupo',
    deleteGroupTitle: '¿Eliminar {{name}}?',
    deleteGroupText: 'Sus miembros siguen en tu Círculo.',
    emptyGroup: 'No hay nadie en este grupo',
    options: 'Opciones de {{name}}',
    assign: 'Asignar a grupos',
    rename: 'Cambiar el nombre',
    name: 'Nombre',
    nameHint: 'Solo tú lo ves. Déjalo vacío para usar su nombre habitual.',
    archive: 'Archivar',
    unarchive: 'Desarchivar',
    unarchiveName: 'Desarchivar a {{name}}',
    archivedName: '{{name}} pasó a Archivados',
    unarchivedName: '{{name}} volvió a la lista',
    archived: 'Archivados',
    archivedCount_one: '{{count}} archivado',
    archivedCount_other: '{{count}} archivados',
    noArchived: 'No hay nadie archivado',
    allArchived: 'Todos están archivados',
    archivedText:
      'Archivar solo ordena tus listas. Las personas archivadas aún pueden escribirte y ver tus deseos.',
    blocked: 'Bloqueado',
    block: 'Bloquear',
    blockTitle: '¿Bloquear a {{name}}?',
    blockText:
      'Sus mensajes no te llegarán y no verá tus deseos. No se le avisa.',
  },
);
