import { createECDH } from 'node:crypto';
import type { Person } from '../../server/src/testing/client';

const publicKey = () => createECDH('prime256v1').generateKeys('base64url');

/** For a member of a sealed chat who needs no device. */
export async function giveKeys(person: Person): Promise<void> {
  const identity = `${publicKey()}.${publicKey()}`;
  await person.call('registerKeys', { body: { identity, replaces: null } });
}
