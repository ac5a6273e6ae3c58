import {
  DELETED_ACCOUNT,
  type RouteRequest,
  type routes,
  timerLength,
} from '../index';

const en = {
  title: 'Your Kith data',
  lead: 'The JSON files beside these pages hold every field.',
  chats: 'Chats',
  saved: 'Saved messages',
  wishes: 'Wishes',
  goals: 'Goals',
  circle: 'Circle',
  notJoined: 'Not on Kith yet',
  blocked: 'Blocked',
  wallet: 'Wallet',
  none: 'None',
  of: 'of',
  by: 'by',
  archived: 'archived',

  open: 'open',
  reserved: 'reserved',
  fulfilled: 'fulfilled',
  active: 'active',
  completed: 'completed',
  overdue: 'overdue',
  abandoned: 'abandoned',
  bank: 'bank',
  loyalty: 'loyalty',
  discount: 'discount',
  other: 'other',

  forwarded: 'forwarded',
  edited: 'edited',
  pinned: 'pinned',
  poll: 'Poll',
  closedPoll: 'Closed poll',
  hint: 'hinted at a wish',
  reply: 'in reply',
  deletedMessage: 'Message deleted',
  deletedAccount: DELETED_ACCOUNT,

  created: 'created the group',
  renamed: 'renamed the group to',
  photoChanged: 'changed the photo',
  added: 'added',
  joined: 'joined',
  removed: 'removed',
  left: 'left',
  promoted: 'made an admin of',
  demoted: 'took the admin role from',
  succeeded: 'became an admin',
  timerSet: 'set messages to disappear after',
  timerOff: 'turned off disappearing messages',
  sealed: 'sealed this chat',
  disappears: 'disappears',

  unopened: 'Sealed message, not opened',
  sealedChats: 'Your sealed chats',
  sealedLead:
    'These copies are not encrypted. Keep them where only you can read them.',
  sealedElsewhere:
    'This chat is sealed, so the server cannot read its messages or files. To export them, choose “Export sealed chats” in Settings on an unlocked device.',
  missingFiles: 'Files that were gone or damaged',
};

type Words = Record<keyof typeof en, string>;

const es: Words = {
  title: 'Tus datos de Kith',
  lead: 'Los archivos JSON junto a estas páginas contienen todos los campos.',
  chats: 'Chats',
  saved: 'Mensajes guardados',
  wishes: 'Deseos',
  goals: 'Metas',
  circle: 'Círculo',
  notJoined: 'Aún no está en Kith',
  blocked: 'Bloqueados',
  wallet: 'Cartera',
  none: 'Nada',
  of: 'de',
  by: 'para el',
  archived: 'archivado',

  open: 'disponible',
  reserved: 'reservado',
  fulfilled: 'cumplido',
  active: 'activa',
  completed: 'completada',
  overdue: 'vencida',
  abandoned: 'abandonada',
  bank: 'bancaria',
  loyalty: 'fidelidad',
  discount: 'descuento',
  other: 'otra',

  forwarded: 'reenviado',
  edited: 'editado',
  pinned: 'fijado',
  poll: 'Encuesta',
  closedPoll: 'Encuesta cerrada',
  hint: 'insinuó un deseo',
  reply: 'en respuesta',
  deletedMessage: 'Mensaje eliminado',
  deletedAccount: 'Cuenta eliminada',

  created: 'creó el grupo',
  renamed: 'cambió el nombre del grupo a',
  photoChanged: 'cambió la foto',
  added: 'añadió a',
  joined: 'se unió',
  removed: 'quitó a',
  left: 'salió',
  promoted: 'nombró admin a',
  demoted: 'quitó el rol de admin a',
  succeeded: 'ahora es admin',
  timerSet: 'hizo que los mensajes desaparezcan tras',
  timerOff: 'desactivó los mensajes temporales',
  sealed: 'selló este chat',
  disappears: 'desaparece',

  unopened: 'Mensaje sellado, sin abrir',
  sealedChats: 'Tus chats sellados',
  sealedLead:
    'Estas copias no están cifradas. Guárdalas donde solo tú puedas leerlas.',
  sealedElsewhere:
    'Este chat está sellado, así que el servidor no puede leer sus mensajes ni sus archivos. Para exportarlos, elige «Exportar chats sellados» en Ajustes, en un dispositivo desbloqueado.',
  missingFiles: 'Archivos que ya no estaban o estaban dañados',
};

/** The pages' texts and times, for the person who will read them. */
export interface Wording extends Words {
  language: string;
  timeOf(iso: string): string;
  timerOf(seconds: number): string;
}

export function wordingFor({
  language,
  timeZone,
}: RouteRequest<typeof routes.exportMe>['query']): Wording {
  const times = new Intl.DateTimeFormat(language, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
  const timeOf = (iso: string): string => times.format(new Date(iso));
  function timerOf(seconds: number): string {
    const { unit, count } = timerLength(seconds);
    return count.toLocaleString(language, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });
  }
  return { ...{ en, es }[language], language, timeOf, timerOf };
}
