import { useCallback, useEffect, useRef, useState } from 'react';
import { selectWindow } from '../../redux/features/messages/messageSelectors';
import {
  loadAround,
  loadLatest,
} from '../../redux/features/messages/messageThunks';
import { covers } from '../../redux/features/messages/messageWindow';
import { toastError } from '../prompts';
import { useAppStore } from '../redux';

/** A message's seq, the unread divider, or the end. */
export type Target = number | 'unread' | 'latest';

/** Each jump is a new object, also to the same target. */
export interface Place {
  target: Target;
  /** Rises when other messages replace those that the list holds. */
  window: number;
}

interface ThreadPlace {
  /** Null until the messages around the first target are there. */
  place: Place | null;
  /** The messages are being replaced, so what the list shows means nothing. */
  moving: boolean;
  goTo(target: Target): void;
}

/** Loads what a jump needs, and nothing that lies between. */
export function useThreadPlace(
  chatId: string,
  askedSeq: number | undefined,
  unreadAfter: number | null,
): ThreadPlace {
  const store = useAppStore();
  const [firstUnread] = useState(unreadAfter === null ? null : unreadAfter + 1);
  const opening = askedSeq ?? (firstUnread === null ? 'latest' : 'unread');

  /** What must be loaded before the target can be shown. */
  const loadFor = useCallback(
    (target: Target) => {
      const held = selectWindow(store.getState(), chatId);
      const seq = target === 'unread' ? firstUnread : target;
      if (typeof seq !== 'number') {
        return held?.to == null ? null : loadLatest(chatId);
      }
      return held && covers(held, seq) ? null : loadAround(chatId, seq);
    },
    [store, chatId, firstUnread],
  );

  const [place, setPlace] = useState<Place | null>(() =>
    loadFor(opening) ? null : { target: opening, window: 0 },
  );
  const [moving, setMoving] = useState(false);

  const goTo = useCallback(
    async (target: Target) => {
      const load = loadFor(target);
      if (!load) return setPlace(now => ({ target, window: now?.window ?? 0 }));
      setMoving(true);
      try {
        await store.dispatch(load);
        setPlace(now => ({ target, window: (now?.window ?? 0) + 1 }));
      } catch (error) {
        if (target !== 'unread') toastError(error);
        setPlace(now => now ?? { target: 'latest', window: 0 });
      }
      setMoving(false);
    },
    [store, loadFor],
  );

  const opened = useRef<Target | undefined>(place?.target);
  useEffect(() => {
    if (opened.current !== opening) void goTo(opening);
    opened.current = opening;
  }, [opening, goTo]);

  return { place, moving, goTo };
}
