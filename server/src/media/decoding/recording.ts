import {
  Conversion,
  Input,
  Logging,
  LogLevel,
  type InputTrack,
  MATROSKA,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { withNewFile } from '../../platform/blobs/newFile';
import { requireWholeBoxes } from './boxes';
import { sourceOf, targetOf, withContent } from './files';
import { countPackets } from './packets';
import { type Decoded, type DecodeTask, TooManyPixels } from './task';

const MAX_VIDEO_SIDE = 16_384;
const MAX_DURATION_MS = 2 ** 31 - 1;

// A sender's broken file is no matter for the host's log.
Logging.level = LogLevel.Silent;

/** The index goes first, so that playing can start before the rest has loaded. */
const mp4 = (): OutputFormat => new Mp4OutputFormat({ fastStart: 'reserve' });

const roomInIndex = async (
  track: InputTrack,
): Promise<{ maximumPacketCount: number }> => ({
  maximumPacketCount: await countPackets(track),
});

const withInput = <T>(
  files: string[],
  mime: string,
  job: (input: Input) => Promise<T>,
): Promise<T> =>
  withContent(files, content => {
    requireWholeBoxes(content);
    const mp3 = mime === MP3.mimeType;
    const input = new Input({
      source: sourceOf(content, { ahead: mp3 }),
      formats: mp3 ? [MP3] : [MP4, QTFF, WEBM, MATROSKA, MP3],
    });
    return job(input).finally(() => input.dispose());
  });

/**
 * Copies the main picture and sound into a new container, untouched. Tags stay
 * behind, and so do other tracks, where some cameras log their position.
 */
async function copyTracks(input: Input, output: Output): Promise<void> {
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    copy: { mode: 'forced', shiftTolerance: Infinity },
    video: roomInIndex,
    audio: roomInIndex,
    showWarnings: false,
  });
  const kept = conversion.utilizedTracks;
  if ([video, audio].some(track => track && !kept.includes(track))) {
    throw new Error('A track cannot be copied');
  }
  await conversion.execute();
}

/** Answers the length of the copy, in milliseconds. */
async function repack(
  input: Input,
  format: OutputFormat,
  target: string,
): Promise<number> {
  await withNewFile(target, { paced: true }, write =>
    copyTracks(input, new Output({ format, target: targetOf(write) })),
  );
  const seconds = await withInput([target], format.mimeType, copy =>
    copy.computeDuration(),
  );
  const durationMs = Math.max(0, Math.round(seconds * 1000));
  if (durationMs > MAX_DURATION_MS) throw new Error('An absurd length');
  return durationMs;
}

/** Matroska is read up to any damage, without complaint. Its stated length may run a little past the last frame. */
async function requireStatedLength(
  track: InputTrack,
  copiedMs: number,
): Promise<void> {
  const end = (await track.getDurationFromMetadata()) ?? -Infinity;
  const statedMs = (end - (await track.getFirstTimestamp())) * 1000;
  if (statedMs - copiedMs > Math.max(2000, statedMs / 10)) {
    throw new Error('The file is cut short');
  }
}

async function cleanVideo(input: Input, target: string): Promise<Decoded> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('No picture in the file');
  const width = Math.round(await track.getDisplayWidth());
  const height = Math.round(await track.getDisplayHeight());
  if (Math.max(width, height) > MAX_VIDEO_SIDE) throw new TooManyPixels();
  const codec = await track.getCodec();
  const fromMatroska = [WEBM, MATROSKA].includes(
    (await input.getFormat()) as never,
  );
  const webm = fromMatroska && codec !== 'avc' && codec !== 'hevc';
  const format = webm ? new WebMOutputFormat() : mp4();
  const extension = webm ? 'webm' : 'mp4';
  const durationMs = await repack(input, format, target);
  if (fromMatroska) await requireStatedLength(track, durationMs);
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
