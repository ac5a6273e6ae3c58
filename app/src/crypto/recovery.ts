import { base32crockford } from '@scure/base';
import type { AccountKeys } from './accountKeys';
import { type Bytes, fromJson, labelled, toJson, toText } from './encoding';
import { decrypt, deriveKey, encrypt, hash, randomBytes } from './primitives';

// 160 random bits in 32 characters, then 4 characters that catch a slip of the pen.
const SECRET_BYTES = 20;
const CODE = /^([0-9A-TV-Z]{32})([0-9A-TV-Z]{4})$/;

async function checkOf(secret: Bytes): Promise<string> {
  const digest = await hash(labelled('recovery check', toText(secret)));
  return base32crockford.encode(digest).slice(0, 4);
}

export async function newRecoveryCode(): Promise<string> {
  const secret = randomBytes(SECRET_BYTES);
  return base32crockford.encode(secret) + (await checkOf(secret));
}

/** The key behind a code as people type it; null if it is mistyped. */
export async function recoveryKeyOf(typed: string): Promise<string | null> {
  const plain = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const [, body, check] = CODE.exec(plain) ?? [];
  if (!body) return null;
  const secret = base32crockford.decode(body) as Bytes;
  if (check !== (await checkOf(secret))) return null;
  return deriveKey(secret, labelled('recovery'));
}

export const sealBackup = (
  key: string,
  userId: string,
  keys: AccountKeys[],
): Promise<string> => encrypt(key, labelled('recovery', userId), toJson(keys));

export const openBackup = async (
  key: string,
  userId: string,
  box: string,
): Promise<AccountKeys[]> =>
  fromJson(
    await decrypt(key, labelled('recovery', userId), box),
  ) as AccountKeys[];
