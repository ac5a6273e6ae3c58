import { UPLOAD_PROCESSING_MS } from '@kith/protocol';
import { availableParallelism } from 'node:os';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { openWorkers } from '../../platform/workers';
import type { Decoded, DecodeOutcome, DecodeTask } from './task';

export type Decoder = (task: DecodeTask) => Promise<Decoded>;

/** Decodes on other threads. Photos and recordings queue apart, so that neither waits for the other. */
export function openDecoder(ctx: Context): Decoder {
  const photoThreads = availableParallelism() > 2 ? 2 : 1;
  const photos = openWorkers<DecodeTask, DecodeOutcome>('media', photoThreads);
  const recordings = openWorkers<DecodeTask, DecodeOutcome>('media', 1, {
    // A thread frees spent buffers only when it collects, so make it collect often.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  ctx.onClose(() => Promise.all([photos.close(), recordings.close()]));

  return async task => {
    const signal = AbortSignal.timeout(UPLOAD_PROCESSING_MS);
    const outcome = await (task.kind === 'photo' ? photos : recordings)
      .run(task, { signal })
      .catch((err: unknown): DecodeOutcome => {
        ctx.log.error({ err }, 'A decoding thread was lost');
        const refusal = signal.aborted ? 'unavailable' : 'unreadable_media';
        return { refusal, reason: String(err) };
      });
    if (!('refusal' in outcome)) return outcome;
    ctx.log.debug({ reason: outcome.reason }, 'Could not decode an upload');
    throw new Refusal(outcome.refusal);
  };
}
