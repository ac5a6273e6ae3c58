import { useCallback, useEffect, useRef, useState } from 'react';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import {
  draftChanged,
  NO_DRAFT,
  selectDraft,
  type Typed,
} from '../../redux/features/drafts/draftsSlice';
import { useAppSelector, useAppStore } from '../redux';

const SAVE_EVERY_MS = 300;

interface DraftState {
  draft: Typed;
  /** As of the last change, which may not have been drawn yet. */
  latest(): Typed;
  change(part: Partial<Typed>): void;
  save(): void;
}

function typedIn(stored: Partial<Typed> | undefined): Typed {
  const { text, mentions, quotedMessageId, edit } = { ...NO_DRAFT, ...stored };
  return { text, mentions, quotedMessageId, edit };
}

/**
 * The store holds a chat's one draft, and every composer follows it, in any tab.
 * Keystrokes alone run ahead, and reach the store a few times a second.
 */
export function useDraft(chatId: string): DraftState {
  const store = useAppStore();
  const stored = useCallback(
    () => selectDraft(store.getState(), chatId),
    [store, chatId],
  );
  const [draft, setDraft] = useState(() => typedIn(stored()));
  const current = useRef(draft);
  const seen = useRef(stored());
  const ahead = useRef(false);
  const savedAt = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(
    () =>
      store.subscribe(() => {
        if (ahead.current || seen.current === stored()) return;
        seen.current = stored();
        setDraft((current.current = typedIn(seen.current)));
      }),
    [store, stored],
  );

  const save = useCallback(() => {
    clearTimeout(timer.current);
    if (!ahead.current) return;
    savedAt.current = Date.now();
    store.dispatch(draftChanged({ chatId, draft: current.current }));
    seen.current = stored();
    ahead.current = false;
  }, [store, stored, chatId]);
  // A phone may stop timers as soon as the app is in the background.
  const foreground = useAppSelector(selectIsForeground);
  useEffect(() => save, [save, foreground]);

  function change(part: Partial<Typed>): void {
    ahead.current = true;
    setDraft((current.current = { ...current.current, ...part }));
    // Just after a key, or in a pause: never as the next one comes.
    const due = Date.now() - savedAt.current >= SAVE_EVERY_MS;
    clearTimeout(timer.current);
    timer.current = setTimeout(save, due ? 0 : SAVE_EVERY_MS);
  }

  return { draft, latest: () => current.current, change, save };
}
