import { type Observable, observable } from '../../utils/observable';
import { keepAwake } from '../device/keepAwake';
import type { PickedFile } from '../device/pickedFile';
import { recordVoice } from '../device/voiceRecorder';
import { voiceNotes } from './voiceNotes';

/** Anything shorter is a slip of the finger. */
const SHORTEST_MS = 1000;
const LEVELS_KEPT = 100;

export interface Meter {
  elapsedMs: number;
  /** The latest, each from 0 to 1. */
  levels: number[];
}

export interface Microphone {
  meter: Observable<Meter>;
  /** Null if it was too short to be a note. */
  finish(): Promise<PickedFile | null>;
  cancel(): Promise<void>;
}

/** Records with the screen lit, and lets no voice note play into the recording. */
export async function openMicrophone(listeners: {
  onLongEnough(): void;
  onPlayRefused(): void;
  onInterrupted(): void;
}): Promise<Microphone> {
  const meter = observable<Meter>({ elapsedMs: 0, levels: [] });
  const longEnough = (): boolean => meter.get().elapsedMs >= SHORTEST_MS;
  const allowPlaying = voiceNotes.silence(listeners.onPlayRefused);
  const letSleep = keepAwake();
  function release(): void {
    allowPlaying();
    letSleep();
  }
  const recording = await recordVoice((elapsedMs, level) => {
    const wasLongEnough = longEnough();
    meter.set(({ levels }) => ({
      elapsedMs,
      levels: [...levels, level].slice(-LEVELS_KEPT),
    }));
    if (!wasLongEnough && longEnough()) listeners.onLongEnough();
  }, listeners.onInterrupted).catch((error: unknown) => {
    release();
    throw error;
  });
  const cancel = (): Promise<void> => recording.cancel().finally(release);
  return {
    meter,
    cancel,
    finish: () =>
      longEnough()
        ? recording.finish().finally(release)
        : cancel().then(() => null),
  };
}
