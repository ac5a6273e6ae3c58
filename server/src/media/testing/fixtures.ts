import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MkvOutputFormat,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  TextSubtitleSource,
} from 'mediabunny';
import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';

export const PLACE = '+48.8584+002.2945/';

/** Upright it is 60 by 40: red at the top left, green at the top right, blue below. */
export async function photo(orientation = 1) {
  const patch = (background: string, left: number) => ({
    input: {
      create: { width: 30, height: 20, channels: 3 as const, background },
    },
    left,
    top: 0,
  });
  const upright = await sharp({
    create: { width: 60, height: 40, channels: 3, background: '#00f' },
  })
    .composite([patch('#f00', 0), patch('#0f0', 30)])
    .png()
    .toBuffer();
  // What a camera held that way stores: mirrored first, then turned.
  const mirrored = [2, 4, 5, 7].includes(orientation);
  const degrees = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  return sharp(await sharp(upright).flop(mirrored).toBuffer())
    .rotate(degrees)
    .withExif({
      IFD0: { Make: 'Tattletale' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .withMetadata({ orientation })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** The strongest colour in each quarter, row by row: 'rgbb' for an upright `photo`. */
export async function quarters(image: Buffer) {
  const pixels = await sharp(image)
    .resize(2, 2, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return [0, 3, 6, 9]
    .map(at => [...pixels.subarray(at, at + 3)])
    .map(rgb => 'rgb'[rgb.indexOf(Math.max(...rgb))])
    .join('');
}

export async function animation(colours: string[]) {
  const frames = await Promise.all(
    colours.map(background =>
      sharp({ create: { width: 16, height: 12, channels: 3, background } })
        .png()
        .toBuffer(),
    ),
  );
  return sharp(frames, { join: { animated: true } })
    .gif({ keepDuplicateFrames: true })
    .toBuffer();
}

/** A small PNG whose header claims this size. */
export async function pngClaiming(width: number, height: number) {
  const png = await sharp(await photo())
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** The colours of `photo` as a HEIC, which sharp cannot write. Made by `heif-enc -q 30`. */
export const heic = () =>
  Buffer.from(
    'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAAUgAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAEAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAABabWRhdAAAAE4oAa8ZgOTUvG36r//1MTf+Gl0vn6IWB03uOdLx7peP6Hj+lC+Yaub540CtdR9H+g9HvjlyWBlpBfFeDOjhRFv1dB7UiTIOeJqeKTWY54A=',
    'base64',
  );

const AVC_CONFIG = Buffer.from(
  '0142c00dffe100186742c00dd90141fb011000000300100000030320f142a48001000568cb83cb20',
  'hex',
);

/**
 * A video as a phone stores it: a MOV of 320 by 240 that is shown turned,
 * with its place, and its index last. The frames are noise, as nothing decodes them.
 */
export async function movie(
  bytes = 50_000,
  { frames = 50, indexFirst = false, placeIn = 'tag', matroska = false } = {},
) {
  // The library writes a text track only into an MP4.
  const Format = placeIn === 'track' ? Mp4OutputFormat : MovOutputFormat;
  const output = new Output({
    format: matroska
      ? new MkvOutputFormat()
      : new Format({ fastStart: indexFirst && 'in-memory' }),
    target: new BufferTarget(),
  });
  const video = new EncodedVideoPacketSource('avc');
  const audio = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(video, { rotation: 90 });
  output.addAudioTrack(audio);
  const log = new TextSubtitleSource('webvtt');
  if (placeIn === 'track') output.addSubtitleTrack(log);
  else output.setMetadataTags({ raw: { '©xyz': PLACE } });
  await output.start();
  if (placeIn === 'track') {
    await log.add(`WEBVTT\n\n00:00.000 --> 00:01.000\n${PLACE}\n`);
    log.close();
  }
  const picture = { codec: 'avc1.42c00a', description: AVC_CONFIG };
  const sound = { codec: 'mp4a.40.2', description: Buffer.from([0x12, 0x08]) };
  for (let frame = 0; frame < frames; frame++) {
    const data = randomBytes(Math.floor(bytes / frames));
    data.writeUInt32BE(data.length - 4);
    data[4] = 0x65;
    await video.add(new EncodedPacket(data, 'key', frame / 25, 1 / 25), {
      decoderConfig: { ...picture, codedWidth: 320, codedHeight: 240 },
    });
    await audio.add(
      new EncodedPacket(randomBytes(8), 'key', frame / 25, 1 / 25),
      {
        decoderConfig: { ...sound, sampleRate: 44_100, numberOfChannels: 1 },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

/** Silence as MP3: frames of 24 ms. */
export function silence(frames: number) {
  const frame = Buffer.alloc(192);
  frame.writeUInt32BE(0xfffb54c0);
  return Buffer.concat(Array(frames).fill(frame));
}

/** Silence under a picture in HEVC, which Chromium without a GPU cannot decode. */
export async function hevcMovie() {
  const output = new Output({
    format: new MovOutputFormat(),
    target: new BufferTarget(),
  });
  const video = new EncodedVideoPacketSource('hevc');
  const audio = new EncodedAudioPacketSource('mp3');
  output.addVideoTrack(video);
  output.addAudioTrack(audio);
  await output.start();
  const still = heic();
  const box = (name: string) => {
    const start = still.indexOf(name) - 4;
    return still.subarray(start + 8, start + still.readUInt32BE(start));
  };
  const picture = { codec: 'hvc1.3.E.L30', description: box('hvcC') };
  await video.add(new EncodedPacket(box('mdat'), 'key', 0, 1.2), {
    decoderConfig: { ...picture, codedWidth: 64, codedHeight: 64 },
  });
  for (let frame = 0; frame < 50; frame++) {
    await audio.add(
      new EncodedPacket(silence(1), 'key', frame * 0.024, 0.024),
      {
        decoderConfig: {
          codec: 'mp3',
          sampleRate: 48_000,
          numberOfChannels: 1,
        },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
