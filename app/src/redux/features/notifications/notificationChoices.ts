import { keptValue } from '../kept/keptSlice';

/** What this device tells its user of. */
export const notificationChoices = keptValue('notifications', {
  direct: true,
  groups: true,
  previews: true,
  stayConnected: false,
  offerDeclined: false,
});

export type NotificationChoices = ReturnType<typeof notificationChoices.select>;
