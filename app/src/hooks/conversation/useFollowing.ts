import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { Row } from '../../redux/features/conversation/rows';

export type ListRef = RefObject<FlashListRef<Row> | null>;

/** Scrolling down to within this of the end counts as reaching it. */
const NEAR_END = 48;

/** How much of the list lies below what is on screen. */
export const distanceToEnd = (list: FlashListRef<Row>): number =>
  list.getFirstItemOffset() +
  list.getChildContainerDimensions().height -
  list.getAbsoluteLastScrollOffset() -
  list.getWindowSize().height;

interface Following {
  following: RefObject<boolean>;
  trackScroll(event: NativeScrollEvent): void;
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
  }: NativeScrollEvent): void {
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
    const divider =
      now.unseenIndex < 0 ? undefined : view.getLayout(now.unseenIndex);
    const below = divider
      ? view.getChildContainerDimensions().height - divider.y
      : 0;
    if (divider && below > view.getWindowSize().height) {
      following.current = false;
      void view.scrollToIndex({ index: now.unseenIndex });
    } else {
      view.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return { following, trackScroll, keepUp };
}
