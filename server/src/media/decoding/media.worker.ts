import { type DecodeOutcome, type DecodeTask, outcomeOfError } from './task';

// Each library is loaded only by a thread that needs it.
const photos = (): Promise<typeof import('./photo')> => import('./photo');
const recordings = (): Promise<typeof import('./recording')> =>
  import('./recording');

export default async function decode(task: DecodeTask): Promise<DecodeOutcome> {
  if (task.scaling) {
    const { scalePhoto } = await import('./scaling');
    return scalePhoto(task, task.scaling).catch(outcomeOfError);
  }
  const clean =
    task.kind === 'photo'
      ? (await photos()).cleanPhoto
      : (await recordings()).cleanRecording;
  return clean(task).catch(outcomeOfError);
}
