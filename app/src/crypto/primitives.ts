// The standard constructions, all through WebCrypto. Keys are base64url texts.
// Whatever checks something rejects if the check fails.
/* eslint-disable no-restricted-globals -- phones are given WebCrypto before this loads */
import {
  AEAD_AES_256_GCM,
  CipherSuite,
  KDF_HKDF_SHA256,
  KEM_DHKEM_P256_HKDF_SHA256,
} from 'hpke';
import { type Bytes, fromText, joined, toText } from './encoding';

export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
export const SIGNATURE_BYTES = 64;

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const hpke = new CipherSuite(
  KEM_DHKEM_P256_HKDF_SHA256,
  KDF_HKDF_SHA256,
  AEAD_AES_256_GCM,
);

export const randomBytes = (count: number): Bytes =>
  crypto.getRandomValues(new Uint8Array(count));

export const newKey = (): string => toText(randomBytes(32));

export const hash = async (data: Bytes): Promise<Bytes> =>
  new Uint8Array(await crypto.subtle.digest('SHA-256', data));

/** HKDF-SHA256, for a secret that is already random. */
export async function deriveKey(secret: Bytes, info: Bytes): Promise<string> {
  const { subtle } = crypto;
  const key = await subtle.importKey('raw', secret, 'HKDF', false, [
    'deriveBits',
  ]);
  const hkdf = { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(), info };
  return toText(new Uint8Array(await subtle.deriveBits(hkdf, key, 256)));
}

const aesKey = (key: string, way: 'encrypt' | 'decrypt') =>
  crypto.subtle.importKey('raw', fromText(key), 'AES-GCM', false, [way]);

/** AES-256-GCM. The caller sees to it that no nonce is used twice. */
export async function aesGcm(
  way: 'encrypt' | 'decrypt',
  key: string,
  iv: Bytes,
  additionalData: Bytes,
  data: Bytes,
): Promise<Bytes> {
  const aes = await aesKey(key, way);
  return new Uint8Array(
    await crypto.subtle[way](
      { name: 'AES-GCM', iv, additionalData },
      aes,
      data,
    ),
  );
}

/** Under a random nonce, which leads the answer. */
export async function encrypt(
  key: string,
  context: Bytes,
  data: Bytes,
): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES);
  return toText(
    joined(nonce, await aesGcm('encrypt', key, nonce, context, data)),
  );
}

type Decrypter = (context: Bytes, box: string) => Promise<Bytes>;

/** For many boxes under one key, which is then read once. */
export async function decrypterOf(key: string): Promise<Decrypter> {
  const aes = await aesKey(key, 'decrypt');
  return async (additionalData, box) => {
    const bytes = fromText(box);
    const iv = bytes.subarray(0, NONCE_BYTES);
    const gcm = { name: 'AES-GCM', iv, additionalData };
    return new Uint8Array(
      await crypto.subtle.decrypt(gcm, aes, bytes.subarray(NONCE_BYTES)),
    );
  };
}

export const decrypt = async (
  key: string,
  context: Bytes,
  box: string,
): Promise<Bytes> => (await decrypterOf(key))(context, box);

export async function newSigningPair(): Promise<KeyPair> {
  const { subtle } = crypto;
  const pair = await subtle.generateKey(ECDSA, true, ['sign', 'verify']);
  return {
    publicKey: toText(
      new Uint8Array(await subtle.exportKey('raw', pair.publicKey)),
    ),
    privateKey: toText(
      new Uint8Array(await subtle.exportKey('pkcs8', pair.privateKey)),
    ),
  };
}

/** Reading a private key costs more than signing. It is forgotten with its pair. */
const signers = new WeakMap<KeyPair, Promise<CryptoKey>>();

export async function sign(own: KeyPair, data: Bytes): Promise<Bytes> {
  const { subtle } = crypto;
  const key =
    signers.get(own) ??
    subtle.importKey('pkcs8', fromText(own.privateKey), ECDSA, false, ['sign']);
  signers.set(own, key);
  return new Uint8Array(await subtle.sign(ECDSA, await key, data));
}

/** Reading a public key costs as much as checking a signature, and a page has few authors. */
const verifiers = new Map<string, Promise<CryptoKey>>();

export async function verify(
  publicKey: string,
  data: Bytes,
  signature: Bytes,
): Promise<void> {
  const { subtle } = crypto;
  const key =
    verifiers.get(publicKey) ??
    subtle.importKey('raw', fromText(publicKey), ECDSA, false, ['verify']);
  verifiers.set(publicKey, key);
  if (!(await subtle.verify(ECDSA, await key, signature, data))) {
    throw new Error('The signature is wrong');
  }
}

export async function newWrappingPair(): Promise<KeyPair> {
  const pair = await hpke.GenerateKeyPair(true);
  return {
    publicKey: toText(await hpke.SerializePublicKey(pair.publicKey)),
    privateKey: toText(await hpke.SerializePrivateKey(pair.privateKey)),
  };
}

/** HPKE's base mode. It says nothing of who wrapped, so callers authenticate the content. */
export async function wrap(
  publicKey: string,
  info: Bytes,
  data: Bytes,
): Promise<string> {
  const key = await hpke.DeserializePublicKey(fromText(publicKey));
  const sealed = await hpke.Seal(key, data, { info });
  return toText(joined(sealed.encapsulatedSecret, sealed.ciphertext));
}

export async function unwrap(
  own: KeyPair,
  info: Bytes,
  box: string,
  aad?: Bytes,
): Promise<Bytes> {
  const pair = {
    publicKey: await hpke.DeserializePublicKey(fromText(own.publicKey)),
    privateKey: await hpke.DeserializePrivateKey(fromText(own.privateKey)),
  };
  const bytes = fromText(box);
  const [secret, data] = [
    bytes.slice(0, hpke.KEM.Nenc),
    bytes.slice(hpke.KEM.Nenc),
  ];
  return (await hpke.Open(pair, secret, data, { info, aad })) as Bytes;
}
