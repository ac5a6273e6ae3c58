import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  AudioBufferSource,
  BufferTarget,
  Mp3OutputFormat,
  Output,
} from 'mediabunny';

registerMp3Encoder();

export async function encodeMp3(sound: AudioBuffer): Promise<Blob> {
  const target = new BufferTarget();
  const output = new Output({ format: new Mp3OutputFormat(), target });
  const source = new AudioBufferSource({
    codec: 'mp3',
    bitrate: 64_000,
    transform: { numberOfChannels: 1 },
  });
  output.addAudioTrack(source);
  await output.start();
  await source.add(sound);
  await output.finalize();
  return new Blob([target.buffer!], { type: 'audio/mpeg' });
}
