import { words } from './words';

export const settings = words(
  {
    title: 'Settings',
    editProfile: 'Edit profile',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    textSizes: {
      usual: 'Standard',
      large: 'Large',
      larger: 'Larger',
      largest: 'Largest',
    },
    language: 'Language',
    languages: { system: 'Same as this device', en: 'English', es: 'Español' },
    help: {
      title: 'Help',
      readers: {
        question: 'Who can read my chats?',
        answer:
          'The people in them, and whoever hosts this server. Nothing is read for ads.',
        ifSealed:
          'The host cannot read a chat with a lock, though they still see who writes and when. To get one, choose “Seal this chat” in the chat’s menu.',
      },
      lostDevice: {
        question: 'What if I lose my phone?',
        answer:
          'Your chats are on the server. Sign in with your number on another device, and sign the lost one out under “Signed-in devices”.',
        ifSealed:
          'Sealed chats open again only with your recovery code, or with another device that can read them. Keep that code somewhere safe.',
      },
    },
    privacy: 'Privacy',
    blocked: {
      title: 'Blocked people',
      count_one: '{{count}} person',
      count_other: '{{count}} people',
      none: 'No one is blocked',
      noneText:
        'You can block someone from their profile, a request or a list of members.',
      unblock: 'Unblock',
      unblockName: 'Unblock {{name}}',
      done: '{{name}} can write to you again',
    },
    devices: {
      title: 'Signed-in devices',
      current: 'This device',
      others: 'Other devices',
      none: 'You are not signed in anywhere else.',
      unnamed: 'Unknown device',
      signedIn: 'Signed in {{date}}',
      lastActive: 'Last active: {{when}}',
      signOutName: 'Sign out {{name}}',
      confirm: 'Sign out {{name}}?',
      confirmText:
        'It loses access at once, and needs a new code to sign in again.',
      newSignIn: 'New sign-in on {{name}}. Not you? Sign it out.',
      review: 'Review',
    },
    export: 'Export my data',
    exportNote:
      'Your chats, media, wishes, goals, contacts and cards, as a zip',
    exportSealed: 'Export sealed chats',
    exportSealedNote:
      'The server cannot read them, so this device makes their zip. It is not encrypted',
    exporting: 'Your export is on its way to the browser’s downloads',
    exported: 'Your export was saved',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutText:
      'Your chats leave this device, and return when you sign in again.',
    unsent_one:
      '{{count}} message has not been sent yet. Signing out discards it.',
    unsent_other:
      '{{count}} messages have not been sent yet. Signing out discards them.',
    delete: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteText:
      'Every device is signed out. Your number, name, messages, media, wishes, goals and cards are erased within a day, and others see “Deleted account”. This cannot be undone, so export your data first if you want to keep it.',
    deleteAction: 'Delete my account',
    deleted: 'Your account was deleted',
  },
  {
    title: 'Ajustes',
    editProfile: 'Editar perfil',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    textSize: 'Tamaño del texto',
    textSizes: {
      usual: 'Normal',
      large: 'Grande',
      larger: 'Muy grande',
      largest: 'Máximo',
    },
    language: 'Idioma',
    languages: {
      system: 'El de este dispositivo',
      en: 'English',
      es: 'Español',
    },
    help: {
      title: 'Ayuda',
      readers: {
        question: '¿Quién puede leer mis chats?',
        answer:
          'Quienes están en ellos y el anfitrión de este servidor. Nada se lee para anuncios.',
        ifSealed:
          'El anfitrión no puede leer un chat con candado, aunque sí ve quién escribe y cuándo. Para tener uno, elige «Sellar este chat» en el menú del chat.',
      },
      lostDevice: {
        question: '¿Y si pierdo el teléfono?',
        answer:
          'Tus chats están en el servidor. Entra con tu número en otro dispositivo y cierra la sesión del perdido en «Sesiones abiertas».',
        ifSealed:
          'Los chats sellados solo vuelven a abrirse con tu código de recuperación o con otro dispositivo que pueda leerlos. Guarda ese código en un lugar seguro.',
      },
    },
    privacy: 'Privacidad',
    blocked: {
      title: 'Personas bloqueadas',
      count_one: '{{count}} persona',
      count_other: '{{count}} personas',
      none: 'No has bloqueado a nadie',
      noneText:
        'Puedes bloquear a alguien desde su perfil, una solicitud o una lista de miembros.',
      unblock: 'Desbloquear',
      unblockName: 'Desbloquear a {{name}}',
      done: '{{name}} puede volver a escribirte',
    },
    devices: {
      title: 'Sesiones abiertas',
      current: 'Este dispositivo',
      others: 'Otros dispositivos',
      none: 'No tienes ninguna otra sesión abierta.',
      unnamed: 'Dispositivo desconocido',
      signedIn: 'Sesión iniciada el {{date}}',
      lastActive: 'Última actividad: {{when}}',
      signOutName: 'Cerrar sesión en {{name}}',
      confirm: '¿Cerrar la sesión de {{name}}?',
      confirmText:
        'Pierde el acceso al instante y necesitará un código nuevo para volver a entrar.',
      newSignIn:
        'Nuevo inicio de sesión en {{name}}. ¿No fuiste tú? Cierra esa sesión.',
      review: 'Revisar',
    },
    export: 'Exportar mis datos',
    exportNote:
      'Tus chats, archivos, deseos, metas, contactos y tarjetas, en un zip',
    exportSealed: 'Exportar chats sellados',
    exportSealedNote:
      'El servidor no puede leerlos, así que este dispositivo crea su zip, que no va cifrado',
    exporting: 'Tu exportación aparecerá en las descargas del navegador',
    exported: 'Tu exportación se guardó',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutText:
      'Tus chats se borran de este dispositivo y vuelven cuando entres de nuevo.',
    unsent_one:
      'Queda {{count}} mensaje sin enviar. Al cerrar sesión se descarta.',
    unsent_other:
      'Quedan {{count}} mensajes sin enviar. Al cerrar sesión se descartan.',
    delete: 'Eliminar cuenta',
    deleteTitle: '¿Eliminar tu cuenta?',
    deleteText:
      'Se cierra la sesión en todos tus dispositivos. Tu número, nombre, mensajes, archivos, deseos, metas y tarjetas se borran en un día, y los demás verán «Cuenta eliminada». No se puede deshacer: exporta antes tus datos si quieres conservarlos.',
    deleteAction: 'Eliminar mi cuenta',
    deleted: 'Tu cuenta se eliminó',
  },
);
