import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp3OutputFormat,
  Output,
} from 'mediabunny';

const RATE = 44_100;
const BEAT = RATE / 2;
/** Semitones above middle C, and beats. */
const NOTES = [
  [7, 0.75],
  [7, 0.25],
  [9, 1],
  [7, 1],
  [12, 1],
  [11, 2],
  [7, 0.75],
  [7, 0.25],
  [9, 1],
  [7, 1],
  [14, 1],
  [12, 3],
];

/** A voice note to play: the first bars of a birthday song. */
export async function birthdayTune(): Promise<Buffer> {
  const samples = NOTES.flatMap(([semitones, beats]) => {
    const step = (2 * Math.PI * 261.63 * 2 ** (semitones / 12)) / RATE;
    const length = Math.round(beats * BEAT);
    return Array.from(
      { length },
      (_, at) => 0.3 * Math.sin(at * step) * (1 - at / length),
    );
  });
  registerMp3Encoder();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp3OutputFormat(), target });
  const source = new AudioSampleSource({ codec: 'mp3', bitrate: 64_000 });
  output.addAudioTrack(source);
  await output.start();
  const sound = new AudioSample({
    data: Float32Array.from(samples),
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: RATE,
    timestamp: 0,
  });
  await source.add(sound);
  sound.close();
  await output.finalize();
  return Buffer.from(target.buffer!);
}
