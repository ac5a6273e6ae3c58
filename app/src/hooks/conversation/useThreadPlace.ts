import { useEffect, useRef, useState } from 'react';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import { selectWindow } from '../../redux/features/messages/messageSelectors';
import {
  loadAround,
  loadLatest,
} from '../../redux/features/messages/messageThunks';
import { covers } from '../../redux/features/messages/messageWindow';
import { selectIsPast } from '../../redux/features/messages/reading';
import { toastError } from '../prompts';
import { useAppSelector, useAppStore } from '../redux';
import { useSteady } from '../useSteady';
import type { UnreadMark } from './useUnreadMark';

/** A message's seq; the unread divider, if there is one; or the end, as the user asked. */
export type Target = number | 'unread' | 'latest';

/** Each jump is a new object, also to the same target. */
export interface Place {
  target: Target;
  /** Rises when other messages replace those that the list holds. */
  window: number;
}

/** Each asking is a new object, also for the same message. */
export interface AskedMessage {
  seq: number;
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
  asked: AskedMessage | undefined,
  unread: UnreadMark | null,
): ThreadPlace {
  const store = useAppStore();
  const opening = asked?.seq ?? 'unread';

  /** What must be loaded before the target can be shown. */
  function loadFor(target: Target) {
    const held = selectWindow(store.getState(), chatId);
    const seq = target === 'unread' ? unread && unread.after + 1 : target;
    if (typeof seq !== 'number') {
      return held?.to == null ? null : loadLatest(chatId);
    }
    return held && covers(held, seq) ? null : loadAround(chatId, seq);
  }

  const [place, setPlace] = useState<Place | null>(() =>
    loadFor(opening) ? null : { target: opening, window: 0 },
  );
  const [moving, setMoving] = useState(false);
  /** The divider as it stood when the last place was reached. */
  const placedFor = useRef(place && unread);

  const goTo = useSteady(async (target: Target) => {
    const load = loadFor(target);
    if (load) setMoving(true);
    try {
      if (load) await store.dispatch(load);
      placedFor.current = unread;
      setPlace(now => ({
        target,
        window: (now?.window ?? 0) + (load ? 1 : 0),
      }));
    } catch (error) {
      if (target !== 'unread') toastError(error);
      setPlace(now => now ?? { target: 'unread', window: 0 });
    }
    setMoving(false);
  });

  const opened = useRef(place && { asked });
  useEffect(() => {
    if (!opened.current || opened.current.asked !== asked) void goTo(opening);
    opened.current = { asked };
  }, [asked, opening, goTo]);

  // More came than a page holds, or the way to the first of them was cut.
  const overshot = useAppSelector(
    state =>
      unread !== null &&
      selectConnection(state) === 'online' &&
      (selectChat(state, chatId)?.lastReadSeq ?? 0) <= unread.after &&
      selectIsPast(state, chatId, unread.after + 1),
  );
  const free = place !== null && typeof place.target !== 'number';
  useEffect(() => {
    if (overshot && free && placedFor.current !== unread) void goTo('unread');
  }, [overshot, free, unread, goTo]);

  return { place, moving, goTo };
}
