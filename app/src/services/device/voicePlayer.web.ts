import { serverAccess } from './serverAccess';
import type * as Phone from './voicePlayer';

let current: Phone.Playback | undefined;

export const playVoice: typeof Phone.playVoice = options => {
  current?.stop();
  const audio = new Audio(serverAccess.source(options.uri).uri);
  let ended = false;

  const end: typeof options.onEnd = how => {
    if (ended) return;
    ended = true;
    audio.pause();
    options.onEnd(how);
  };
  audio.ontimeupdate = () => {
    if (!ended) options.onProgress(audio.currentTime * 1000);
  };
  // The system's media keys pause it too.
  audio.onpause = () => end(audio.ended ? 'finished' : 'stopped');
  audio.onerror = () => end('failed');

  current = {
    seek: positionMs => void (audio.currentTime = positionMs / 1000),
    setSpeed: speed => void (audio.playbackRate = speed),
    stop: () => end('stopped'),
  };
  current.seek(options.fromMs);
  current.setSpeed(options.speed);
  audio.play().catch(() => end('failed'));
  return current;
};
