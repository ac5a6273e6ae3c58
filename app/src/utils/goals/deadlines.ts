import moment from 'moment';

const DAY = 'YYYY-MM-DD';

export const localToday = (): string => moment().format(DAY);

export const suggestedDeadline = (): string =>
  moment().add(1, 'month').format(DAY);

export const msUntilTomorrow = (): number =>
  moment().add(1, 'day').startOf('day').diff(moment());
