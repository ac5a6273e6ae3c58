import { addressOf } from '../media/mediaFile';
import { serverAccess } from './serverAccess';
import type * as Phone from './voicePlayer';

export const playVoice: typeof Phone.playVoice = options => {
  const audio = new Audio(serverAccess.source(addressOf(options.media)).uri);
  let ended = false;

  const end: typeof options.onEnd = how => {
    if (ended) return;
    ended = true;
    audio.pause();
    // Else it goes on downloading.
    audio.removeAttribute('src');
    audio.load();
    options.onEnd(how);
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
  playback.seek(options.fromMs);
  playback.setSpeed(options.speed);
  audio.play().catch(() => end('failed'));
  return playback;
};
