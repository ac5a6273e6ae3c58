// A file has a key of its own, and is encrypted in pieces that open one by one, in any order.
import type { FileSecret } from '@kith/protocol';
import { type Bytes, labelled, toText } from './encoding';
import { aesGcm, hash, newKey, NONCE_BYTES, TAG_BYTES } from './primitives';

export const PIECE_BYTES = 1024 * 1024;
export const SEALED_PIECE_BYTES = PIECE_BYTES + TAG_BYTES;

/** A key is for one run of bytes only: a piece's nonce is its index. */
export const newFileKey = newKey;

/** An empty file has one piece. */
export const pieceCount = (sizeBytes: number): number =>
  Math.max(1, Math.ceil(sizeBytes / PIECE_BYTES));

function cipher(
  way: 'encrypt' | 'decrypt',
  key: string,
  index: number,
  count: number,
  data: Bytes,
): Promise<Bytes> {
  const nonce = new Uint8Array(NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_BYTES - 4, index);
  return aesGcm(way, key, nonce, labelled('file piece', index, count), data);
}

const digestOf = async (sealed: Bytes): Promise<string> =>
  toText(await hash(sealed));

export async function encryptPiece(
  key: string,
  index: number,
  count: number,
  plain: Bytes,
): Promise<{ sealed: Bytes; digest: string }> {
  const sealed = await cipher('encrypt', key, index, count, plain);
  return { sealed, digest: await digestOf(sealed) };
}

/** A file is whole only when as many pieces have opened as it has digests. */
export async function decryptPiece(
  { key, digests }: FileSecret,
  index: number,
  sealed: Bytes,
): Promise<Bytes> {
  if (digests[index] !== (await digestOf(sealed))) {
    throw new Error('The file is not the one that was sent');
  }
  return cipher('decrypt', key, index, digests.length, sealed);
}
