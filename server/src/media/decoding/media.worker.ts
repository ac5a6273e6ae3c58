import { type DecodeOutcome, type DecodeTask, TooManyPixels } from './task';

// Each library is loaded only by a thread that needs it.
const photos = (): Promise<typeof import('./photo')> => import('./photo');
const recordings = (): Promise<typeof import('./recording')> =>
  import('./recording');

export default async function decode(task: DecodeTask): Promise<DecodeOutcome> {
  const clean =
    task.kind === 'photo'
      ? (await photos()).cleanPhoto
      : (await recordings()).cleanRecording;
  try {
    return await clean(task);
  } catch (error) {
    const reason = String(error);
    if (/no space left|quota exceeded/i.test(reason)) {
      return { refusal: 'storage_full', reason };
    }
    const huge = error instanceof TooManyPixels;
    return { refusal: huge ? 'too_many_pixels' : 'unreadable_media', reason };
  }
}
