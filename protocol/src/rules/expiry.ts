import type { Message } from '../api/messages';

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
