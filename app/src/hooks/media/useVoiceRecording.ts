import { useEffect, useRef, useState } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import {
  discardVoiceNote,
  keepVoiceNote,
  selectVoiceNote,
  sendVoiceNote,
} from '../../redux/features/drafts/voiceNoteThunks';
import type { PickedFile } from '../../services/device/pickedFile';
import { releasePicks } from '../../services/media/keepPicks';
import {
  type Meter,
  type Microphone,
  openMicrophone,
} from '../../services/media/microphone';
import type { LocalAttachment } from '../../services/uploadTypes';
import type { Observable } from '../../utils/observable';
import { toast, toastError } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';
import { useAttempt } from '../useAttempt';
import { useSteady } from '../useSteady';

export interface VoiceRecording {
  /** Set while the microphone is on. */
  meter: Observable<Meter> | null;
  /** It waits in the chat's draft, or only here if the device had no room. */
  note: LocalAttachment | PickedFile | null;
  canSend: boolean;
  start(): void;
  stop(): void;
  discard(): void;
  send(): Promise<unknown>;
}

export function useVoiceRecording(chatId: string): VoiceRecording {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { run, busy } = useAttempt();
  const kept = useAppSelector(state => selectVoiceNote(state, chatId));
  const [unkept, setUnkept] = useState<PickedFile | null>(null);
  const [meter, setMeter] = useState<Observable<Meter> | null>(null);
  const [longEnough, setLongEnough] = useState(false);
  const microphone = useRef<Microphone>(null);
  const mounted = useRef(false);
  const step = (job: () => Promise<unknown>) =>
    run(() => job().catch(toastError));

  async function keep(note: PickedFile): Promise<void> {
    await dispatch(keepVoiceNote(chatId, note)).catch((error: unknown) => {
      setUnkept(note);
      throw error;
    });
    setUnkept(null);
    releasePicks([note]);
  }

  async function finish(): Promise<void> {
    const open = microphone.current;
    if (!open) return;
    microphone.current = null;
    try {
      const note = await open.finish();
      if (note) await keep(note);
      else toast(t('media.tooShort'));
    } finally {
      setMeter(null);
    }
  }

  // No step under way may keep the microphone on.
  const stop = useSteady(() => void finish().catch(toastError));
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      stop();
    };
  }, [stop]);

  const start = useSteady(() =>
    step(async () => {
      setLongEnough(false);
      const opened = await openMicrophone({
        onLongEnough: () => setLongEnough(true),
        onPlayRefused: () => toast(t('media.stopToPlay')),
        onInterrupted: stop,
      });
      // The chat may have closed while the system asked for the microphone.
      if (!mounted.current) return opened.cancel();
      microphone.current = opened;
      setMeter(opened.meter);
    }),
  );

  const discard = useSteady(() =>
    step(async () => {
      const unwanted = microphone.current;
      microphone.current = null;
      if (unkept) releasePicks([unkept]);
      setMeter(null);
      setUnkept(null);
      await Promise.all([
        unwanted?.cancel(),
        dispatch(discardVoiceNote(chatId)),
      ]);
    }),
  );

  return {
    meter,
    note: unkept ?? kept,
    canSend: !busy && (meter === null || longEnough),
    start,
    stop,
    discard,
    send: () =>
      step(async () => {
        await (unkept ? keep(unkept) : finish());
        await dispatch(sendVoiceNote(chatId));
      }),
  };
}
