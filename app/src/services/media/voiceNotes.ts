import { observable } from '../../utils/observable';
import { type Playback, playVoice } from '../device/voicePlayer';
import { addressOf, type Media } from './mediaFile';

export interface NoteState {
  playing: boolean;
  positionMs: number;
  speed: number;
  /** Known once it has played. */
  durationMs?: number;
}

const SPEEDS = [1, 1.5, 2];
const UNTOUCHED: NoteState = { playing: false, positionMs: 0, speed: 1 };

const states = new Map<string, NoteState>();
const changeCount = observable(0);
let current: { uri: string; playback: Playback } | undefined;
let refusePlaying: (() => void) | undefined;

const stateOf = (uri: string): NoteState => states.get(uri) ?? UNTOUCHED;

const playbackOf = (uri: string): Playback | undefined =>
  current?.uri === uri ? current.playback : undefined;

function change(uri: string, next: Partial<NoteState>): void {
  states.set(uri, { ...stateOf(uri), ...next });
  changeCount.set(count => count + 1);
}

function pause(): void {
  current?.playback.stop();
}

/**
 * Plays one note at a time, and knows where each stands by its address. It is
 * kept apart from the bubbles, which come and go as a chat scrolls.
 */
export const voiceNotes = {
  stateOf,
  pause,

  /** Until the result is called nothing plays, and `onAsked` hears of each try. */
  silence(onAsked: () => void): () => void {
    pause();
    refusePlaying = onAsked;
    return () => (refusePlaying = undefined);
  },

  subscribe: changeCount.subscribe,

  toggle(media: Media, onFailed: (error?: unknown) => void): void {
    if (refusePlaying) return refusePlaying();
    const uri = addressOf(media);
    const { playing, positionMs: fromMs, speed } = stateOf(uri);
    pause();
    if (playing) return;
    change(uri, { playing: true });
    const playback = playVoice({
      media,
      speed,
      fromMs,
      onProgress: (positionMs, durationMs) =>
        change(uri, { positionMs, durationMs }),
      onEnd(how, error) {
        current = undefined;
        change(uri, {
          playing: false,
          ...(how === 'finished' && { positionMs: 0 }),
        });
        if (how === 'failed') onFailed(error);
      },
    });
    current = { uri, playback };
  },

  seek(uri: string, positionMs: number): void {
    change(uri, { positionMs });
    playbackOf(uri)?.seek(positionMs);
  },

  nextSpeed(uri: string): void {
    const speed = SPEEDS[SPEEDS.indexOf(stateOf(uri).speed) + 1] ?? 1;
    change(uri, { speed });
    playbackOf(uri)?.setSpeed(speed);
  },

  forget(uri: string): void {
    playbackOf(uri)?.stop();
    states.delete(uri);
  },
};
