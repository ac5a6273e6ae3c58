// What the server keeps for sealed chats, none of which it can read. See docs/encryption.md.
import * as v from 'valibot';
import { ById, Count, Id, idList } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';

export const sealingErrors = {
  chat_sealed: [409, 'This chat is sealed, and takes only sealed content'],
  chat_not_sealed: [409, 'This chat is not sealed'],
  stale_key: [409, "The chat's key is not for its present members"],
  stale_copy: [409, 'The message has changed meanwhile'],
  not_let_in: [403, 'An admin has yet to let you into this sealed chat'],
  keys_replaced: [409, 'Your keys have changed on another device'],
} as const;

/** The type of an upload that the device has encrypted. */
export const SEALED_MIME = 'application/vnd.kith.sealed';

const base64url = (most: number) =>
  v.pipe(v.string(), v.maxLength(most), v.regex(/^[\w-]+$/));

const Digest = base64url(43);

/** An account's public keys: for signing, a dot, and for wrapping. */
export const Identity = v.pipe(v.string(), v.regex(/^[\w-]{87}\.[\w-]{87}$/));

/** Signed and encrypted content, with the id of the roster whose key opens it. */
export const Envelope = v.object({ keyId: Digest, box: base64url(120_000) });
export type Envelope = v.InferOutput<typeof Envelope>;

const MarkPurpose = v.picklist(['reaction', 'vote', 'close']);
export type MarkPurpose = v.InferOutput<typeof MarkPurpose>;

/** What a sealed message has in place of content. A member has at most one mark for each purpose. */
export const Sealed = v.object({
  envelope: Envelope,
  marks: v.array(
    v.object({ userId: Id, purpose: MarkPurpose, envelope: Envelope }),
  ),
});
export type Sealed = v.InferOutput<typeof Sealed>;

/** What a device notes on a sealed message that it has opened, or could not. */
export interface Seal {
  /** The highest seen, by purpose and author. */
  counters: Record<string, number>;
  problem?: 'locked' | 'no_key' | 'new_keys' | 'outsider' | 'altered';
  /** If any part stayed shut: how many keys the device had. With more, it tries again. */
  keyCount?: number;
}

/** What opens a file. It travels in its message's envelope. */
export interface FileSecret {
  key: string;
  /** One for each piece. They are signed with the message, so another member, who knows the key too, cannot swap the file. */
  digests: string[];
}

/** The server is told who is mentioned, so that a muted chat can still tell them. */
const MentionedIds = v.optional(idList(LIMITS.mentions));

export const SealedSend = v.object({
  envelope: Envelope,
  mentionedIds: MentionedIds,
  /** Files and their thumbnails, which members may then download. */
  uploadIds: v.optional(idList(2 * LIMITS.attachmentsPerMessage)),
});
export type SealedSend = v.InferOutput<typeof SealedSend>;

/** The message's rev in the copy that the change was made from. With it, the change is refused if the message has moved on. */
const CopyRev = v.optional(Count);

export const SealedChange = v.variant('purpose', [
  v.object({
    purpose: v.literal('message'),
    envelope: Envelope,
    mentionedIds: MentionedIds,
    rev: CopyRev,
  }),
  v.object({
    purpose: MarkPurpose,
    envelope: v.object({ keyId: Digest, box: base64url(1000) }),
    rev: CopyRev,
  }),
]);
export type SealedChange = v.InferOutput<typeof SealedChange>;

const upToAGroup = <S extends v.GenericSchema>(item: S) =>
  v.pipe(v.array(item), v.maxLength(LIMITS.groupMembers));

/** Who may read a chat, signed by one of them. Each roster has a key of its own. */
export const Roster = v.object({
  /** The hash of all else but the signature. */
  id: Digest,
  previousId: v.nullable(Digest),
  /** Messages after this seq are sealed. */
  sealedAfter: Count,
  signerId: Id,
  members: upToAGroup(v.object({ userId: Id, identity: Identity })),
  /** Those whom the signer vouches for as new. */
  addedIds: upToAGroup(Id),
  keyCommitment: Digest,
  signature: base64url(86),
});
export type Roster = v.InferOutput<typeof Roster>;

const PersonKeys = v.object({ userId: Id, identity: v.nullable(Identity) });
export type PersonKeys = v.InferOutput<typeof PersonKeys>;

const RosterChain = v.object({
  /** Oldest first, from the caller's first. `box` is the key, wrapped for the caller. */
  rosters: v.array(v.object({ roster: Roster, box: v.nullable(v.string()) })),
  /** The newest roster, also if the caller is in none. */
  headId: v.nullable(Digest),
  /** False once a member has left or has new keys: the next sender makes another. */
  headIsCurrent: v.boolean(),
  members: v.array(PersonKeys),
  lastSeq: Count,
  memberRev: Count,
});
export type RosterChain = v.InferOutput<typeof RosterChain>;

const OwnKeys = v.object({
  identity: v.nullable(Identity),
  /** The private keys, encrypted with the recovery code. */
  backup: v.nullable(v.string()),
  /** Whom the account trusts, encrypted for its devices. */
  vault: v.nullable(v.string()),
  vaultRev: Count,
  /** Whether this sign-in has said that it holds the keys, and how many others have. */
  held: v.boolean(),
  otherHolders: Count,
  /** Whether any chat's key was ever wrapped for the account. */
  inUse: v.boolean(),
});
export type OwnKeys = v.InferOutput<typeof OwnKeys>;

export const sealingRoutes = {
  getOwnKeys: {
    method: 'GET',
    path: '/me/keys',
    summary: "One's public keys, and what is kept encrypted with them",
    response: OwnKeys,
  },
  registerKeys: {
    method: 'PUT',
    path: '/me/keys',
    summary:
      'Say that this sign-in holds these keys. They become the present ones only in place of `replaces`',
    body: v.object({ identity: Identity, replaces: v.nullable(Identity) }),
    response: OwnKeys,
  },
  updateOwnKeys: {
    method: 'PATCH',
    path: '/me/keys',
    summary:
      'Store a backup of the keys, or a vault in place of the one at `rev`',
    body: v.object({
      identity: Identity,
      backup: v.optional(base64url(100_000)),
      vault: v.optional(v.object({ box: base64url(900_000), rev: Count })),
    }),
    response: OwnKeys,
  },
  lookUpKeys: {
    method: 'POST',
    path: '/keys/lookup',
    summary: 'The public keys of people whom one knows',
    body: v.object({ ids: idList(LIMITS.page) }),
    response: v.object({ people: v.array(PersonKeys) }),
  },
  listRosters: {
    method: 'GET',
    path: '/chats/:id/rosters',
    summary:
      "A chat's rosters after the one named, or all, and its members' public keys",
    params: ById,
    query: v.object({ after: v.optional(Digest) }),
    response: RosterChain,
  },
  addRoster: {
    method: 'POST',
    path: '/chats/:id/rosters',
    summary:
      "Give a chat its next key, with a box for each of the roster's members. The first seals the chat for good",
    params: ById,
    body: v.object({ roster: Roster, boxes: upToAGroup(base64url(200)) }),
  },
} as const satisfies RouteTable;
