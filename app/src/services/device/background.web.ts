import type * as Phone from './background';

/** A closed page runs nothing. */
export const background: typeof Phone.background = {
  canStayConnected: false,
  onCheck: () => {},
  follow: async () => {},
  state: async () => ({ checksAllowed: false, batteryExempt: false }),
  openBatterySettings: async () => {},
};
