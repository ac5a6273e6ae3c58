import { UPLOAD_BYTES } from '@kith/protocol';
import { copyTracks, describeVideo } from '@kith/protocol/recordings';
import { type Input, Output } from 'mediabunny';
import type { PickedFile } from '../pickedFile';
import { releasePicked } from '../pickers';
import { videoPoster } from '../videoPoster';
import { type Prepared, type Preparing, renamed, within } from './prepared';
import { compressVideo, writeVideo } from './videoCodec';
import {
  convert,
  type VideoPlan,
  type Watching,
  withVideoInput,
} from './videoJob';

const LONG_SIDE = 1280;
const BITS_A_PIXEL_A_SECOND = 2.2;
/** A long video gets less, so that it fits, but no less than this. */
const LEAST_BITRATE = 400_000;
const SOUND_BITRATE = 256_000;
/** Encoders overshoot. */
const SHARE_OF_LIMIT = 0.85;
/** Of the progress that is shown. Stripping is the rest. */
const COMPRESSING = 0.9;

async function factsOf(input: Input) {
  const facts = await describeVideo(input);
  const start = Math.max(0, await input.getFirstTimestamp());
  const durationMs = Math.round(
    ((await input.computeDuration()) - start) * 1000,
  );
  await facts.requireLength(durationMs);
  return { ...facts, durationMs };
}

/** Null for a video that is small already and plays everywhere, or would not fit anyway. */
async function planFor(input: Input, bytes: number): Promise<VideoPlan | null> {
  const facts = await factsOf(input);
  const seconds = facts.durationMs / 1000;
  const room =
    (UPLOAD_BYTES.video * 8 * SHARE_OF_LIMIT) / seconds - SOUND_BITRATE;
  if (room < LEAST_BITRATE) return null;
  const full = within(facts, LONG_SIDE);
  const wanted = full.width * full.height * BITS_A_PIXEL_A_SECOND;
  const bitrate = Math.round(Math.min(room, Math.max(LEAST_BITRATE, wanted)));
  const lean = (bytes * 8) / seconds <= 1.15 * (bitrate + SOUND_BITRATE);
  if (lean && (await facts.track.getCodec()) === 'avc') return null;
  const side = LONG_SIDE * Math.sqrt(Math.min(1, bitrate / wanted));
  const { width, height } = within(full, side);
  // H.264 takes no odd side.
  const even = (length: number) => length + (length % 2);
  return { width: even(width), height: even(height), bitrate };
}

const strip = (video: PickedFile, watching: Watching) =>
  withVideoInput(video, async input => {
    const { width, height, durationMs, format, extension } =
      await factsOf(input);
    const label = {
      name: renamed(video.name, extension),
      mime: `video/${extension}`,
    };
    const file = await writeVideo(label, async target =>
      convert(
        await copyTracks(input, new Output({ format, target })),
        watching,
      ),
    );
    return { file: { ...file, durationMs }, width, height, stripped: true };
  });

export async function prepareVideo(
  picked: PickedFile,
  { quality, signal, onProgress }: Preparing,
): Promise<Prepared> {
  const step = (from: number, to: number): Watching => ({
    signal,
    onProgress: fraction => onProgress?.(from + fraction * (to - from)),
  });
  // The answer says what this device could not do.
  const unable = (error: unknown) => {
    if (signal.aborted) throw error;
    return null;
  };
  const plan =
    quality === 'standard' &&
    (await withVideoInput(picked, input => planFor(input, picked.size)).catch(
      unable,
    ));
  const smaller = plan
    ? await compressVideo(picked, plan, step(0, COMPRESSING)).catch(unable)
    : null;
  try {
    const video = smaller ?? picked;
    const made =
      video.size <= UPLOAD_BYTES.video &&
      (await strip(video, step(smaller ? COMPRESSING : 0, 1)).catch(unable));
    const sent = made || { file: picked, stripped: false };
    return { ...sent, thumbnail: await videoPoster(sent.file) };
  } finally {
    if (smaller && smaller.uri !== picked.uri) await releasePicked(smaller);
  }
}
