import {
  copyTracks,
  describeVideo,
  mp4,
  requireWholeBoxes,
  VIDEO_FORMATS,
} from '@kith/protocol/recordings';
import {
  Input,
  Logging,
  LogLevel,
  MP3,
  Mp3OutputFormat,
  Output,
  type OutputFormat,
} from 'mediabunny';
import { withNewFile } from '../../platform/blobs/newFile';
import { sourceOf, targetOf, withContent } from './files';
import { type Decoded, type DecodeTask, TooManyPixels } from './task';

const MAX_VIDEO_SIDE = 16_384;
const MAX_DURATION_MS = 2 ** 31 - 1;

// A sender's broken file is no matter for the host's log.
Logging.level = LogLevel.Silent;

const withInput = <T>(
  files: string[],
  mime: string,
  job: (input: Input) => Promise<T>,
): Promise<T> =>
  withContent(files, async content => {
    await requireWholeBoxes(content);
    const mp3 = mime === MP3.mimeType;
    const input = new Input({
      source: sourceOf(content, { ahead: mp3 }),
      formats: mp3 ? [MP3] : [...VIDEO_FORMATS, MP3],
    });
    return job(input).finally(() => input.dispose());
  });

/** Answers the length of the copy, in milliseconds. */
async function repack(
  input: Input,
  format: OutputFormat,
  target: string,
): Promise<number> {
  await withNewFile(target, { paced: true }, async write => {
    const output = new Output({ format, target: targetOf(write) });
    await (await copyTracks(input, output)).execute();
  });
  const seconds = await withInput([target], format.mimeType, copy =>
    copy.computeDuration(),
  );
  const durationMs = Math.max(0, Math.round(seconds * 1000));
  if (durationMs > MAX_DURATION_MS) throw new Error('An absurd length');
  return durationMs;
}

async function cleanVideo(input: Input, target: string): Promise<Decoded> {
  const { width, height, format, extension, requireLength } =
    await describeVideo(input);
  if (Math.max(width, height) > MAX_VIDEO_SIDE) throw new TooManyPixels();
  const durationMs = await repack(input, format, target);
  await requireLength(durationMs);
  return { mime: `video/${extension}`, extension, width, height, durationMs };
}

/** AAC from phones and MP3 from browsers: what every device plays. */
async function cleanVoice(input: Input, target: string): Promise<Decoded> {
  const codec = await (await input.getPrimaryAudioTrack())?.getCodec();
  if (await input.getPrimaryVideoTrack()) throw new Error('Not only sound');
  if (codec === 'aac') {
    const durationMs = await repack(input, mp4(), target);
    return { mime: 'audio/mp4', extension: 'm4a', durationMs };
  }
  if (codec !== 'mp3') throw new Error('Neither AAC nor MP3');
  const durationMs = await repack(input, new Mp3OutputFormat(), target);
  return { mime: 'audio/mpeg', extension: 'mp3', durationMs };
}

export function cleanRecording(task: DecodeTask): Promise<Decoded> {
  const clean = task.kind === 'voice' ? cleanVoice : cleanVideo;
  return withInput(task.sources, task.mime, input => clean(input, task.target));
}
