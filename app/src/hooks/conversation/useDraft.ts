import { useCallback, useEffect, useRef, useState } from 'react';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import {
  draftChanged,
  selectDraft,
} from '../../redux/features/drafts/draftsSlice';
import type { Writing } from '../../utils/conversation/mentions';
import { useAppSelector, useAppStore } from '../redux';
import { useThrottled } from './useThrottled';

export interface FullDraft extends Writing {
  quotedMessageId: string | null;
}

export const NO_DRAFT: FullDraft = {
  text: '',
  mentions: [],
  quotedMessageId: null,
};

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

  const save = useCallback(() => {
    // An untouched composer must not overwrite what another tab saved.
    if (saved.current === current.current) return;
    saved.current = current.current;
    store.dispatch(draftChanged({ chatId, draft: current.current }));
  }, [store, chatId]);
  const saveSoon = useThrottled(save, 250);
  // A phone may stop timers as soon as the app is in the background.
  const foreground = useAppSelector(selectIsForeground);
  useEffect(() => save, [save, foreground]);

  function change(part: Partial<FullDraft>): void {
    current.current = { ...current.current, ...part };
    setDraft(current.current);
    saveSoon();
  }

  return { draft, latest: () => current.current, change, save };
}
