// Content is signed by its author, then encrypted with the chat's key.
import type { Envelope, MarkPurpose } from '@kith/protocol';
import { type AccountKeys, signingKeyOf } from './accountKeys';
import { type Bytes, fromJson, joined, labelled, toJson } from './encoding';
import {
  decrypt,
  decrypterOf,
  encrypt,
  sign,
  SIGNATURE_BYTES,
  verify,
} from './primitives';

/** Where an envelope belongs. It opens nowhere else. */
export interface Address {
  purpose: 'message' | MarkPurpose;
  chatId: string;
  authorId: string;
  /** The message itself, or the one that is reacted to or voted on. */
  message: { senderId: string; clientId: string | null };
}

export interface Letter {
  /** Rises with each envelope that replaces another at the same address. */
  counter: number;
  content: unknown;
}

/** Sizes are rounded up to this, so that they tell no emoji or vote from another. */
const PADDING_BYTES = 128;
const SPACE = 0x20;

const contextOf = (
  { purpose, chatId, authorId, message }: Address,
  keyId: string,
): Bytes =>
  labelled(
    purpose,
    chatId,
    keyId,
    authorId,
    message.senderId,
    message.clientId,
  );

export async function sealEnvelope(
  keys: AccountKeys,
  { keyId, key }: { keyId: string; key: string },
  address: Address,
  letter: Letter,
): Promise<Envelope> {
  const json = toJson(letter);
  const padding = new Uint8Array(PADDING_BYTES - (json.length % PADDING_BYTES));
  const body = joined(json, padding.fill(SPACE));
  const context = contextOf(address, keyId);
  const signature = await sign(keys.signing, joined(context, body));
  return { keyId, box: await encrypt(key, context, joined(signature, body)) };
}

/** Answers null if it decrypts, but none of these identities signed it. */
export async function openEnvelope(
  key: string,
  identities: readonly string[],
  address: Address,
  { keyId, box }: Envelope,
): Promise<Letter | null> {
  const context = contextOf(address, keyId);
  const plain = await decrypt(key, context, box);
  const signature = plain.slice(0, SIGNATURE_BYTES);
  const body = plain.slice(SIGNATURE_BYTES);
  const checks = await Promise.allSettled(
    identities.map(identity =>
      verify(signingKeyOf(identity), joined(context, body), signature),
    ),
  );
  const signed = checks.some(({ status }) => status === 'fulfilled');
  return signed ? (fromJson(body) as Letter) : null;
}

/** Answers an envelope's content with its signature unchecked, so anyone with the key may have written it. */
export type Peek = (address: Address, envelope: Envelope) => Promise<unknown>;

/** For choosing, among many, which envelopes are worth opening. */
export async function peekWith(key: string): Promise<Peek> {
  const decrypter = await decrypterOf(key);
  return async (address, { keyId, box }) => {
    const plain = await decrypter(contextOf(address, keyId), box);
    return (fromJson(plain.subarray(SIGNATURE_BYTES)) as Letter).content;
  };
}
