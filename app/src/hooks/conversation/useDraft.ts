import { useCallback, useEffect, useRef, useState } from 'react';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import {
  draftChanged,
  selectDraft,
} from '../../redux/features/drafts/draftsSlice';
import type { Writing } from '../../utils/conversation/mentions';
import { useAppSelector, useAppStore } from '../redux';

export interface FullDraft extends Writing {
  quotedMessageId: string | null;
}

export const NO_DRAFT: FullDraft = {
  text: '',
  mentions: [],
  quotedMessageId: null,
};

const SAVE_EVERY_MS = 300;

interface DraftState {
  draft: FullDraft;
  /** As of the last change, which may not have been drawn yet. */
  latest(): FullDraft;
  change(part: Partial<FullDraft>): void;
  save(): void;
}

/** Keystrokes stay in the composer, and reach the store a few times a second. */
export function useDraft(chatId: string): DraftState {
  const store = useAppStore();
  const [draft, setDraft] = useState<FullDraft>(() => ({
    ...NO_DRAFT,
    ...selectDraft(store.getState(), chatId),
  }));
  const current = useRef(draft);
  const saved = useRef(draft);
  const savedAt = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const save = useCallback(() => {
    clearTimeout(timer.current);
    // An untouched composer must not overwrite what another tab saved.
    if (saved.current === current.current) return;
    saved.current = current.current;
    savedAt.current = Date.now();
    store.dispatch(draftChanged({ chatId, draft: current.current }));
  }, [store, chatId]);
  // A phone may stop timers as soon as the app is in the background.
  const foreground = useAppSelector(selectIsForeground);
  useEffect(() => save, [save, foreground]);

  function change(part: Partial<FullDraft>): void {
    current.current = { ...current.current, ...part };
    setDraft(current.current);
    // Just after a key, or in a pause: never as the next one comes.
    const due = Date.now() - savedAt.current >= SAVE_EVERY_MS;
    clearTimeout(timer.current);
    timer.current = setTimeout(save, due ? 0 : SAVE_EVERY_MS);
  }

  return { draft, latest: () => current.current, change, save };
}
