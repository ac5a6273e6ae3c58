import type { Chat } from '../api/chats';
import type { Message } from '../api/messages';
import { LIMITS } from '../limits';

const UNITS = { week: 604_800, day: 86_400, hour: 3600, minute: 60, second: 1 };
type Unit = keyof typeof UNITS;

/** The timers that the app offers, in seconds. */
export const TIMER_CHOICES = [
  UNITS.hour,
  UNITS.day,
  UNITS.week,
  90 * UNITS.day,
];

/** A timer in the largest unit that measures it exactly. */
export function timerLength(seconds: number): { unit: Unit; count: number } {
  const units = Object.keys(UNITS) as Unit[];
  const unit = units.find(one => seconds % UNITS[one] === 0) ?? 'second';
  return { unit, count: seconds / UNITS[unit] };
}

/** When a message disappears, in milliseconds since 1970. Infinity if it stays. */
export const expiryOf = ({ expiresAt }: Pick<Message, 'expiresAt'>): number =>
  expiresAt ? Date.parse(expiresAt) : Infinity;

export type UnreadExpiry = NonNullable<Chat['unreadExpiries']>[number];

export const countExpiries = (expiries: readonly UnreadExpiry[]): number =>
  expiries.reduce((sum, { count = 1 }) => sum + count, 0);

/** At most a page of them: its last entry stands for all the rest, and goes when they all have. */
export function packExpiries(expiries: UnreadExpiry[]): UnreadExpiry[] {
  if (expiries.length <= LIMITS.page) return expiries;
  const rest = expiries.slice(LIMITS.page - 1);
  const last = rest.reduce((a, b) => (b.expiresAt >= a.expiresAt ? b : a));
  return [
    ...expiries.slice(0, LIMITS.page - 1),
    { ...last, count: countExpiries(rest) },
  ];
}
