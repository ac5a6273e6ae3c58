// What a device with no account remembers while it joins. It outlasts a restart, and goes once signed in.
import type { JoinLink } from '../utils/chats/inviteLinks';
import { observable } from '../utils/observable';
import { preferences } from './device/preferences';
import { randomHex } from './device/random';

const RETRY_KEY = 'joining.retryKey';
const ASKED = 'joining.asked';

/** A request that a host has yet to answer. */
export interface Asked {
  link: JoinLink;
  /** Signs in once a host has approved. */
  token: string;
  displayName: string;
  phone: string;
}

function stored(): Asked | null {
  try {
    return JSON.parse(preferences.get(ASKED) ?? 'null');
  } catch {
    return null;
  }
}

export const asked = observable(stored());

export function rememberAsked(value: Asked | null): void {
  if (value) preferences.set(ASKED, JSON.stringify(value));
  else preferences.remove(ASKED);
  asked.set(() => value);
}

/** With it, the server answers again if an answer is lost. */
export function retryKey(): string {
  const key = preferences.get(RETRY_KEY) ?? randomHex(16);
  preferences.set(RETRY_KEY, key);
  return key;
}

export function forgetJoining(): void {
  preferences.remove(RETRY_KEY);
  rememberAsked(null);
}
