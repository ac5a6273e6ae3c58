import { mediaCache } from '../media/mediaCache';
import { addressOf, fileOf } from '../media/mediaFile';
import { serverAccess } from './serverAccess';
import type * as Phone from './voicePlayer';

export const playVoice: typeof Phone.playVoice = options => {
  const audio = new Audio();
  const download = new AbortController();
  let ended = false;

  const end: typeof options.onEnd = (how, error) => {
    if (ended) return;
    ended = true;
    download.abort();
    audio.pause();
    // Else it goes on downloading.
    audio.removeAttribute('src');
    audio.load();
    options.onEnd(how, error);
  };
  audio.ontimeupdate = () => {
    const { currentTime, duration } = audio;
    const durationMs = Number.isFinite(duration) ? duration * 1000 : undefined;
    if (!ended) options.onProgress(currentTime * 1000, durationMs);
  };
  // The system's media keys pause it too.
  audio.onpause = () => end(audio.ended ? 'finished' : 'stopped');
  audio.onerror = () => end('failed');

  const playback: Phone.Playback = {
    seek: positionMs => void (audio.currentTime = positionMs / 1000),
    setSpeed: speed => void (audio.playbackRate = speed),
    stop: () => end('stopped'),
  };
  function play(src: string) {
    if (ended) return;
    // A new source resets both.
    const { currentTime, playbackRate } = audio;
    Object.assign(audio, { src, currentTime, playbackRate });
    audio.play().catch(() => end('failed'));
  }
  // Safari lets it play later only if it was loaded at the tap.
  audio.load();
  playback.seek(options.fromMs);
  playback.setSpeed(options.speed);
  const file = fileOf(options.media);
  if (file?.secret) {
    mediaCache
      .fetch(file, { signal: download.signal })
      .then(play, error => end('failed', error));
  } else play(serverAccess.source(addressOf(options.media)).uri);
  return playback;
};
