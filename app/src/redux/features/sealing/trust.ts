// Whom an account trusts. The server can change none of it: it follows from
// the user's own acts and from signed rosters, and is shared through the vault.
import type { PersonKeys, Roster } from '@kith/protocol';
import { FailureError } from '../../../services/failure';

export interface Pin {
  /** The keys that the user has accepted for someone, the present one first. */
  identities: string[];
  /** The user has compared the present one's safety number. */
  verified: boolean;
}

/** To have one is to remember that the chat is sealed. */
export interface ChatTrust {
  /** Null until a roster says. */
  sealedAfter: number | null;
  /** Those who may be given the next key. */
  memberIds: string[];
  /** Of those, the ones whom this user has let in, and no roster lists yet. */
  pendingIds: string[];
  /** Others who have had a key, and so may have written. */
  formerIds: string[];
  /** Each roster counts once, so that an old one cannot bring anyone back. */
  rosterIds: string[];
  /** Of two copies, the vault keeps the one that was changed more often. */
  changes: number;
}

export interface Trust {
  pins: Record<string, Pin>;
  chats: Record<string, ChatTrust>;
  choices: { sealNew?: { on: boolean; changes: number } };
}

export const NO_ROSTER: ChatTrust = {
  sealedAfter: null,
  memberIds: [],
  pendingIds: [],
  formerIds: [],
  rosterIds: [],
  changes: 0,
};

const union = (...lists: string[][]): string[] =>
  [...new Set(lists.flat())].sort();

export const idsIn = (roster: Roster): string[] =>
  roster.members.map(({ userId }) => userId);

/** `listed` were given a key, whether or not they are to get the next. */
const withMembers = (
  trust: ChatTrust,
  memberIds: string[],
  listed: string[] = [],
): ChatTrust => ({
  ...trust,
  memberIds,
  formerIds: union(trust.formerIds, trust.memberIds, listed).filter(
    id => !memberIds.includes(id),
  ),
  changes: trust.changes + 1,
});

export const withNewcomers = (
  trust: ChatTrust,
  userIds: string[],
): ChatTrust => ({
  ...withMembers(trust, union(trust.memberIds, userIds)),
  pendingIds: union(trust.pendingIds, userIds),
});

export const withoutMember = (trust: ChatTrust, userId: string): ChatTrust => ({
  ...withMembers(
    trust,
    trust.memberIds.filter(id => id !== userId),
  ),
  pendingIds: trust.pendingIds.filter(id => id !== userId),
});

/** For a roster that is signed by no one whom the user trusts. What it says of other rosters counts for nothing. */
export const passingOver = (trust: ChatTrust, roster: Roster): ChatTrust => ({
  ...trust,
  rosterIds: union(trust.rosterIds, [roster.id]),
  changes: trust.changes + 1,
});

/**
 * Whoever a trusted roster leaves out is out, and whoever it adds is in. One
 * who is only listed gains nothing, unless the user sees the chat for the first time.
 */
export function following(
  trust: ChatTrust,
  roster: Roster,
  firstSight: boolean,
): ChatTrust {
  const listed = idsIn(roster);
  const pendingIds = trust.pendingIds.filter(id => !listed.includes(id));
  const kept = listed.filter(
    id =>
      firstSight ||
      trust.memberIds.includes(id) ||
      roster.addedIds.includes(id),
  );
  return {
    ...withMembers(trust, union(kept, pendingIds), listed),
    rosterIds: union(trust.rosterIds, [
      roster.id,
      roster.previousId ?? roster.id,
    ]),
    sealedAfter: Math.min(roster.sealedAfter, trust.sealedAfter ?? Infinity),
    pendingIds,
  };
}

function mergedRows<T>(
  own: Record<string, T>,
  vault: Record<string, T>,
  ownWins: (own: T, vault: T) => boolean,
): Record<string, T> {
  const rows = { ...own, ...vault };
  for (const [id, row] of Object.entries(own)) {
    if (ownWins(row, rows[id] as T)) rows[id] = row;
  }
  return rows;
}

const changedMore = (
  own: { changes: number },
  vault: { changes: number },
): boolean => own.changes > vault.changes;

/** What the vault should hold. Where two devices differ for no deed of the user's, it stays as it is. */
export const merged = (own: Trust, vault: Trust): Trust => ({
  pins: mergedRows(
    own.pins,
    vault.pins,
    (mine, theirs) =>
      mine.identities.length > theirs.identities.length ||
      (mine.verified && mine.identities.join() === theirs.identities.join()),
  ),
  chats: mergedRows(own.chats, vault.chats, changedMore),
  choices: mergedRows(own.choices, vault.choices, changedMore),
});

/** Whether `later` is the same pin, after the user has accepted new keys or verified them. */
const grewFrom = (later: Pin, pin: Pin): boolean =>
  later.identities.length > pin.identities.length
    ? pin.identities.every(one => later.identities.includes(one))
    : later.verified && later.identities.join() === pin.identities.join();

/**
 * What a device takes from the vault. Another device may have been lied to at
 * its first sight, so this one keeps its pins, and follows its chats by itself.
 */
export const taken = (own: Trust, vault: Trust): Trust => ({
  pins: mergedRows(
    own.pins,
    vault.pins,
    (mine, theirs) => !grewFrom(theirs, mine),
  ),
  chats: mergedRows(
    own.chats,
    vault.chats,
    (mine, theirs) => mine.rosterIds.length > 0 || changedMore(mine, theirs),
  ),
  choices: mergedRows(own.choices, vault.choices, changedMore),
});

export function requireKeysOf(people: PersonKeys[]): Roster['members'] {
  const keyless = people.filter(one => !one.identity).map(one => one.userId);
  if (keyless.length > 0) throw new FailureError('keys_missing', keyless);
  return people as Roster['members'];
}
