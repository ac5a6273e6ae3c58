import { mainTracks } from '@kith/protocol/recordings';
import {
  canEncodeAudio,
  type InputAudioTrack,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';
import { writeBlob } from '../browser/writeBlob';
import type * as Phone from './videoCodec';
import { convert, targetOf, withVideoInput } from './videoJob';

const FRAMES_A_SECOND = 30;
const SAMPLED_FRAMES = 100;

export const writeVideo: typeof Phone.writeVideo = (label, job) =>
  writeBlob(label, write => job(targetOf(write)));

/** AAC plays everywhere, but not every browser encodes it. */
async function soundOf(track: InputAudioTrack) {
  const toAac = (await track.canDecode()) && (await canEncodeAudio('aac'));
  return toAac ? ({ codec: 'aac' } as const) : {};
}

export const compressVideo: typeof Phone.compressVideo = (
  picked,
  { width, height, bitrate },
  watching,
) =>
  withVideoInput(picked, input =>
    writeVideo({ name: picked.name, mime: 'video/mp4' }, async target => {
      const conversion = await mainTracks({
        input,
        output: new Output({
          format: new Mp4OutputFormat({ fastStart: false }),
          target,
        }),
        copy: { shiftTolerance: Infinity },
        audio: soundOf,
        async video(track) {
          const stats = await track.computePacketStats(SAMPLED_FRAMES);
          const fast = stats.averagePacketRate > 1.2 * FRAMES_A_SECOND;
          return {
            codec: 'avc',
            width,
            height,
            fit: 'fill',
            quality: new Quality({ bitrate }),
            frameRate: fast ? FRAMES_A_SECOND : undefined,
            forceTranscode: true,
          };
        },
      });
      await convert(conversion, watching);
    }),
  );
