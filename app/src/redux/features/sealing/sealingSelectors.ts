import { createSelector } from '@reduxjs/toolkit';
import type { AccountKeys } from '../../../crypto';
import type { RootState } from '../../state';
import { selectUserId } from '../session/sessionSelectors';
import { type ChatTrust, idsIn, NO_ROSTER, type Trust } from './trust';

/** Once true, no answer of the server makes it false. */
export const selectIsSealed = (state: RootState, chatId: string): boolean =>
  chatId in state.sealing.chats;

export const selectChatTrust = (state: RootState, chatId: string): ChatTrust =>
  state.sealing.chats[chatId] ?? NO_ROSTER;

export const selectSealsNewChats = (state: RootState): boolean =>
  state.sealing.choices.sealNew?.on ?? false;

export const selectTrust = createSelector(
  [
    (state: RootState) => state.sealing.pins,
    (state: RootState) => state.sealing.chats,
    (state: RootState) => state.sealing.choices,
  ],
  (pins, chats, choices): Trust => ({ pins, chats, choices }),
);

/** The account's present keys; undefined on a locked device. */
export const selectOwnKeys = ({
  sealing,
}: RootState): AccountKeys | undefined =>
  sealing.keys[sealing.account.own?.identity ?? ''];

/** The account has keys, and this device lacks them. */
export const selectIsLocked = (state: RootState): boolean =>
  Boolean(state.sealing.account.own?.identity) && !selectOwnKeys(state);

export const selectLacksRecovery = (state: RootState): boolean =>
  state.sealing.account.own?.backup === null;

/** Signing out would lose sealed messages for good. */
export const selectHoldsLastKeys = (state: RootState): boolean =>
  selectOwnKeys(state) !== undefined &&
  selectLacksRecovery(state) &&
  state.sealing.account.own?.otherHolders === 0 &&
  Object.keys(state.sealing.chats).some(id => id in state.chats.byId);

/** The user has compared someone's keys, and no chat shows newer ones. */
export function selectIsVerified(
  { sealing }: RootState,
  userId: string,
): boolean {
  const pin = sealing.pins[userId];
  return (
    pin?.verified === true &&
    Object.values(sealing.keyrings).every(({ members }) =>
      members.every(
        one => one.userId !== userId || one.identity === pin.identities[0],
      ),
    )
  );
}

/** The keys that the user takes to be someone's, the present one first. */
export const selectIdentities = (state: RootState, userId: string): string[] =>
  userId === selectUserId(state)
    ? Object.keys(state.sealing.keys)
    : (state.sealing.pins[userId]?.identities ?? []);

/** Rises whenever a message that would not open may have come to. */
export const selectKeyCount = createSelector(
  [selectTrust, (state: RootState) => state.sealing.keys],
  ({ pins, chats }, keys): number =>
    [
      Object.keys(keys),
      ...Object.values(pins).map(pin => pin.identities),
      ...Object.values(chats).flatMap(one => [one.memberIds, one.formerIds]),
    ].reduce((sum, list) => sum + list.length, 0),
);

/** Whether someone has ever been let in. A direct chat names no authors on screen, so there it is one person only. */
export function selectMayHaveWritten(
  state: RootState,
  chatId: string,
  userId: string,
): boolean {
  const { memberIds, formerIds } = selectChatTrust(state, chatId);
  const peerId = state.chats.byId[chatId]?.peer?.id ?? userId;
  return (
    userId === selectUserId(state) ||
    (userId === peerId &&
      (memberIds.includes(userId) || formerIds.includes(userId)))
  );
}

/** Who stands where in a sealed chat. All are present members. */
export interface Standing {
  /** Those for whom the next message is sealed, the user among them. */
  readerIds: string[];
  /** Readers who have yet to make keys, and readers whose new keys the user has yet to accept. */
  keylessIds: string[];
  changedIds: string[];
  /** The server lists them, but no one whom the user trusts has let them in. They can read nothing. */
  outsiderIds: string[];
  /** False while the user waits to be let in. */
  isLetIn: boolean;
}

/** Null until the chat's keys have been fetched. */
export const selectStanding = createSelector(
  [
    selectUserId,
    (state: RootState, chatId: string) => state.sealing.keyrings[chatId],
    (state: RootState, chatId: string) => state.sealing.chats[chatId],
    (state: RootState, chatId: string) => state.chats.byId[chatId]?.peer?.id,
    (state: RootState) => state.sealing.pins,
  ],
  (me, keyring, trust, peerId, pins): Standing | null => {
    if (!keyring || !trust) return null;
    const { members, head, headId } = keyring;
    // The server says whom a direct chat is with. After the first roster that can only narrow the readers.
    const letIn = trust.memberIds.length > 0 ? trust.memberIds : [peerId];
    const trustedIds = [me, ...letIn.filter(id => id === (peerId ?? id))];
    const readers = members.filter(one => trustedIds.includes(one.userId));
    const others = readers.filter(one => one.userId !== me);
    const idsOf = (people: typeof members): string[] =>
      people.map(one => one.userId);
    return {
      readerIds: idsOf(readers),
      keylessIds: idsOf(others.filter(one => !one.identity)),
      changedIds: idsOf(
        others.filter(
          ({ userId, identity }) =>
            identity && identity !== (pins[userId]?.identities[0] ?? identity),
        ),
      ),
      outsiderIds: idsOf(members.filter(one => !readers.includes(one))),
      isLetIn: head
        ? idsIn(head).includes(me ?? '')
        : headId === null || Object.keys(keyring.keys).length > 0,
    };
  },
);
