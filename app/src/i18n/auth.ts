import { words } from './words';

export const auth = words(
  {
    welcome: 'Welcome to Kith',
    welcomeText: 'A private place for the people close to you.',
    expired:
      'You were signed out. Sign in with the same number to send your waiting messages.',
    server: 'Server',
    serverHint: 'Whoever hosts your Kith can tell you its address.',
    countryCode: 'Country code',
    phone: 'Phone number',
    sendCode: 'Send code',
    signIn: 'Sign in',
    codeTitle: 'Enter your code',
    code: 'Six-digit code',
    delivery: {
      sms: 'We sent it by SMS to {{phone}}.',
      host: 'This server sends no SMS. Ask its host for the code for {{phone}}.',
      fixed:
        'This server is for trying Kith out. The code for {{phone}} is 123456.',
      unknown: 'It has six digits, and is for {{phone}}.',
    },
    resendIn: 'Resend in {{time}}',
    resend: 'Resend code',
    profileTitle: 'Your profile',
    profileText: 'This is how friends and family will see you.',
    name: 'Your name',
    avatar: 'Profile photo',
    continue: 'Continue',
  },
  {
    welcome: 'Te damos la bienvenida a Kith',
    welcomeText: 'Un lugar privado para la gente cercana a ti.',
    expired:
      'Tu sesión terminó. Entra con el mismo número para enviar tus mensajes pendientes.',
    server: 'Servidor',
    serverHint: 'Quien aloja tu Kith puede darte su dirección.',
    countryCode: 'Prefijo',
    phone: 'Número de teléfono',
    sendCode: 'Enviar código',
    signIn: 'Iniciar sesión',
    codeTitle: 'Escribe tu código',
    code: 'Código de seis dígitos',
    delivery: {
      sms: 'Lo enviamos por SMS al {{phone}}.',
      host: 'Este servidor no envía SMS. Pide a quien lo aloja el código del {{phone}}.',
      fixed:
        'Este servidor es para probar Kith. El código del {{phone}} es 123456.',
      unknown: 'Tiene seis dígitos y es para el {{phone}}.',
    },
    resendIn: 'Reenviar en {{time}}',
    resend: 'Reenviar código',
    profileTitle: 'Tu perfil',
    profileText: 'Así te verán tus amigos y tu familia.',
    name: 'Tu nombre',
    avatar: 'Foto de perfil',
    continue: 'Continuar',
  },
);
