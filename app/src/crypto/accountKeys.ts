import { digitGroups, fromJson, labelled, toJson } from './encoding';
import {
  decrypt,
  encrypt,
  hash,
  type KeyPair,
  newKey,
  newSigningPair,
  newWrappingPair,
} from './primitives';

/** All that an account keeps secret. */
export interface AccountKeys {
  /** Both public keys, as others know them. */
  identity: string;
  signing: KeyPair;
  wrapping: KeyPair;
  vaultKey: string;
  /** The identity that these keys were made to replace. */
  replaces: string | null;
}

export const signingKeyOf = (identity: string): string =>
  identity.split('.')[0] ?? '';
export const wrappingKeyOf = (identity: string): string =>
  identity.split('.')[1] ?? '';

export async function newAccountKeys(
  replaces: string | null,
): Promise<AccountKeys> {
  const [signing, wrapping] = await Promise.all([
    newSigningPair(),
    newWrappingPair(),
  ]);
  const identity = `${signing.publicKey}.${wrapping.publicKey}`;
  return { identity, signing, wrapping, vaultKey: newKey(), replaces };
}

/** The vault is what an account's devices tell each other by way of the server. */
export const encryptVault = (
  keys: AccountKeys,
  content: unknown,
): Promise<string> =>
  encrypt(keys.vaultKey, labelled('vault'), toJson(content));

export const decryptVault = async (
  keys: AccountKeys,
  box: string,
): Promise<unknown> =>
  fromJson(await decrypt(keys.vaultKey, labelled('vault'), box));

/** Twelve groups of five digits, the same for both people: six for each one's keys. */
export async function safetyDigits(
  ...people: { userId: string; identity: string }[]
): Promise<string[]> {
  const inOrder = [...people].sort((a, b) => (a.userId < b.userId ? -1 : 1));
  const digests = await Promise.all(
    inOrder.map(({ userId, identity }) =>
      hash(labelled('safety number', userId, identity)),
    ),
  );
  return digests.flatMap(digest => digitGroups(digest, 6));
}
