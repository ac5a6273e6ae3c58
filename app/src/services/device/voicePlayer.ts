import { createSound } from 'react-native-nitro-sound';
import { mediaCache } from '../media/mediaCache';
import { addressOf, fileOf, type Media } from '../media/mediaFile';
import { inBackground } from '../scheduling';
import { keepAwake } from './keepAwake';

interface Options {
  media: Media;
  fromMs: number;
  speed: number;
  onProgress(positionMs: number, durationMs?: number): void;
  /** Called once, however it ends. */
  onEnd(how: 'finished' | 'stopped' | 'failed', error?: unknown): void;
}

/** To pause, stop it, and later play from the last position. */
export interface Playback {
  seek(positionMs: number): void;
  setSpeed(speed: number): void;
  stop(): void;
}

export function playVoice(options: Options): Playback {
  const sound = createSound();
  const letSleep = keepAwake();
  const download = new AbortController();
  let ended = false;
  let inPlace = false;
  let steps: Promise<unknown> = Promise.resolve();

  function end(how: Parameters<Options['onEnd']>[0], error?: unknown) {
    if (ended) return;
    ended = true;
    download.abort();
    letSleep();
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    inBackground(steps.then(() => sound.stopPlayer()));
    options.onEnd(how, error);
  }

  // The native calls run on threads of their own, so they are put in line.
  function next(step: () => Promise<unknown>) {
    steps = steps
      .then(() => ended || step())
      .catch(error => end('failed', error));
  }

  const playback: Playback = {
    seek: positionMs => next(() => sound.seekToPlayer(positionMs)),
    setSpeed: speed => next(() => sound.setPlaybackSpeed(speed)),
    stop: () => end('stopped'),
  };

  sound.setSubscriptionDuration(0.1);
  // On iOS the first tick that finds no listener is the last.
  sound.addPlayBackListener(({ currentPosition, duration }) => {
    if (inPlace && !ended) options.onProgress(currentPosition, duration);
  });
  // It ends early when a call or another app takes the sound.
  sound.addPlaybackEndListener(({ currentPosition, duration }) =>
    end(currentPosition < duration ? 'stopped' : 'finished'),
  );
  next(async () => {
    const file = fileOf(options.media);
    // On iOS the library drops a request's headers, so a sound is downloaded first.
    const uri = file
      ? await mediaCache.fetch(file, { signal: download.signal })
      : addressOf(options.media);
    if (!ended) await sound.startPlayer(uri);
  });
  if (options.fromMs > 0) playback.seek(options.fromMs);
  if (options.speed !== 1) playback.setSpeed(options.speed);
  next(async () => (inPlace = true));
  return playback;
}
