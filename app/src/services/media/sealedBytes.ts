// A sealed chat's files, piece by piece. This and the cryptography are loaded when first needed.
import type { FileSecret } from '@kith/protocol';
import {
  decryptPiece,
  PIECE_BYTES,
  pieceCount,
  SEALED_PIECE_BYTES,
  encryptPiece,
} from '../../crypto';
import { withNewFile } from '../device/localFiles';
import type { Opener } from '../device/mediaStore';
import { pickedBytes } from '../device/pickedBytes';
import type { PickedFile } from '../device/pickedFile';
import { FailureError } from '../failure';

export { newFileKey } from '../../crypto';

type Bytes = Uint8Array<ArrayBuffer>;

export function openerOf(secret: FileSecret): Opener {
  let opened = 0;
  return {
    pieceBytes: SEALED_PIECE_BYTES,
    open: piece =>
      decryptPiece(secret, opened++, piece as Bytes).catch(() =>
        Promise.reject(new FailureError('file_damaged')),
      ),
    end() {
      if (opened !== secret.digests.length) {
        throw new FailureError('file_damaged');
      }
    },
  };
}

/** Lends an encrypted copy. A key and a file always give the same bytes, so that an upload can go on where it stopped. */
export function withSealedCopy<T>(
  plain: PickedFile,
  key: string,
  signal: AbortSignal,
  work: (sealed: PickedFile, secret: FileSecret) => Promise<T>,
): Promise<T> {
  const count = pieceCount(plain.size);
  const digests: string[] = [];
  return withNewFile(
    async append => {
      for (let index = 0; index < count; index++) {
        if (signal.aborted) throw new FailureError('timeout');
        const start = index * PIECE_BYTES;
        const piece = await pickedBytes.read(plain, start, start + PIECE_BYTES);
        const { sealed, digest } = await encryptPiece(
          key,
          index,
          count,
          piece as Bytes,
        );
        digests.push(digest);
        await append(sealed);
      }
    },
    sealed => work(sealed, { key, digests }),
  );
}
