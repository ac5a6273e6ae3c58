import type { GoalEntry } from '@kith/protocol';
import moment from 'moment';

const DAY = 'YYYY-MM-DD';

export const localToday = (): string => moment().format(DAY);

/** An entry from a server of level 1 has no date. */
export const dayOf = (entry: GoalEntry): string =>
  entry.date ?? moment(entry.createdAt).format(DAY);

export const suggestedDeadline = (): string =>
  moment().add(1, 'month').format(DAY);

export const msUntilTomorrow = (): number =>
  moment().add(1, 'day').startOf('day').diff(moment());
