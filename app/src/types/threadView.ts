import type { NativeScrollEvent } from 'react-native';

/** What the list of a conversation can tell and do, on a phone and in a browser. */
export interface ThreadView {
  /** The rows on screen. With none, `endIndex` is -1. */
  visibleIndices(): { startIndex: number; endIndex: number };
  /** Of all the rows together. */
  height(): number;
  /** How much of the list lies below what is on screen. */
  distanceToEnd(): number;
  /** Whether the rows from this one on are more than the screen holds. */
  overflowsFrom(index: number): boolean;
  /** From anywhere. */
  jumpToEnd(): void;
  /** From the end as it was, after the rows or the screen have changed. */
  keepToEnd(): void;
  /** `viewPosition` is 0 for the top of the screen, and 0.5 for its middle. */
  scrollToIndex(index: number, viewPosition: number): void;
}

/** The row at which a list begins, and how far down the screen it stands. */
export interface Opening {
  index: number;
  top: number;
}

export type ThreadScroll = Pick<
  NativeScrollEvent,
  'contentOffset' | 'contentSize' | 'layoutMeasurement'
>;
