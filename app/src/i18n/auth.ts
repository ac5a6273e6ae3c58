import { words } from './words';

export const auth = words(
  {
    welcome: 'Welcome to Kith',
    welcomeText: 'A private place for the people close to you.',
    expired: 'You were signed out.',
    expiredWithUnsent_one:
      'You were signed out. Sign in to the same account to send your waiting message.',
    expiredWithUnsent_other:
      'You were signed out. Sign in to the same account to send your {{count}} waiting messages.',
    server: 'Server',
    serverHint: 'Its address, or paste the link that you were sent.',
    countryCode: 'Country code',
    phone: 'Phone number',
    sendCode: 'Send code',
    haveCode: 'I have a code',
    signIn: 'Sign in',
    codeTitle: 'Enter your code',
    code: 'Six-digit code',
    delivery: {
      sms: 'Look for an SMS to {{phone}}. If none comes, ask this server’s host.',
      tooSoon:
        'No new SMS was sent, as a code for {{phone}} was asked for less than a minute ago. Enter that one if it is unused, or wait to resend.',
      host: 'This server sends no SMS. Ask its host for the code for {{phone}}.',
      fixed:
        'This server is for trying Kith out. The code for {{phone}} is 123456.',
      unknown: 'It has six digits, and is for {{phone}}.',
    },
    newCode: {
      here: 'A code works once, for 10 minutes and five tries. You can ask for a new one below.',
      host: 'A code works once, for 10 minutes and five tries. The host can give you a new one.',
    },
    resendIn: 'Resend in {{time}}',
    resend: 'Resend code',
    profileTitle: 'Your profile',
    profileText: 'This is how friends and family will see you.',
    name: 'Your name',
    avatar: 'Profile photo',
    continue: 'Continue',
    otherNumber: 'Not {{phone}}? Sign out',
  },
  {
    welcome: 'Te damos la bienvenida a Kith',
    welcomeText: 'Un lugar privado para ti y los tuyos.',
    expired: 'Tu sesión terminó.',
    expiredWithUnsent_one:
      'Tu sesión terminó. Entra en la misma cuenta para enviar tu mensaje pendiente.',
    expiredWithUnsent_other:
      'Tu sesión terminó. Entra en la misma cuenta para enviar tus {{count}} mensajes pendientes.',
    server: 'Servidor',
    serverHint: 'Su dirección, o pega el enlace que te enviaron.',
    countryCode: 'Prefijo',
    phone: 'Número de teléfono',
    sendCode: 'Enviar código',
    haveCode: 'Ya tengo un código',
    signIn: 'Iniciar sesión',
    codeTitle: 'Escribe tu código',
    code: 'Código de seis dígitos',
    delivery: {
      sms: 'Te llegará un SMS al {{phone}}. Si no llega, pregunta al anfitrión de este servidor.',
      tooSoon:
        'No se envió otro SMS, porque se pidió un código para el {{phone}} hace menos de un minuto. Escribe ese si no lo usaste, o espera para reenviar.',
      host: 'Este servidor no envía SMS. Pide al anfitrión el código del {{phone}}.',
      fixed:
        'Este servidor es para probar Kith. El código del {{phone}} es 123456.',
      unknown: 'Tiene seis dígitos y es para el {{phone}}.',
    },
    newCode: {
      here: 'Un código sirve una vez, durante 10 minutos y cinco intentos. Puedes pedir otro aquí abajo.',
      host: 'Un código sirve una vez, durante 10 minutos y cinco intentos. El anfitrión puede darte otro.',
    },
    resendIn: 'Reenviar en {{time}}',
    resend: 'Reenviar código',
    profileTitle: 'Tu perfil',
    profileText: 'Así te verán tus amigos y tu familia.',
    name: 'Tu nombre',
    avatar: 'Foto de perfil',
    continue: 'Continuar',
    otherNumber: '¿No es el {{phone}}? Cerrar sesión',
  },
);
