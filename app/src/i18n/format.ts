import { currentLocale, i18n } from '.';

const DAY_MS = 86_400_000;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortDate: { day: 'numeric', month: 'numeric', year: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

type Moment = string | number | Date;

function format(style: keyof typeof DATE_STYLES, at: Moment): string {
  const key = `${style} ${currentLocale()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(currentLocale(), DATE_STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(new Date(at));
}

export const formatTime = (at: Moment): string => format('time', at);

export const formatDate = (at: Moment): string => format('date', at);

/** A calendar date, `YYYY-MM-DD`, which is the same in every time zone. */
export const formatCalendarDate = (date: string): string =>
  formatDate(`${date}T12:00:00`);

const midnight = (at: Moment): number => new Date(at).setHours(0, 0, 0, 0);

function recentDay(
  at: Moment,
  today: string,
  older: 'date' | 'shortDate',
): string {
  const daysAgo = Math.round((midnight(Date.now()) - midnight(at)) / DAY_MS);
  if (daysAgo === 0) return today;
  if (daysAgo === 1) return i18n.t('common.yesterday');
  return format(daysAgo > 0 && daysAgo < 7 ? 'weekday' : older, at);
}

/** For a day line: Today, Yesterday, a weekday or the date. */
export const formatDay = (at: Moment): string =>
  recentDay(at, i18n.t('common.today'), 'date');

/** For a list: the time today, else the day in short. */
export const formatListTime = (at: Moment): string =>
  recentDay(at, formatTime(at), 'shortDate');

export const formatNumber = (
  value: number,
  options?: Intl.NumberFormatOptions,
): string => value.toLocaleString(currentLocale(), options);

export const formatPercent = (fraction: number): string =>
  formatNumber(fraction, { style: 'percent' });

export function formatBytes(bytes: number): string {
  const step = Math.min(3, Math.floor(Math.log2(Math.max(bytes, 1)) / 10));
  const size = formatNumber(bytes / 1024 ** step, {
    maximumFractionDigits: step > 1 ? 1 : 0,
  });
  return `${size} ${['B', 'KB', 'MB', 'GB'][step]}`;
}

/** `m:ss`. */
export function formatDuration(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
