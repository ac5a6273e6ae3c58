import { useEffect, useRef, useState } from 'react';
import { sendPicks } from '../../redux/features/media/mediaThunks';
import type { Outgoing } from '../../redux/features/outbox/outboxThunks';
import type { PickedFile } from '../../services/device/pickedFile';
import {
  type Recording,
  recordVoice,
} from '../../services/device/voiceRecorder';
import { releasePicks } from '../../services/media/keepPicks';
import { voiceNotes } from '../../services/media/voiceNotes';
import { toastError } from '../prompts';
import { useAppDispatch } from '../redux';
import { useAttempt } from '../useAttempt';

const LEVELS_KEPT = 40;

type Stage =
  | { name: 'idle' }
  | { name: 'recording'; elapsedMs: number; levels: number[] }
  | { name: 'recorded'; note: PickedFile };

interface VoiceRecording {
  stage: Stage;
  busy: boolean;
  start(): void;
  stop(): void;
  discard(): void;
  send(message: Outgoing, onSent: () => void): void;
}

const IDLE: Stage = { name: 'idle' };

/** A note that could not be queued stays, to be sent again. */
export function useVoiceRecording(): VoiceRecording {
  const dispatch = useAppDispatch();
  const { run, busy } = useAttempt();
  const [stage, setStage] = useState(IDLE);
  const recording = useRef<Recording>(null);
  const mounted = useRef(false);
  const step = (job: () => Promise<unknown>) =>
    void run(() => job().catch(toastError));

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      void recording.current?.cancel();
    };
  }, []);

  const heard = (elapsedMs: number, level: number) =>
    setStage(now =>
      now.name === 'recording'
        ? {
            ...now,
            elapsedMs,
            levels: [...now.levels, level].slice(-LEVELS_KEPT),
          }
        : now,
    );

  async function finish(): Promise<PickedFile> {
    if (stage.name === 'recorded') return stage.note;
    const finishing = recording.current!.finish();
    recording.current = null;
    try {
      const note = await finishing;
      setStage({ name: 'recorded', note });
      return note;
    } catch (error) {
      setStage(IDLE);
      throw error;
    }
  }

  return {
    stage,
    busy,
    start: () =>
      step(async () => {
        voiceNotes.pause();
        const started = await recordVoice(heard);
        // The chat may have closed while the system asked for the microphone.
        if (!mounted.current) return started.cancel();
        recording.current = started;
        setStage({ name: 'recording', elapsedMs: 0, levels: [] });
      }),
    stop: () => step(finish),
    discard: () =>
      step(async () => {
        if (stage.name === 'recorded') releasePicks([stage.note]);
        const unwanted = recording.current;
        recording.current = null;
        setStage(IDLE);
        await unwanted?.cancel();
      }),
    send: (message, onSent) =>
      step(async () => {
        const note = await finish();
        await dispatch(sendPicks(message, [{ ...note, kind: 'voice' }]));
        releasePicks([note]);
        setStage(IDLE);
        onSent();
      }),
  };
}
