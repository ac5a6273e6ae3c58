const ORIENTATION = 0x0112;
const LITTLE_ENDIAN = 0x4949;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + length));

/** From 1, which is upright, to 8. EXIF that is broken says 1. */
export function orientationIn(exif: Uint8Array): number {
  const tiff = viewOf(exif.subarray(textAt(exif, 0, 4) === 'Exif' ? 6 : 0));
  if (tiff.byteLength < 8) return 1;
  const little = tiff.getUint16(0) === LITTLE_ENDIAN;
  const first = tiff.getUint32(4, little) + 2;
  if (first > tiff.byteLength) return 1;
  const end = first + 12 * tiff.getUint16(first - 2, little);
  for (let at = first; at + 12 <= Math.min(end, tiff.byteLength); at += 12) {
    if (tiff.getUint16(at, little) !== ORIENTATION) continue;
    const value = tiff.getUint16(at + 8, little);
    return value >= 1 && value <= 8 ? value : 1;
  }
  return 1;
}

/** A JPEG's EXIF segment that says which way is up, and nothing else. */
// prettier-ignore
export const orientationSegment = (orientation: number): Uint8Array =>
  Uint8Array.of(
    0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0,
    0x4d, 0x4d, 0, 42, 0, 0, 0, 8,
    0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0,
    0, 0, 0, 0,
  );
