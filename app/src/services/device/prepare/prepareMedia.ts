import type { PickedFile } from '../pickedFile';
import type { Prepared, Preparing } from './prepared';

/**
 * The one step between picking a photo or video and sending it: it loses its
 * location, and is made smaller unless the quality is `original`. The picked
 * file is left as it is. Release the answer's files with `releasePicked`.
 */
export async function prepareMedia(
  picked: PickedFile,
  kind: 'photo' | 'video',
  how: Preparing,
): Promise<Prepared> {
  return kind === 'photo'
    ? (await import('./prepareStill')).prepareStill(picked, how)
    : (await import('./prepareVideo')).prepareVideo(picked, how);
}
