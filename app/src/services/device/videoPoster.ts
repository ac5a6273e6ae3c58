import type { PickedFile } from './pickedFile';

/** A JPEG of an early frame. None of the phone's libraries can make one. */
export async function videoPoster(
  _video: PickedFile,
): Promise<PickedFile | null> {
  return null;
}
