import { holdBlob } from './browser/heldBlobs';
import { closeStream, openStream } from './browser/mediaStream';
import type * as Phone from './voiceRecorder';

const SAMPLE_RATE = 44_100;

function watchLevel(stream: MediaStream, onLevel: (level: number) => void) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(1, Math.sqrt(Math.max(0, ...samples))));
  }, 100);
  return () => {
    clearInterval(timer);
    if (context.state !== 'closed') void context.close();
  };
}

// A module whose one function returns a vector.
// prettier-ignore
const SIMD_PROBE = Uint8Array.of(
  0, 97, 115, 109, 1, 0, 0, 0, 1, 5, 1, 96, 0, 1, 123, 3,
  2, 1, 0, 10, 10, 1, 8, 0, 65, 0, 253, 15, 253, 98, 11,
);

/** The MP3 encoder needs SIMD, which came with Safari 16.4. Safari's own AAC goes instead. */
const goesAsItIs = ({ type }: Blob) =>
  type.startsWith('audio/mp4') && !WebAssembly.validate(SIMD_PROBE);

export const recordVoice: typeof Phone.recordVoice = async (
  onProgress,
  onInterrupted,
) => {
  // Browsers record in formats that others cannot play, so it is re-encoded.
  // The encoder loads first, so that no recording is made only to be lost.
  const { encodeMp3 } = await import('./browser/encodeMp3');
  const stream = await openStream({ audio: { channelCount: 1 } });
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  // A call, a locked screen or a headset that is pulled out takes the microphone.
  for (const track of stream.getTracks()) {
    track.onmute = track.onended = onInterrupted;
  }
  recorder.start();
  const startedAt = performance.now();
  const stopWatching = watchLevel(stream, level =>
    onProgress(Math.round(performance.now() - startedAt), level),
  );

  const stop = async () => {
    stopWatching();
    recorder.stop();
    closeStream(stream);
  };
  return {
    async finish() {
      await stop();
      const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
      const original = await recorded;
      const sound = await decoder.decodeAudioData(await original.arrayBuffer());
      const note = goesAsItIs(original)
        ? holdBlob(new Blob([original], { type: 'audio/mp4' }), 'voice.m4a')
        : holdBlob(await encodeMp3(sound), 'voice.mp3');
      return {
        ...note,
        durationMs: Math.round(sound.duration * 1000),
      };
    },
    cancel: stop,
  };
};
