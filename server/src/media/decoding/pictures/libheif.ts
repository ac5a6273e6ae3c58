// libheif's C interface, from WebAssembly. Nothing is freed: it runs only in a process that then ends.
import type { MainModule } from 'libheif-js/libheif-wasm/libheif';
import { readSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { profileOfNclx } from './nclx';
import type { Pixels } from './tiff';

const RGB = 1;
const INTERLEAVED = 10;
const INTERLEAVED_WITH_ALPHA = 11;

const heif = createRequire(import.meta.url)(
  'libheif-js/wasm-bundle',
) as MainModule;

/** The heap is replaced whenever it grows, so no view of it is kept. */
const heap = (): Buffer => Buffer.from((heif.HEAPU8 as Uint8Array).buffer);
const wordAt = (address: number): number => heap().readUInt32LE(address);

/** Where a call leaves its `heif_error` (a code, a subcode and a message), and its result. */
const error = heif._malloc(12);
const result = heif._malloc(4);

function requireSuccess(): void {
  if (wordAt(error) === 0) return;
  const message = wordAt(error + 8);
  throw new Error(heap().toString('utf8', message, heap().indexOf(0, message)));
}

/** The primary picture of a HEIC or AVIF file. */
export async function readHeif(path: string): Promise<number> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const bytes = heif._malloc(size);
    readSync(file.fd, heap(), bytes, size, 0);
    const context = heif._heif_context_alloc();
    heif._heif_context_read_from_memory_without_copy(
      error,
      context,
      bytes,
      size,
      0,
    );
    requireSuccess();
    heif._heif_context_get_primary_image_handle(error, context, result);
    requireSuccess();
    return wordAt(result);
  } finally {
    await file.close();
  }
}

/** Its ICC profile, or one made from its nclx box. */
export function profileOf(handle: number): Buffer | null {
  const size = heif._heif_image_handle_get_raw_color_profile_size(handle);
  if (size > 0) {
    const bytes = heif._malloc(size);
    heif._heif_image_handle_get_raw_color_profile(error, handle, bytes);
    requireSuccess();
    return Buffer.from(heap().subarray(bytes, bytes + size));
  }
  heif._heif_image_handle_get_nclx_color_profile(error, handle, result);
  if (wordAt(error) !== 0) return null;
  const nclx = wordAt(result);
  return profileOfNclx(wordAt(nclx + 4), wordAt(nclx + 8));
}

/** Only for HEIC. It applies the container's rotation; the EXIF one repeats it, and is left behind. */
export function pixelsOf(handle: number, hasAlpha: boolean): Pixels {
  const chroma = hasAlpha ? INTERLEAVED_WITH_ALPHA : INTERLEAVED;
  heif._heif_decode_image(error, handle, result, RGB, chroma, 0);
  requireSuccess();
  const image = wordAt(result);
  const plane = heif._heif_image_get_plane_readonly2(
    image,
    INTERLEAVED,
    result,
  );
  return {
    width: heif._heif_image_get_width(image, INTERLEAVED),
    height: heif._heif_image_get_height(image, INTERLEAVED),
    channels: hasAlpha ? 4 : 3,
    stride: wordAt(result),
    data: heap().subarray(plane),
  };
}
