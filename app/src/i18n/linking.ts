import { words } from './words';

/** Linking a device, and changing the account's number. */
export const linking = words(
  {
    title: 'Link a device',
    rowNote: 'Sign in on another phone or a computer',
    entry: 'Use my other device',
    show: {
      title: 'Link this device',
      steps:
        'On a device where you are signed in, open Settings, then Link a device. Scan this, or type the letters.',
      qr: 'QR code that links this device',
      waiting: 'Waiting for your other device',
      lapses: 'The code works for {{time}}',
      claimed: 'Confirm on {{name}}’s device',
      claimedText: 'This one will then sign in as {{name}}.',
      again: 'Show a new code',
      tooOld:
        'This server is too old to link devices. Sign in with your number.',
      failed: 'This device is not linked',
    },
    take: {
      steps:
        'On the new device, open Kith and choose “Use my other device”. It shows a code.',
      scan: 'Scan the QR code',
      scanHint: 'Point the camera at the new device’s screen.',
      noCamera: 'Type the letters under the QR code instead.',
      code: 'Or type its letters',
      next: 'Continue',
      question: 'Let this device in?',
      near: 'On the same network as you',
      far: 'On another network than you',
      warning:
        'It will read your chats and write as you. Go on only if it is yours and in front of you. If someone sent you this code, they would get your account.',
      confirm: 'Link this device',
      decline: 'Do not link',
      done: '{{name}} can sign in',
    },
    number: {
      title: 'Change number',
      explain:
        'Your chats, Circle and devices stay. People in your Circle see the new number, unless you block them. The old one stops signing you in.',
      field: 'New number',
      done: 'Your number is {{phone}}',
    },
  },
  {
    title: 'Vincular un dispositivo',
    rowNote: 'Inicia sesión en otro teléfono o en un ordenador',
    entry: 'Usar mi otro dispositivo',
    show: {
      title: 'Vincular este dispositivo',
      steps:
        'En un dispositivo con tu sesión iniciada, abre Ajustes y luego Vincular un dispositivo. Escanea esto o escribe las letras.',
      qr: 'Código QR que vincula este dispositivo',
      waiting: 'Esperando a tu otro dispositivo',
      lapses: 'El código vale {{time}} más',
      claimed: 'Confirma en el dispositivo de {{name}}',
      claimedText: 'Después, este iniciará sesión como {{name}}.',
      again: 'Mostrar otro código',
      tooOld:
        'Este servidor es demasiado antiguo para vincular dispositivos. Entra con tu número.',
      failed: 'Este dispositivo no se vinculó',
    },
    take: {
      steps:
        'En el dispositivo nuevo, abre Kith y elige «Usar mi otro dispositivo». Mostrará un código.',
      scan: 'Escanear el código QR',
      scanHint: 'Apunta la cámara a la pantalla del dispositivo nuevo.',
      noCamera: 'Escribe las letras que hay bajo el código QR.',
      code: 'O escribe sus letras',
      next: 'Continuar',
      question: '¿Dejar entrar a este dispositivo?',
      near: 'En la misma red que tú',
      far: 'En una red distinta de la tuya',
      warning:
        'Leerá tus chats y escribirá en tu nombre. Sigue solo si es tuyo y lo tienes delante. Si alguien te envió este código, se quedaría con tu cuenta.',
      confirm: 'Vincular',
      decline: 'No vincular',
      done: '{{name}} ya puede iniciar sesión',
    },
    number: {
      title: 'Cambiar de número',
      explain:
        'Tus chats, tu Círculo y tus dispositivos se conservan. Las personas de tu Círculo verán el número nuevo, salvo las bloqueadas. El anterior dejará de servir para entrar.',
      field: 'Número nuevo',
      done: 'Tu número es {{phone}}',
    },
  },
);
