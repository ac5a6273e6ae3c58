import { countPackets } from '@kith/protocol/recordings';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Input,
  MkvOutputFormat,
  Output,
} from 'mediabunny';
import { expect, test } from 'vitest';
import { movie } from '../testing/fixtures';

async function packetsIn(bytes: Uint8Array | ArrayBuffer) {
  const source = new BufferSource(bytes);
  const [track] = await new Input({ source, formats: ALL_FORMATS }).getTracks();
  return countPackets(track);
}

/** Uncompressed sound, a second of it at each of these times. */
async function soundAt(seconds: number[]) {
  const target = new BufferTarget();
  const output = new Output({ format: new MkvOutputFormat(), target });
  const sound = new EncodedAudioPacketSource('pcm-s16');
  output.addAudioTrack(sound);
  await output.start();
  for (const at of seconds) {
    await sound.add(new EncodedPacket(new Uint8Array(16_000), 'key', at, 1), {
      decoderConfig: {
        codec: 'pcm-s16',
        sampleRate: 8000,
        numberOfChannels: 1,
      },
    });
  }
  await output.finalize();
  return target.buffer!;
}

test('frames that share their bytes are refused', async () => {
  const film = await movie(50_000, { frames: 50 });
  expect(await packetsIn(film)).toBe(50);

  // Each frame becomes three times as long, and each run of them starts where the first does.
  film.writeUInt32BE(
    3000,
    film.lastIndexOf('stsz', film.lastIndexOf('smhd')) + 8,
  );
  const runs = film.lastIndexOf('stco', film.lastIndexOf('smhd')) + 12;
  const end = runs + 4 * film.readUInt32BE(runs - 4);
  film.fill(film.subarray(runs, runs + 4), runs + 4, end);
  await expect(packetsIn(film)).rejects.toThrow('larger than its file');
});

test('uncompressed sound with a long gap is refused', async () => {
  expect(await packetsIn(await soundAt([0, 1, 2]))).toBe(3);
  await expect(packetsIn(await soundAt([0, 1, 3600]))).rejects.toThrow(
    'larger than its file',
  );
});
