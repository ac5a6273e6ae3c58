import { createSound } from 'react-native-nitro-sound';
import { cachedDownload } from './cachedDownload';
import { keepAwake } from './keepAwake';

interface Options {
  /** A path on our server, or a local URI. */
  uri: string;
  mime: string;
  fromMs: number;
  speed: number;
  onProgress(positionMs: number): void;
  /** Called once, however it ends. */
  onEnd(how: 'finished' | 'stopped' | 'failed'): void;
}

/** To pause, stop it, and later play from the last position. */
export interface Playback {
  seek(positionMs: number): void;
  setSpeed(speed: number): void;
  stop(): void;
}

// On iOS the library drops a request's headers, so a note is downloaded first.
async function localUri({ uri, mime }: Options) {
  if (!uri.startsWith('/')) return uri;
  const name = mime === 'audio/mpeg' ? 'voice.mp3' : 'voice.m4a';
  return cachedDownload({ path: uri, name });
}

export function playVoice(options: Options): Playback {
  const sound = createSound();
  const letSleep = keepAwake();
  let ended = false;
  let inPlace = false;
  let steps: Promise<unknown> = Promise.resolve();

  function end(how: Parameters<Options['onEnd']>[0]) {
    if (ended) return;
    ended = true;
    letSleep();
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    steps.then(() => sound.stopPlayer()).catch(() => {});
    options.onEnd(how);
  }

  // The native calls run on threads of their own, so they are put in line.
  function next(step: () => Promise<unknown>) {
    steps = steps.then(() => ended || step()).catch(() => end('failed'));
  }

  const playback: Playback = {
    seek: positionMs => next(() => sound.seekToPlayer(positionMs)),
    setSpeed: speed => next(() => sound.setPlaybackSpeed(speed)),
    stop: () => end('stopped'),
  };

  sound.setSubscriptionDuration(0.1);
  // On iOS the first tick that finds no listener is the last.
  sound.addPlayBackListener(({ currentPosition }) => {
    if (inPlace && !ended) options.onProgress(currentPosition);
  });
  // It ends early when a call or another app takes the sound.
  sound.addPlaybackEndListener(({ currentPosition, duration }) =>
    end(currentPosition < duration ? 'stopped' : 'finished'),
  );
  next(async () => {
    const uri = await localUri(options);
    if (!ended) await sound.startPlayer(uri);
  });
  if (options.fromMs > 0) playback.seek(options.fromMs);
  if (options.speed !== 1) playback.setSpeed(options.speed);
  next(async () => (inPlace = true));
  return playback;
}
