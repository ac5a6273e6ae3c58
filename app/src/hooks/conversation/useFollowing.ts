import { type RefObject, useRef } from 'react';
import type { ThreadScroll, ThreadView } from '../../types/threadView';

export type ListRef = RefObject<ThreadView | null>;

/** Scrolling down to within this of the end counts as reaching it. */
const NEAR_END = 48;

interface Following {
  following: RefObject<boolean>;
  trackScroll(scroll: ThreadScroll): void;
  keepUp(): void;
}

/**
 * Keeps the end in view as messages arrive and the keyboard opens, until the user
 * scrolls up. FlashList's own rule goes by distance, so a tall arrival or a burst
 * shakes it off, and it would run past messages that nobody has seen.
 */
export function useFollowing(
  list: ListRef,
  now: {
    atStart: boolean;
    hasNewer: boolean;
    /** The unread divider's row while nothing below it has been seen, else -1. */
    unseenIndex: number;
  },
): Following {
  const following = useRef(now.atStart);
  const last = useRef({ offset: 0, height: 0, width: 0, rewrapping: false });

  function trackScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: ThreadScroll): void {
    const [offset, height] = [contentOffset.y, contentSize.height];
    const distance = height - offset - layoutMeasurement.height;
    // When rows above go, the offset falls with no one scrolling.
    const shrink = Math.max(0, last.current.height - height);
    const rise = last.current.offset - offset - shrink;
    // At a new width the list shifts itself, until its rows have their new heights.
    const { width } = layoutMeasurement;
    const rewrapping =
      (last.current.width > 0 && width !== last.current.width) ||
      (last.current.rewrapping && height !== last.current.height);
    last.current = { offset, height, width, rewrapping };
    if (rewrapping) keepUp();
    else if (now.hasNewer || (rise > 1 && distance > 1)) {
      following.current = false;
    } else if (distance <= (rise < 0 ? NEAR_END : 1)) following.current = true;
  }

  function keepUp(): void {
    const view = list.current;
    if (!view || !following.current || now.hasNewer) return;
    if (now.unseenIndex >= 0 && view.overflowsFrom(now.unseenIndex)) {
      following.current = false;
      view.scrollToIndex(now.unseenIndex, 0);
    } else view.keepToEnd();
  }

  return { following, trackScroll, keepUp };
}
