import { type RefObject, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { indexOfSeq, type Row } from '../../redux/features/conversation/rows';
import type { Opening } from '../../types/threadView';
import type { ListRef } from './useFollowing';
import type { Place } from './useThreadPlace';

export const FLASH_MS = 2000;

/** How far down the window a message's top stands when it looks centred in the thread. */
const MIDDLE = 0.37;
const ABOVE_DIVIDER = 56;

interface Jumps {
  opening: Opening | undefined;
  flashingKey: string | undefined;
}

/** Scrolls the list to each new place, and flashes the message there. */
export function useJumps(
  list: ListRef,
  following: RefObject<boolean>,
  {
    rows,
    place,
    dividerIndex,
  }: { rows: Row[]; place: Place; dividerIndex: number },
): Jumps {
  const { height } = useWindowDimensions();
  const [first] = useState(place);
  const [faded, setFaded] = useState<Place | null>(null);
  const { target } = place;
  const toMessage = typeof target === 'number';
  const index = toMessage
    ? indexOfSeq(rows, target)
    : target === 'unread'
      ? dividerIndex
      : -1;

  const reached = useRef(place);
  useEffect(() => {
    if (reached.current === place) return;
    reached.current = place;
    following.current = index < 0;
    if (index < 0) list.current?.jumpToEnd();
    else list.current?.scrollToIndex(index, 0.5);
  }, [place, index, list, following]);
  useEffect(() => {
    if (typeof place.target !== 'number') return undefined;
    const timer = setTimeout(() => setFaded(place), FLASH_MS);
    return () => clearTimeout(timer);
  }, [place]);

  const top = toMessage ? height * MIDDLE : ABOVE_DIVIDER;
  return {
    opening: place === first && index >= 0 ? { index, top } : undefined,
    flashingKey: toMessage && faded !== place ? rows[index]?.key : undefined,
  };
}
