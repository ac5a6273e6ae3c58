import { words } from './words';

/** Sealed chats, and the keys that open them. */
export const sealing = words(
  {
    title: 'Sealed chats',
    rowNote: 'Private from the host too',
    sealed: 'Sealed',
    sealedNote: 'Only the people in this chat can read it.',
    seal: {
      action: 'Seal this chat',
      question: 'Seal this chat?',
      changes:
        'From here on only the people in it can read it, and the host cannot. Earlier messages stay as they were. This cannot be undone.',
      confirm: 'Seal',
      newGroup: 'Seal this group',
      newGroupNote: 'The host cannot read it. This cannot be undone.',
      newChats: 'Seal every chat I start',
      accept: 'Accept and seal',
    },
    limits:
      'The host still sees who writes and when, sizes, and a group’s name and photo, and can hold messages back. Whoever has your keys can read all your sealed chats. In a browser, a host who alters the app could take them. No outside party has audited this.',
    unopened: {
      locked: 'Sealed message. Unlock this device to read it.',
      no_key: 'Not sealed for your keys. Ask the sender to send it again.',
      new_keys: 'Sent with new keys. Accept them to read it.',
      outsider: 'From someone who has not been let in, so not shown.',
      altered: 'Altered on its way, so not shown. Ask for it again.',
    },
    forward: 'The copy will not be sealed, so the host can read it.',
    keys_missing_one:
      '{{names}} has no keys yet, and must open the latest Kith first.',
    keys_missing_other:
      '{{names}} have no keys yet, and must open the latest Kith first.',
    keys_changed_one: '{{names}} has new keys, which you have yet to accept.',
    keys_changed_other:
      '{{names}} have new keys, which you have yet to accept.',
    changed: {
      title: 'Accept new keys?',
      why: 'That happens after starting over. If unsure, ask them another way.',
      accept: 'Accept',
    },
    strip: {
      locked:
        'This device is locked, so it cannot read or send sealed messages.',
      changed:
        '{{name}} has new keys, as after starting over. Your messages wait until you accept them.',
      waits: 'Your messages wait until then.',
      notLetIn:
        'An admin has yet to let you in. Until then you cannot read here, and your messages wait.',
      outsider:
        '{{name}} can read nothing here yet. Let in only people you expect.',
      letIn: 'Let in',
      recovery: 'Keep a recovery code, in case you lose your devices.',
      getCode: 'Get one',
      later: 'Later',
    },
    outsider: 'Not let in',
    signOut:
      'Only this device holds your keys, and you have no recovery code. If you sign out, you lose your sealed messages for good. Get a code first, in Settings, Sealed chats.',
    recovery: {
      title: 'Recovery code',
      none: 'Not saved yet',
      saved: 'Saved. Tap to make a new one',
      explain:
        'If you lose all your devices, only this code opens your sealed chats. Write it down, or put it in a password manager. It is shown once, and the host cannot reset it.',
      replaces: 'It takes the place of your earlier code.',
      notYet: 'It works once you have tapped the button below.',
      keep: 'I have saved it',
      done: 'Your recovery code is ready',
    },
    unlock: {
      action: 'Unlock',
      title: 'Unlock this device',
      explain:
        'Signing in does not open sealed chats. This device needs your keys, from another device or from your recovery code.',
      steps:
        'On a device that opens your sealed chats, go to Settings, then Link a device. Scan this, or type the letters.',
      claimedText: 'This one will then open your sealed chats.',
      failed: 'This device is still locked',
      field: 'Or type your recovery code',
      done: 'This device is unlocked',
      doneText: 'It opens your sealed chats.',
    },
    startOver: {
      action: 'Start over with new keys',
      note: 'If your keys are lost, or a device was stolen',
      question: 'Start over?',
      text: 'Your other devices are locked, and your recovery code stops working. The people you write with must accept your new keys.',
      loses: 'Your earlier sealed messages will not open on this device.',
      confirm: 'Start over',
      done: 'You have new keys',
    },
    verify: {
      action: 'Verify',
      title: 'Safety number',
      rowNote: 'Check that no one stands between you',
      explain:
        'Compare this with the number that {{name}} sees for you, in person or on a call. If they are the same, no one has swapped your keys.',
      qr: 'QR code of the safety number',
      scan: 'Scan their code',
      scanHint: 'Point the camera at the code on their screen.',
      noCamera: 'Compare the digits instead.',
      mark: 'The numbers match',
      verified: 'Verified',
      differs:
        'The numbers differ. Check that this is the code that {{name}} has for you. If it is, someone has swapped a key: send nothing private.',
    },
    link: {
      compare: 'Does your other device show these digits?',
      digits: 'Digits to compare',
      match: 'They match',
      differ: 'They differ',
      compareHere: 'Go on only if the new device shows these digits:',
      waiting: 'Waiting for the new device…',
      withKeys: 'It will open your sealed chats too.',
      withoutKeys: 'It will not open sealed chats until it is unlocked.',
    },
  },
  {
    title: 'Chats sellados',
    rowNote: 'Ni el anfitrión puede leerlos',
    sealed: 'Sellado',
    sealedNote: 'Solo pueden leerlo quienes están en este chat.',
    seal: {
      action: 'Sellar este chat',
      question: '¿Sellar este chat?',
      changes:
        'A partir de aquí solo podrán leerlo quienes están en él, y el anfitrión no. Los mensajes anteriores quedan como estaban. No se puede deshacer.',
      confirm: 'Sellar',
      newGroup: 'Sellar este grupo',
      newGroupNote: 'El anfitrión no podrá leerlo. No se puede deshacer.',
      newChats: 'Sellar todos los chats que yo empiece',
      accept: 'Aceptar y sellar',
    },
    limits:
      'El anfitrión sigue viendo quién escribe y cuándo, los tamaños y el nombre y la foto de un grupo, y puede retener mensajes. Quien tenga tus claves puede leer todos tus chats sellados. En un navegador, un anfitrión que altere la app podría quedárselas. Nadie externo lo ha auditado.',
    unopened: {
      locked: 'Mensaje sellado. Desbloquea este dispositivo para leerlo.',
      no_key: 'No se selló para tus claves. Pide que te lo envíen de nuevo.',
      new_keys: 'Enviado con claves nuevas. Acéptalas para leerlo.',
      outsider: 'Es de alguien que no tiene acceso, y no se muestra.',
      altered: 'Se alteró por el camino y no se muestra. Pídelo de nuevo.',
    },
    forward: 'La copia no irá sellada, así que el anfitrión podrá leerla.',
    keys_missing_one:
      '{{names}} aún no tiene claves: antes debe abrir la última versión de Kith.',
    keys_missing_other:
      '{{names}} aún no tienen claves: antes deben abrir la última versión de Kith.',
    keys_changed_one: '{{names}} tiene claves nuevas que aún no has aceptado.',
    keys_changed_other:
      '{{names}} tienen claves nuevas que aún no has aceptado.',
    changed: {
      title: '¿Aceptar claves nuevas?',
      why: 'Ocurre al empezar de cero. Si dudas, pregunta por otro medio.',
      accept: 'Aceptar',
    },
    strip: {
      locked:
        'Este dispositivo está bloqueado y no puede leer ni enviar mensajes sellados.',
      changed:
        '{{name}} tiene claves nuevas, como al empezar de cero. Tus mensajes esperan hasta que las aceptes.',
      waits: 'Tus mensajes esperan hasta entonces.',
      notLetIn:
        'Un administrador aún tiene que darte acceso. Hasta entonces no puedes leer aquí y tus mensajes esperan.',
      outsider:
        '{{name}} aún no puede leer nada aquí. Da acceso solo a quien conozcas.',
      letIn: 'Dar acceso',
      recovery:
        'Guarda un código de recuperación por si pierdes tus dispositivos.',
      getCode: 'Obtenerlo',
      later: 'Más tarde',
    },
    outsider: 'Sin acceso',
    signOut:
      'Solo este dispositivo tiene tus claves y no tienes código de recuperación. Si cierras la sesión, perderás tus mensajes sellados para siempre. Obtén antes un código en Ajustes, Chats sellados.',
    recovery: {
      title: 'Código de recuperación',
      none: 'Aún sin guardar',
      saved: 'Guardado. Toca para crear otro',
      explain:
        'Si pierdes todos tus dispositivos, solo este código abre tus chats sellados. Anótalo o guárdalo en un gestor de contraseñas. Se muestra una vez y el anfitrión no puede restablecerlo.',
      replaces: 'Sustituye a tu código anterior.',
      notYet: 'Funcionará cuando toques el botón de abajo.',
      keep: 'Ya lo guardé',
      done: 'Tu código de recuperación está listo',
    },
    unlock: {
      action: 'Desbloquear',
      title: 'Desbloquear este dispositivo',
      explain:
        'Iniciar sesión no abre los chats sellados. Este dispositivo necesita tus claves, desde otro dispositivo o con tu código de recuperación.',
      steps:
        'En un dispositivo que abra tus chats sellados, ve a Ajustes y luego a Vincular un dispositivo. Escanea esto o escribe las letras.',
      claimedText: 'Después, este abrirá tus chats sellados.',
      failed: 'Este dispositivo sigue bloqueado',
      field: 'O escribe tu código de recuperación',
      done: 'Este dispositivo está desbloqueado',
      doneText: 'Abre tus chats sellados.',
    },
    startOver: {
      action: 'Empezar de cero con claves nuevas',
      note: 'Si perdiste tus claves o te robaron un dispositivo',
      question: '¿Empezar de cero?',
      text: 'Tus otros dispositivos se bloquearán y tu código de recuperación dejará de servir. Las personas con las que hablas tendrán que aceptar tus claves nuevas.',
      loses:
        'Tus mensajes sellados anteriores no se abrirán en este dispositivo.',
      confirm: 'Empezar de cero',
      done: 'Tienes claves nuevas',
    },
    verify: {
      action: 'Verificar',
      title: 'Número de seguridad',
      rowNote: 'Comprueba que nadie se interpone',
      explain:
        'Compáralo con el número que le aparece a {{name}}, en persona o por llamada. Si son iguales, nadie ha suplantado las claves.',
      qr: 'Código QR del número de seguridad',
      scan: 'Escanear su código',
      scanHint: 'Apunta la cámara al código de su pantalla.',
      noCamera: 'Compara los dígitos.',
      mark: 'Los números coinciden',
      verified: 'Verificado',
      differs:
        'Los números no coinciden. Comprueba que es el código que {{name}} tiene para ti. Si lo es, alguien ha cambiado una clave: no envíes nada privado.',
    },
    link: {
      compare: '¿Tu otro dispositivo muestra estos dígitos?',
      digits: 'Dígitos para comparar',
      match: 'Coinciden',
      differ: 'No coinciden',
      compareHere: 'Sigue solo si el dispositivo nuevo muestra estos dígitos:',
      waiting: 'Esperando al dispositivo nuevo…',
      withKeys: 'También abrirá tus chats sellados.',
      withoutKeys: 'No abrirá chats sellados hasta que se desbloquee.',
    },
  },
);
