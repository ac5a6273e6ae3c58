// A roster lists who may read a chat, and stands for the one key that they share.
import type { Roster } from '@kith/protocol';
import { type AccountKeys, signingKeyOf, wrappingKeyOf } from './accountKeys';
import { type Bytes, fromText, labelled, toText } from './encoding';
import { hash, newKey, sign, unwrap, verify, wrap } from './primitives';

type Unsigned = Omit<Roster, 'id' | 'signature'>;

const bodyOf = (chatId: string, roster: Unsigned): Bytes =>
  labelled(
    'roster',
    chatId,
    roster.previousId,
    roster.sealedAfter,
    roster.signerId,
    roster.members.map(({ userId, identity }) => [userId, identity]),
    roster.addedIds,
    roster.keyCommitment,
  );

const idOf = async (body: Bytes): Promise<string> => toText(await hash(body));

const commitmentTo = (key: string): Promise<string> =>
  idOf(labelled('key commitment', key));

/** Makes a key, and a box of it for each member, in their order. */
export async function newRoster(
  keys: AccountKeys,
  chatId: string,
  draft: Omit<Unsigned, 'keyCommitment'>,
): Promise<{ roster: Roster; key: string; boxes: string[] }> {
  const key = newKey();
  const unsigned = { ...draft, keyCommitment: await commitmentTo(key) };
  const body = bodyOf(chatId, unsigned);
  const id = await idOf(body);
  const signature = toText(await sign(keys.signing, body));
  const boxes = await Promise.all(
    draft.members.map(({ identity }) =>
      wrap(wrappingKeyOf(identity), labelled('chat key', id), fromText(key)),
    ),
  );
  return { roster: { ...unsigned, id, signature }, key, boxes };
}

/** Checks that one of its own members signed it for this chat, and answers their identity. Whether to trust that is the caller's question. */
export async function signerOf(
  chatId: string,
  roster: Roster,
): Promise<string> {
  const { members, signerId } = roster;
  const body = bodyOf(chatId, roster);
  const signer = members.find(({ userId }) => userId === signerId);
  const distinct = new Set(members.map(({ userId }) => userId));
  if (
    !signer ||
    distinct.size < members.length ||
    roster.id !== (await idOf(body))
  ) {
    throw new Error('The roster is malformed');
  }
  await verify(signingKeyOf(signer.identity), body, fromText(roster.signature));
  return signer.identity;
}

export async function openChatKey(
  keys: AccountKeys,
  roster: Roster,
  box: string,
): Promise<string> {
  const key = toText(
    await unwrap(keys.wrapping, labelled('chat key', roster.id), box),
  );
  if (roster.keyCommitment !== (await commitmentTo(key))) {
    throw new Error("The key is not the roster's");
  }
  return key;
}
