import { UNKNOWN_MIME, type PickedFile } from '../pickedFile';

// A PickedFile is plain data, so its bytes wait here under its blob: URI.
const held = new Map<string, { blob: Blob; onRelease?(): void }>();

export function holdBlob(
  blob: Blob,
  name: string,
  onRelease?: () => void,
): PickedFile {
  const uri = URL.createObjectURL(blob);
  held.set(uri, { blob, onRelease });
  return { uri, name, mime: blob.type || UNKNOWN_MIME, size: blob.size };
}

export function heldBlob(uri: string): Blob {
  const blob = held.get(uri)?.blob;
  if (!blob) throw new Error('The picked file is no longer available');
  return blob;
}

export function releaseBlob(uri: string): void {
  URL.revokeObjectURL(uri);
  held.get(uri)?.onRelease?.();
  held.delete(uri);
}

export function releaseAllBlobs(): void {
  [...held.keys()].forEach(releaseBlob);
}
