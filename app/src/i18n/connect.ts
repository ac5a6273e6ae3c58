import { words } from './words';

export const connect = words(
  {
    foreignCode: 'That is another kind of code.',
    sharing: {
      question: 'Share your number here?',
      explain:
        'Members who share theirs, now or later, join your Circle. They will see your number and your wishes.',
      yes: 'Share my number',
      no: 'Keep it hidden',
      note: 'Members who share theirs join your Circle, and see your number and your wishes. Turning this off removes no one.',
    },
    ask: 'Ask to connect',
    askTitle: 'Ask {{name}} to connect?',
    askText:
      'If they accept, you will see each other’s numbers and wishes, and can write to each other.',
    askConfirm: 'Ask',
    noGroup: 'You can ask someone once you have both joined a group.',
    asked: 'You asked to connect',
    asks: 'Asks to connect',
    asksFrom: 'Asks to connect, from {{title}}',
    exchange:
      'You will see each other’s numbers and wishes, and can write to each other.',
    decline: 'Decline',
    connected: '{{name}} is in your Circle',
    remove: 'Remove from Circle',
    removeTitle: 'Remove {{name}} from your Circle?',
    removeText:
      'They will stop seeing your wishes, and are not told. Your address book will not bring them back. They can still write to you unless you block them.',
    removeConfirm: 'Remove',
    removed: '{{name}} is not in your Circle',
    restore: 'Add back to Circle',
    code: {
      title: 'My QR code',
      row: 'Show or scan a QR code',
      rowNote: 'For someone who is with you',
      label: 'Your personal QR code',
      explain:
        'Whoever scans this joins your Circle, and you join theirs. You will see each other’s numbers and wishes. It works once, and renews itself.',
      scan: 'Scan their code',
      scanHint: 'They find it in Circle, under Add people.',
      noCamera: 'Let them scan your code, or add their number.',
      connect: 'Connect',
      refused: 'This code does not work',
    },
  },
  {
    foreignCode: 'Ese código es de otro tipo.',
    sharing: {
      question: '¿Compartir tu número aquí?',
      explain:
        'Quienes compartan el suyo, ahora o después, entran en tu Círculo. Verán tu número y tus deseos.',
      yes: 'Compartir mi número',
      no: 'No compartirlo',
      note: 'Quienes compartan el suyo entran en tu Círculo, y ven tu número y tus deseos. Desactivarlo no quita a nadie.',
    },
    ask: 'Enviar solicitud',
    askTitle: '¿Enviar una solicitud a {{name}}?',
    askText:
      'Si acepta, cada uno verá el número y los deseos del otro, y podrá escribirle.',
    askConfirm: 'Enviar',
    noGroup: 'Solo puedes pedírselo a quien ya esté contigo en un grupo.',
    asked: 'Le enviaste una solicitud',
    asks: 'Quiere conectar contigo',
    asksFrom: 'Quiere conectar contigo desde {{title}}',
    exchange:
      'Cada uno verá el número y los deseos del otro, y podrá escribirle.',
    decline: 'Rechazar',
    connected: '{{name}} está en tu Círculo',
    remove: 'Quitar del Círculo',
    removeTitle: '¿Quitar a {{name}} de tu Círculo?',
    removeText:
      'Dejará de ver tus deseos, y no se le avisa. No volverá a entrar aunque esté en tu agenda. Podrá seguir escribiéndote, salvo que bloquees a esta persona.',
    removeConfirm: 'Quitar',
    removed: '{{name}} no está en tu Círculo',
    restore: 'Volver a añadir',
    code: {
      title: 'Mi código QR',
      row: 'Mostrar o escanear un QR',
      rowNote: 'Para alguien que está contigo',
      label: 'Tu código QR personal',
      explain:
        'Quien lo escanee entra en tu Círculo, y tú en el suyo. Cada uno verá el número y los deseos del otro. Sirve una vez, y se renueva solo.',
      scan: 'Escanear su código',
      scanHint: 'Su código está en Círculo, en Añadir personas.',
      noCamera: 'Deja que escanee tu código, o añade su número.',
      connect: 'Conectar',
      refused: 'Este código no sirve',
    },
  },
);
