import {
  Conversion,
  type ConversionOptions,
  type Input,
  type InputTrack,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  type Output,
  type OutputFormat,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { countPackets } from './packets';

export const VIDEO_FORMATS = [MP4, QTFF, WEBM, MATROSKA];

/** The index goes first, so that playing can start before the rest has loaded. */
export const mp4 = (): OutputFormat =>
  new Mp4OutputFormat({ fastStart: 'reserve' });

const roomInIndex = async (
  track: InputTrack,
): Promise<{ maximumPacketCount: number }> => ({
  maximumPacketCount: await countPackets(track),
});

/**
 * Takes the main picture and sound into a new container. Tags stay behind, and
 * so do other tracks, where some cameras log their position.
 */
export async function mainTracks(
  options: Pick<
    ConversionOptions,
    'input' | 'output' | 'copy' | 'video' | 'audio'
  >,
): Promise<Conversion> {
  const video = await options.input.getPrimaryVideoTrack();
  const audio = await options.input.getPrimaryAudioTrack();
  const conversion = await Conversion.init({
    ...options,
    tracks: 'primary',
    tags: {},
    showWarnings: false,
  });
  const kept = conversion.utilizedTracks;
  if ([video, audio].some(track => track && !kept.includes(track))) {
    throw new Error('A track cannot be copied');
  }
  return conversion;
}

/** The same, with their encoded streams untouched. */
export const copyTracks = (input: Input, output: Output): Promise<Conversion> =>
  mainTracks({
    input,
    output,
    copy: { mode: 'forced', shiftTolerance: Infinity },
    video: roomInIndex,
    audio: roomInIndex,
  });

/** Matroska is read up to any damage, without complaint. Its stated length may run a little past the last frame. */
async function requireStatedLength(
  track: InputTrack,
  readMs: number,
): Promise<void> {
  const end = (await track.getDurationFromMetadata()) ?? -Infinity;
  const statedMs = (end - (await track.getFirstTimestamp())) * 1000;
  if (statedMs - readMs > Math.max(2000, statedMs / 10)) {
    throw new Error('The file is cut short');
  }
}

export interface VideoFacts {
  track: InputVideoTrack;
  /** As it is shown. */
  width: number;
  height: number;
  /** The container for its copy. */
  format: OutputFormat;
  extension: 'mp4' | 'webm';
  /** Throws if what could be read falls short of what the file states. */
  requireLength(readMs: number): Promise<void>;
}

export async function describeVideo(input: Input): Promise<VideoFacts> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('No picture in the file');
  const codec = await track.getCodec();
  const fromMatroska = [WEBM, MATROSKA].includes(
    (await input.getFormat()) as never,
  );
  const webm = fromMatroska && codec !== 'avc' && codec !== 'hevc';
  return {
    track,
    width: Math.round(await track.getDisplayWidth()),
    height: Math.round(await track.getDisplayHeight()),
    format: webm ? new WebMOutputFormat() : mp4(),
    extension: webm ? 'webm' : 'mp4',
    async requireLength(readMs) {
      if (fromMatroska) await requireStatedLength(track, readMs);
    },
  };
}
