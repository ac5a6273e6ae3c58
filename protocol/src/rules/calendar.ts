import * as v from 'valibot';

const DAY_MS = 86_400_000;

/** Days from one YYYY-MM-DD date to another. Both are read as UTC, which has no clock changes. */
export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

function isRealDate(text: string): boolean {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

export const CalendarDate = v.pipe(
  v.string(),
  v.check(isRealDate, 'invalid.date'),
);

// Making a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(key, formatter);
  return formatter;
}

/** The date on the calendars of a time zone at a moment, as YYYY-MM-DD. */
export function dateIn(timeZone: string, time: number): string {
  const [month, day, year] = formatterFor(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

function isTimeZone(name: string): boolean {
  try {
    return Boolean(formatterFor(name));
  } catch {
    return false;
  }
}

export const TimeZone = v.pipe(
  v.string(),
  v.check(name => name.length <= 64 && isTimeZone(name), 'invalid.timeZone'),
);
