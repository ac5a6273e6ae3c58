// How a device that has the account's keys hands them to one that has not.
import { type AccountKeys, signingKeyOf } from './accountKeys';
import {
  digitGroups,
  fromJson,
  fromText,
  joined,
  labelled,
  toJson,
  toText,
} from './encoding';
import {
  hash,
  type KeyPair,
  newKey,
  newWrappingPair,
  sign,
  SIGNATURE_BYTES,
  unwrap,
  verify,
  wrap,
} from './primitives';

/** The new device's two pairs. A server that asks for the one learns nothing of the other. */
export interface LinkPairs {
  /** Its public key stands in the QR code alone, so a box for it comes from someone who saw the screen. */
  scanned: KeyPair;
  /** Its public key is committed to, and revealed once a challenge has come. */
  typed: KeyPair;
}

export const newLinkPairs = async (): Promise<LinkPairs> => ({
  scanned: await newWrappingPair(),
  typed: await newWrappingPair(),
});

export const linkCommitment = async (publicKey: string): Promise<string> =>
  toText(await hash(labelled('link commitment', publicKey)));

/** Send it only after the commitment has come. Then neither side's value can be chosen to fit the other's. */
export const newLinkChallenge = ({ identity }: AccountKeys): string =>
  toText(toJson([newKey(), identity]));

export const linkDigits = async (
  publicKey: string,
  challenge: string,
): Promise<string[]> =>
  digitGroups(await hash(labelled('link digits', publicKey, challenge)), 2);

const signedPart = (publicKey: string, content: Uint8Array) =>
  labelled('link', publicKey, toText(content));

export async function sealLinkBox(
  keys: AccountKeys,
  publicKey: string,
  content: unknown,
): Promise<string> {
  const bytes = toJson(content);
  const signature = await sign(keys.signing, signedPart(publicKey, bytes));
  return wrap(publicKey, labelled('link'), joined(signature, bytes));
}

/** A box that was not `scanned` counts only if the user finds the challenge's digits on the other device. */
export async function openLinkBox(
  { scanned, typed }: LinkPairs,
  challenge: string | undefined,
  box: string,
): Promise<{ content: unknown; scanned: boolean }> {
  const info = labelled('link');
  const bySight = await unwrap(scanned, info, box).catch(() => null);
  const opened = bySight ?? (await unwrap(typed, info, box));
  const content = opened.slice(SIGNATURE_BYTES);
  if (!bySight) {
    const [, identity] = fromJson(fromText(challenge ?? '')) as string[];
    await verify(
      signingKeyOf(identity ?? ''),
      signedPart(typed.publicKey, content),
      opened.slice(0, SIGNATURE_BYTES),
    );
  }
  return { content: fromJson(content), scanned: bySight !== null };
}
