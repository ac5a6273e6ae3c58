import { requireWholeBoxes, VIDEO_FORMATS } from '@kith/protocol/recordings';
import {
  type Conversion,
  CustomSource,
  Input,
  StreamTarget,
  type StreamTargetChunk,
  type Target,
} from 'mediabunny';
import { pickedBytes } from '../pickedBytes';
import type { PickedFile } from '../pickedFile';
import type { Preparing, Size } from './prepared';

export type Watching = Pick<Preparing, 'signal' | 'onProgress'>;

/** What a video is compressed to. */
export interface VideoPlan extends Size {
  /** Of the picture, in bits a second. */
  bitrate: number;
}

export async function withVideoInput<T>(
  file: PickedFile,
  job: (input: Input) => Promise<T>,
): Promise<T> {
  const { size } = file;
  const read = (start: number, end: number) =>
    pickedBytes.read(file, start, end);
  await requireWholeBoxes({ size, read });
  const input = new Input({
    formats: VIDEO_FORMATS,
    // Each read is a call to the system, so it reads well ahead.
    source: new CustomSource({
      getSize: () => size,
      read,
      prefetchProfile: 'network',
    }),
  });
  return job(input).finally(() => input.dispose());
}

/** Runs a job, and tells it if the signal says to stop. */
export async function stoppable<T>(
  signal: AbortSignal,
  job: () => Promise<T>,
  stop: () => void,
): Promise<T> {
  if (signal.aborted) throw new Error('Cancelled');
  signal.addEventListener('abort', stop);
  return job().finally(() => signal.removeEventListener('abort', stop));
}

export function convert(
  conversion: Conversion,
  { signal, onProgress }: Watching,
): Promise<void> {
  conversion.onProgress = onProgress;
  return stoppable(
    signal,
    () => conversion.execute(),
    () => void conversion.cancel(),
  );
}

const WRITE_BYTES = 1024 * 1024;

/** Hands on a video as it is made, so that it is never in memory whole. */
export function targetOf(
  write: (bytes: Uint8Array, position: number) => Promise<void>,
): Target {
  // eslint-disable-next-line no-restricted-globals -- hermes.ts provides it
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => write(data, position),
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: WRITE_BYTES });
}
