import { fromBase64 } from '@exodus/bytes/base64.js';
import { Image as Pictures } from 'react-native';
import { Image } from 'react-native-compressor';
import type { PickedFile } from '../pickedFile';
import type { Size } from './prepared';

/** A picture in the system's decoder. */
export interface OpenPhoto {
  size: Size;
  /** Upright, in sRGB and never enlarged. A browser answers a PNG of what is partly clear, and all else is JPEG. */
  encode(longSide: number, quality: number): Promise<Uint8Array | null>;
  close(): void;
}

/** Null if the system cannot decode it. */
export async function openPhoto({
  uri,
}: PickedFile): Promise<OpenPhoto | null> {
  // On iOS the compressor ends the app over a picture that it cannot decode.
  const size = await Pictures.getSize(uri).catch(() => null);
  if (!size) return null;
  return {
    size,
    encode: (side, quality) =>
      Image.compress(uri, {
        // The manual method enlarges, and decodes every pixel.
        compressionMethod: 'auto',
        maxWidth: side,
        maxHeight: side,
        quality,
        // Asked for a file, Android answers the original when that is smaller.
        returnableOutputType: 'base64',
      }).then(
        // Android breaks it into lines.
        text => fromBase64(text.replace(/\s/g, '')),
        () => null,
      ),
    close() {},
  };
}
