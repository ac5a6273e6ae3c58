import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Playback, playVoice } from '../../services/device/voicePlayer';
import { toast } from '../prompts';

const SPEEDS = [1, 1.5, 2];

interface VoicePlayback {
  playing: boolean;
  positionMs: number;
  speed: number;
  toggle(): void;
  seek(positionMs: number): void;
  nextSpeed(): void;
}

export function useVoicePlayback(
  uri: string | undefined,
  mime: string,
): VoicePlayback {
  const { t } = useTranslation();
  const [playing, setPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [speed, setSpeed] = useState(1);
  const playback = useRef<Playback>(null);
  useEffect(() => () => playback.current?.stop(), []);

  return {
    playing,
    positionMs,
    speed,
    toggle() {
      if (playback.current || !uri) return playback.current?.stop();
      setPlaying(true);
      playback.current = playVoice({
        uri,
        mime,
        speed,
        fromMs: positionMs,
        onProgress: setPositionMs,
        onEnd(how) {
          playback.current = null;
          setPlaying(false);
          if (how === 'finished') setPositionMs(0);
          if (how === 'failed') toast(t('media.notPlayed'), { failed: true });
        },
      });
    },
    seek(to) {
      setPositionMs(to);
      playback.current?.seek(to);
    },
    nextSpeed() {
      const next = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
      setSpeed(next);
      playback.current?.setSpeed(next);
    },
  };
}
