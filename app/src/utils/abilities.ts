export interface DeviceFacts {
  system: 'android' | 'ios' | 'web';
  permission: 'granted' | 'denied' | 'unasked' | 'unsupported';
  checksAllowed: boolean;
  batteryExempt: boolean;
  stayConnected: boolean;
}

/** Every answer that the screen can give: how well it works, and what would mend it. */
export const ANSWERS = {
  notifies: ['yes'],
  unasked: ['no', 'ask'],
  denied: ['no', 'settings'],
  deniedInBrowser: ['no'],
  unsupported: ['no'],
  needsLeave: ['no'],
  openTab: ['partly'],
  closedBrowser: ['no'],
  iosChecks: ['partly'],
  iosClosed: ['no'],
  iosRefreshOff: ['no', 'settings'],
  androidChecks: ['partly', 'stayConnected'],
  androidRestricted: ['no', 'settings'],
  connected: ['yes'],
  batterySaving: ['partly', 'battery'],
  restarts: ['yes'],
  checksGoOn: ['partly'],
  countInTab: ['yes'],
  countOnIcon: ['yes'],
  countByLauncher: ['partly'],
  actions: ['yes'],
  noActions: ['no'],
} as const;

export type Answer = keyof typeof ANSWERS;
export type Ability = 'open' | 'away' | 'closed' | 'count' | 'reply';

function offScreen(facts: DeviceFacts): [away: Answer, closed: Answer] {
  const { system, checksAllowed, stayConnected, batteryExempt } = facts;
  if (system === 'web') return ['openTab', 'closedBrowser'];
  if (system === 'ios') {
    return [checksAllowed ? 'iosChecks' : 'iosRefreshOff', 'iosClosed'];
  }
  if (!checksAllowed) return ['androidRestricted', 'androidRestricted'];
  if (!stayConnected) return ['androidChecks', 'checksGoOn'];
  return batteryExempt
    ? ['connected', 'restarts']
    : ['batterySaving', 'checksGoOn'];
}

/** What a device can tell its user of, as it is set up now. */
export function abilitiesOf(facts: DeviceFacts): Record<Ability, Answer> {
  const { system, permission } = facts;
  const web = system === 'web';
  const allowed = (answer: Answer): Answer =>
    permission === 'granted' || ANSWERS[answer][0] === 'no'
      ? answer
      : 'needsLeave';
  const refusal =
    web && permission === 'denied' ? 'deniedInBrowser' : permission;
  const [away, closed] = offScreen(facts);
  return {
    open: refusal === 'granted' ? 'notifies' : refusal,
    away: allowed(away),
    closed: allowed(closed),
    count: web
      ? 'countInTab'
      : allowed(system === 'ios' ? 'countOnIcon' : 'countByLauncher'),
    reply: allowed(web ? 'noActions' : 'actions'),
  };
}
