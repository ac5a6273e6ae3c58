// No mail holds a name, a number or a message's text.
import type { MailLanguage } from '@kith/protocol';
import type { Mail } from './mailer';

const en = {
  verify: {
    subject: 'Your code to add this address to Kith',
    lead: 'Enter this code in Kith to add this address to your account.',
    end: 'It works for ten minutes. If you did not ask for it, ignore this email.',
  },
  signIn: {
    subject: 'Your Kith sign-in code',
    lead: 'Enter this code in Kith to sign in. Do not share it.',
    end: 'It works for ten minutes. If you did not ask for it, someone typed your number. They cannot sign in without the code.',
  },
  waiting: (count: number) =>
    count === 1
      ? '1 message is waiting for you in Kith'
      : `${count} messages are waiting for you in Kith`,
  open: 'Open Kith:',
  pause:
    'No other reminder follows until you have been back, or a day has passed. To stop them:',
  stop: {
    ask: 'Stop reminders by email?',
    button: 'Stop reminders',
    done: 'Reminders are off',
    again: 'You can turn them on again in Kith, under Settings.',
    stale: 'This link no longer works',
    change: 'You can change reminders in Kith, under Settings.',
    open: 'Open Kith',
  },
};

const es: typeof en = {
  verify: {
    subject: 'Tu código para añadir esta dirección a Kith',
    lead: 'Escribe este código en Kith para añadir esta dirección a tu cuenta.',
    end: 'Vale durante diez minutos. Si no lo pediste, ignora este correo.',
  },
  signIn: {
    subject: 'Tu código para entrar en Kith',
    lead: 'Escribe este código en Kith para iniciar sesión. No lo compartas.',
    end: 'Vale durante diez minutos. Si no lo pediste, alguien escribió tu número. No puede entrar sin el código.',
  },
  waiting: count =>
    count === 1
      ? 'Te espera 1 mensaje en Kith'
      : `Te esperan ${count} mensajes en Kith`,
  open: 'Abrir Kith:',
  pause:
    'No habrá otro recordatorio hasta que vuelvas o pase un día. Para desactivarlos:',
  stop: {
    ask: '¿Desactivar los recordatorios por correo?',
    button: 'Desactivar recordatorios',
    done: 'Los recordatorios están desactivados',
    again: 'Puedes volver a activarlos en los Ajustes de Kith.',
    stale: 'Este enlace ya no funciona',
    change: 'Puedes cambiar los recordatorios en los Ajustes de Kith.',
    open: 'Abrir Kith',
  },
};

export const WORDS = { en, es };

export function codeMail(
  purpose: 'verify' | 'signIn',
  language: MailLanguage,
  code: string,
): Mail {
  const { subject, lead, end } = WORDS[language][purpose];
  return { subject, text: `${lead}\n\n${code}\n\n${end}\n` };
}

export function reminderMail(
  language: MailLanguage,
  count: number,
  links: { app: string; stop: string },
): Mail {
  const { waiting, open, pause } = WORDS[language];
  return {
    subject: waiting(count),
    text: `${waiting(count)}.\n\n${open}\n${links.app}\n\n${pause}\n${links.stop}\n`,
    // RFC 8058: the mail program's own Unsubscribe button.
    headers: {
      'List-Unsubscribe': `<${links.stop}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
