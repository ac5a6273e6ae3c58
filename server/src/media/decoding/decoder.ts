import { UPLOAD_PROCESSING_MS } from '@kith/protocol';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Context } from '../../platform/context';
import { distPath } from '../../platform/dist';
import { Refusal } from '../../platform/refusal';
import { Turns } from '../../platform/turns';
import { openWorkers } from '../../platform/workers';
import type { Decoded, DecodeOutcome, DecodeTask } from './task';

export type Decoder = (userId: string, task: DecodeTask) => Promise<Decoded>;

type Run = (
  task: DecodeTask,
  options: { signal: AbortSignal },
) => Promise<DecodeOutcome>;

/** Also on one core, so that one user's long animation leaves a thread to the others. */
const PHOTO_THREADS = 2;

const inProcess: Run = async (task, { signal }) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [distPath('workers/large-photo.js'), JSON.stringify(task)],
    { signal },
  );
  return JSON.parse(stdout.trim().split('\n').at(-1) ?? '') as DecodeOutcome;
};

/**
 * Decodes off the main thread, one upload of a user at a time. Photos, large
 * photos and recordings queue apart, so that none waits for the others.
 */
export function openDecoder(ctx: Context): Decoder {
  const photoThreads = openWorkers<DecodeTask, DecodeOutcome>(
    'media',
    PHOTO_THREADS,
  );
  const recordingThread = openWorkers<DecodeTask, DecodeOutcome>('media', 1, {
    // A thread frees spent buffers only when it collects, so make it collect often.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  ctx.onClose(() =>
    Promise.all([photoThreads.close(), recordingThread.close()]),
  );

  function queueFor(run: Run, total: number) {
    const turns = new Turns({ each: 1, total, waiting: Infinity });
    return (userId: string, task: DecodeTask, signal: AbortSignal) =>
      turns
        .run(userId, () => run(task, { signal }), signal)
        .catch((err: unknown): DecodeOutcome => {
          ctx.log.error({ err }, 'An upload was not decoded to its end');
          const refusal = signal.aborted ? 'unavailable' : 'unreadable_media';
          return { refusal, reason: String(err) };
        });
  }
  const photos = queueFor(photoThreads.run, PHOTO_THREADS);
  const largePhotos = queueFor(inProcess, 1);
  const recordings = queueFor(recordingThread.run, 1);

  return async (userId, task) => {
    const signal = AbortSignal.timeout(UPLOAD_PROCESSING_MS);
    let queue = task.kind === 'photo' ? photos : recordings;
    for (; ; queue = largePhotos) {
      const outcome = await queue(userId, task, signal);
      if ('mime' in outcome) return outcome;
      if ('refusal' in outcome) {
        ctx.log.debug({ reason: outcome.reason }, 'Could not decode an upload');
        throw new Refusal(outcome.refusal);
      }
    }
  };
}
