import { words } from './words';

export const invitations = words(
  {
    title: 'Invitations',
    invite: 'Invite someone',
    inviteNote: 'With a link or a QR code',
    yours: 'Yours',
    about: 'Each is a link for one person. It works once, for 7 days.',
    form: {
      name: 'Their name (optional)',
      phone: 'Their phone number (optional)',
      phoneHint: 'With a number, you vouch for it, and they need no code.',
      unvouched:
        'They will prove their number by SMS, or wait for a host to approve it.',
      groups: 'Add them to',
      create: 'Create invitation',
    },
    anyone: 'Anyone with the link',
    for: 'Invitation for {{name}}',
    forAnyone: 'Invitation',
    explain:
      'It works once, until {{date}}. Send it only to them: you will be in each other’s Circles.',
    message: 'Join me on Kith: {{link}}',
    qr: 'QR code of the link',
    local:
      'Only this computer can open this link, as it starts with {{host}}. To invite others, the host must give Kith a public address (--public-url).',
    revoke: 'Revoke',
    revokeFor: 'Revoke the invitation for {{name}}',
    revokeTitle: 'Revoke this invitation?',
    revokeText: 'Its link stops working.',
    until: 'Until {{date}}',
    state: { used: 'Used', expired: 'Expired', revoked: 'Revoked' },
    link: {
      title: 'Invitation',
      toGroups: '{{name}} invites you to {{groups}}',
      toKith: '{{name}} invites you to Kith',
      group: 'Join {{groups}}',
      host: 'Become the host',
      signIn: 'Sign in as {{name}}',
      hostText:
        'You will invite people and look after this server from the app.',
      signInText: '{{name}} made this link for you. It works once.',
      circleText:
        'You will be in each other’s Circles, and see each other’s numbers and wishes.',
      groupText:
        'An admin approves each newcomer, and sees your name and the last three digits of your number.',
      yourNumber:
        'You join with {{phone}}. If that is not your number, ask for a new link.',
      onServer: 'On {{host}}',
      full: '{{title}} is full (100). Ask an admin to make room.',
      fullButJoin: '{{title}} is full (100), so you will join Kith without it.',
      join: 'Join',
      accept: 'Accept',
      ask: 'Ask to join',
      askHint: 'A host will check this number before you are let in.',
      askInstead: 'No SMS? Ask a host to let you in',
      haveAccount: 'I already have an account',
      openApp: 'Open in the Kith app',
      deadText: 'Ask whoever sent it for a new one.',
      unknownTitle: 'This link does not work',
      unknownText:
        'It was revoked, is incomplete, or is for another server. Ask whoever sent it for a new one.',
      declinedText: 'If that is a mistake, talk to whoever sent you the link.',
      otherServer: 'This link is for {{host}}',
      otherAccount: 'You are already signed in',
      signOutText: 'Sign out to use the link on this device.',
      ownTitle: 'This is your own link',
      ownText: 'It is unused. Send it to the person that it is for.',
      isHost: 'You are the host. Find Host in Settings.',
    },
    wait: {
      title: 'Waiting for the host',
      text: 'You asked to join as {{name}}, {{phone}}. This moves on by itself once a host approves. You can close it, and come back on this device within 14 days.',
      approved: 'You are approved',
      signingIn: 'Signing you in…',
      change: 'Change name or number',
      offline: 'The server is out of reach. Kith keeps trying.',
    },
    applicant: 'Number ends in {{ending}} · {{when}}',
    applying: 'Waiting for an admin to approve',
    news: {
      dismiss: 'OK',
      aHost: 'A host',
      madeHost: 'You are a host of this server. Find Host in Settings.',
      hostLifted: 'You are not a host of this server any more.',
      suspensionLifted:
        '{{from}} lifted the suspension of your account ({{date}}).',
      signInLink:
        '{{from}} made a link that signs in to your account ({{date}}). If you did not ask for it, check your devices.',
      numberChanged:
        '{{from}} changed your account’s number ({{date}}). It is {{phone}}.',
      approved: 'You are in {{from}}.',
      declined: 'Your request to join {{from}} was not approved.',
      waits: '{{name}} waits for you to let them in.',
      applied: '{{name}} asks to join.',
    },
  },
  {
    title: 'Invitaciones',
    invite: 'Invitar a alguien',
    inviteNote: 'Con un enlace o un código QR',
    yours: 'Las tuyas',
    about:
      'Cada una es un enlace para una persona. Sirve una vez, durante 7 días.',
    form: {
      name: 'Su nombre (opcional)',
      phone: 'Su número de teléfono (opcional)',
      phoneHint:
        'Si pones su número, garantizas que es suyo y no necesitará código.',
      unvouched:
        'Confirmará su número por SMS o esperará a que un anfitrión lo apruebe.',
      groups: 'Añadir a',
      create: 'Crear invitación',
    },
    anyone: 'Quien tenga el enlace',
    for: 'Invitación para {{name}}',
    forAnyone: 'Invitación',
    explain:
      'Sirve una vez, hasta el {{date}}. Envíala solo a esa persona: entrará en tu Círculo, y tú en el suyo.',
    message: 'Únete a Kith conmigo: {{link}}',
    qr: 'Código QR del enlace',
    local:
      'Solo este ordenador puede abrir este enlace, porque empieza por {{host}}. Para invitar a otros, el anfitrión debe dar a Kith una dirección pública (--public-url).',
    revoke: 'Revocar',
    revokeFor: 'Revocar la invitación para {{name}}',
    revokeTitle: '¿Revocar esta invitación?',
    revokeText: 'Su enlace deja de funcionar.',
    until: 'Hasta el {{date}}',
    state: { used: 'Usada', expired: 'Caducada', revoked: 'Revocada' },
    link: {
      title: 'Invitación',
      toGroups: '{{name}} te invita a {{groups}}',
      toKith: '{{name}} te invita a Kith',
      group: 'Únete a {{groups}}',
      host: 'Hazte anfitrión',
      signIn: 'Entrar como {{name}}',
      hostText:
        'Invitarás a los demás y te encargarás de este servidor desde la app.',
      signInText: '{{name}} creó este enlace para ti. Sirve una vez.',
      circleText:
        'Entrará en tu Círculo, y tú en el suyo. Cada uno verá el número y los deseos del otro.',
      groupText:
        'Un admin aprueba a cada persona, y ve tu nombre y las tres últimas cifras de tu número.',
      yourNumber:
        'Te unes con el {{phone}}. Si no es tu número, pide otro enlace.',
      onServer: 'En {{host}}',
      full: '{{title}} está lleno (100). Pide a un admin que haga sitio.',
      fullButJoin:
        '{{title}} está lleno (100), así que entrarás en Kith sin ese grupo.',
      join: 'Unirme',
      accept: 'Aceptar',
      ask: 'Pedir unirme',
      askHint: 'Un anfitrión comprobará este número antes de dejarte entrar.',
      askInstead: '¿No llega el SMS? Pide a un anfitrión que te deje entrar',
      haveAccount: 'Ya tengo una cuenta',
      openApp: 'Abrir en la app de Kith',
      deadText: 'Pide otro a quien te lo envió.',
      unknownTitle: 'Este enlace no funciona',
      unknownText:
        'Se revocó, está incompleto o es de otro servidor. Pide otro a quien te lo envió.',
      declinedText: 'Si es un error, habla con quien te envió el enlace.',
      otherServer: 'Este enlace es para {{host}}',
      otherAccount: 'Ya tienes una sesión abierta',
      signOutText: 'Cierra la sesión para usar el enlace en este dispositivo.',
      ownTitle: 'Este enlace es tuyo',
      ownText: 'Sigue sin usar. Envíaselo a quien quieres invitar.',
      isHost: 'Eres el anfitrión. Busca Anfitrión en Ajustes.',
    },
    wait: {
      title: 'Esperando al anfitrión',
      text: 'Pediste unirte como {{name}}, {{phone}}. Entrarás en cuanto un anfitrión lo apruebe. Puedes cerrar Kith y volver desde este dispositivo durante 14 días.',
      approved: 'Ya puedes entrar',
      signingIn: 'Iniciando tu sesión…',
      change: 'Cambiar nombre o número',
      offline: 'No hay conexión con el servidor. Kith sigue intentándolo.',
    },
    applicant: 'Su número acaba en {{ending}} · {{when}}',
    applying: 'Falta que un admin lo apruebe',
    news: {
      dismiss: 'Vale',
      aHost: 'Un anfitrión',
      madeHost: 'Eres anfitrión de este servidor. Busca Anfitrión en Ajustes.',
      hostLifted: 'Ya no eres anfitrión de este servidor.',
      suspensionLifted:
        '{{from}} levantó la suspensión de tu cuenta ({{date}}).',
      signInLink:
        '{{from}} creó un enlace para entrar en tu cuenta ({{date}}). Si no lo pediste, revisa tus dispositivos.',
      numberChanged:
        '{{from}} cambió el número de tu cuenta ({{date}}). Es el {{phone}}.',
      approved: 'Ya estás en {{from}}.',
      declined: 'No se aprobó tu solicitud para unirte a {{from}}.',
      waits: '{{name}} espera a que le dejes entrar.',
      applied: '{{name}} pide unirse.',
    },
  },
);
