import { words } from './words';

export const reach = words(
  {
    title: 'How Kith reaches you',
    summary: 'What this device can do, and reminders by email',
    notified: 'Notifications on this device',
    noPush:
      'Kith uses no push service, so Apple and Google never learn when you get a message.',
    abilities: {
      open: 'While Kith is open',
      away: 'In the background',
      closed: 'When Kith is closed',
      count: 'Unread count on the icon',
      reply: 'Reply from a notification',
    },
    levels: { yes: 'Yes.', partly: 'Partly.', no: 'No.' },
    answers: {
      notifies: 'You hear of each message as it comes.',
      unasked: 'You have not allowed notifications yet.',
      denied: 'Notifications are off for Kith in this phone’s settings.',
      deniedInBrowser:
        'This browser blocks them. Allow notifications in its settings for this site.',
      unsupported:
        'This browser shows none. On an iPhone, add Kith to the Home Screen.',
      needsLeave: 'This needs notifications.',
      openTab:
        'A computer tells you while the tab stays open. A phone soon puts it to sleep.',
      closedBrowser: 'A closed page hears nothing. Only an email can tell you.',
      iosChecks:
        'Kith checks when iOS lets it, which can be hours apart. An email is surer.',
      iosClosed:
        'Once you swipe Kith away, iOS stops its checks. Only an email can tell you.',
      iosRefreshOff: 'Background App Refresh is off for Kith.',
      androidChecks:
        'Kith checks about every 15 minutes, and less often while the phone lies still.',
      androidRestricted: 'Android restricts Kith’s use of the battery.',
      connected: 'Kith stays connected.',
      batterySaving:
        'Kith stays connected until Android saves battery. In the list, find Kith under all apps and choose “Don’t optimise” or “Unrestricted”.',
      restarts:
        'It connects again within minutes, also after a restart or an update. Only “Force stop” ends that.',
      checksGoOn: 'Kith checks now and then, also after a restart.',
      countInTab:
        'In the tab, and on the installed app’s icon. It stands still while Kith is closed.',
      countOnIcon: 'It changes each time that Kith checks.',
      countByLauncher:
        'Your launcher shows a dot or a number while notifications wait.',
      actions: 'You can also mark the chat as read.',
      noActions: 'In a browser, a notification opens its chat.',
    },
    remedies: {
      ask: 'Allow notifications',
      settings: 'Open the phone’s settings',
      stayConnected: 'Turn on Stay connected',
      battery: 'Open battery settings',
    },
    email: {
      title: 'Reminders by email',
      about:
        'One email says how many messages wait, with no name and no text. Muted chats and requests send none. Your sign-in codes go there too.',
      off: 'This server sends no email',
      offText: 'Ask its host to set that up.',
      add: 'Add an email address',
      yours: 'Your email address',
      address: 'Email address',
      hint: 'Other members never see it. Whoever can read this mailbox can sign in as you.',
      pending: '{{email}} is waiting for its code',
      sent: 'It went to {{email}}. Look in the spam folder too.',
      again: 'Change address or resend',
      added: 'Address added',
      remind: 'Remind me',
      never: 'Never',
      seconds_one: 'After {{count}} second unread',
      seconds_other: 'After {{count}} seconds unread',
      minutes_one: 'After {{count}} minute unread',
      minutes_other: 'After {{count}} minutes unread',
      hours_one: 'After {{count}} hour unread',
      hours_other: 'After {{count}} hours unread',
      remove: 'Remove address',
      removeAsk: 'Remove your email address?',
      removeText: 'You will get no reminders or sign-in codes by email.',
      codeToo: 'If you added an email address to Kith, look there too.',
    },
  },
  {
    title: 'Cómo te avisa Kith',
    summary: 'Qué puede hacer este dispositivo, y recordatorios por correo',
    notified: 'Avisos en este dispositivo',
    noPush:
      'Kith no usa servicios push, así que Apple y Google nunca saben cuándo recibes un mensaje.',
    abilities: {
      open: 'Con Kith abierto',
      away: 'En segundo plano',
      closed: 'Con Kith cerrado',
      count: 'Mensajes sin leer en el icono',
      reply: 'Responder desde un aviso',
    },
    levels: { yes: 'Sí.', partly: 'En parte.', no: 'No.' },
    answers: {
      notifies: 'Te avisa de cada mensaje al llegar.',
      unasked: 'Aún no has permitido los avisos.',
      denied:
        'Los avisos de Kith están desactivados en los ajustes del teléfono.',
      deniedInBrowser:
        'Este navegador los bloquea. Permítelos en sus ajustes para este sitio.',
      unsupported:
        'Este navegador no los muestra. En un iPhone, añade Kith a la pantalla de inicio.',
      needsLeave: 'Hay que permitir los avisos.',
      openTab:
        'Un ordenador te avisa mientras la pestaña siga abierta. Un teléfono la suspende enseguida.',
      closedBrowser:
        'Una página cerrada no recibe nada. Solo un correo puede avisarte.',
      iosChecks:
        'Kith busca mensajes cuando iOS lo permite, y pueden pasar horas. Un correo es más fiable.',
      iosClosed:
        'Si cierras Kith deslizando, iOS deja de despertarlo. Solo un correo puede avisarte.',
      iosRefreshOff:
        'La actualización en segundo plano está desactivada para Kith.',
      androidChecks:
        'Kith busca mensajes cada 15 minutos, y con menos frecuencia si el teléfono está en reposo.',
      androidRestricted: 'Android restringe el uso de batería de Kith.',
      connected: 'Kith mantiene la conexión.',
      batterySaving:
        'Kith sigue conectado hasta que Android ahorra batería. En la lista, busca Kith entre todas las apps y elige «No optimizar» o «Sin restricciones».',
      restarts:
        'Vuelve a conectarse en minutos, también tras reiniciar o actualizar. Solo «Forzar detención» lo impide.',
      checksGoOn:
        'Kith busca mensajes de vez en cuando, también tras reiniciar.',
      countInTab:
        'En la pestaña y en el icono de la app instalada. No cambia con Kith cerrado.',
      countOnIcon: 'Cambia cada vez que Kith busca mensajes.',
      countByLauncher:
        'Tu pantalla de inicio muestra un punto o un número mientras haya avisos.',
      actions: 'También puedes marcar el chat como leído.',
      noActions: 'En un navegador, el aviso abre su chat.',
    },
    remedies: {
      ask: 'Permitir avisos',
      settings: 'Abrir los ajustes del teléfono',
      stayConnected: 'Mantener la conexión',
      battery: 'Abrir los ajustes de batería',
    },
    email: {
      title: 'Recordatorios por correo',
      about:
        'Un correo dice cuántos mensajes te esperan, sin nombres ni texto. Los chats silenciados y las solicitudes no lo envían. Ahí llegan también tus códigos de acceso.',
      off: 'Este servidor no envía correo',
      offText: 'Pide al anfitrión que lo configure.',
      add: 'Añadir un correo',
      yours: 'Tu correo',
      address: 'Dirección de correo',
      hint: 'Los demás miembros no la ven. Quien pueda leer ese buzón puede entrar como tú.',
      pending: '{{email}} espera su código',
      sent: 'Se envió a {{email}}. Mira también en el correo no deseado.',
      again: 'Cambiar la dirección o reenviar',
      added: 'Dirección añadida',
      remind: 'Recordármelo',
      never: 'Nunca',
      seconds_one: 'Tras {{count}} segundo sin leer',
      seconds_other: 'Tras {{count}} segundos sin leer',
      minutes_one: 'Tras {{count}} minuto sin leer',
      minutes_other: 'Tras {{count}} minutos sin leer',
      hours_one: 'Tras {{count}} hora sin leer',
      hours_other: 'Tras {{count}} horas sin leer',
      remove: 'Quitar la dirección',
      removeAsk: '¿Quitar tu dirección de correo?',
      removeText: 'No recibirás recordatorios ni códigos de acceso por correo.',
      codeToo: 'Si añadiste un correo a Kith, mira también ahí.',
    },
  },
);
