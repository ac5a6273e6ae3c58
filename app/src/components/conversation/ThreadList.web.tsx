// A browser lays rows out by itself, and scrolls them with no script. So here they
// stand in the page's own flow: those near the screen, and more as it moves.
import {
  type CSSProperties,
  memo,
  type ReactElement,
  startTransition,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useSteady } from '../../hooks/useSteady';
import type { Row } from '../../redux/features/conversation/rows';
import { EndScroller } from '../../services/device/browser/endScroller';
import { space, TOUCH } from '../../theme';
import type { Opening } from '../../types/threadView';
import {
  rangeOf,
  SCREENFUL,
  type Span,
  spanAround,
  spanOf,
} from '../../utils/conversation/span';
import { guessHeight } from './guessHeight';
import type * as Phone from './ThreadList';

/** So many more rows are drawn, between frames, once their end is so many screens away. */
const ABOVE = { rows: 8, screens: 1.5 };
/** These move the scroll, which ends a fling in Safari, so they come early and seldom. */
const BELOW = { rows: 30, screens: 3 };
/** Rows further away are let go, once the list has come to rest. */
const KEPT_SCREENS = 4;
const REST_MS = 400;
/** A longer fling does not wait for that, as each row adds to every change of the page. */
const MOST_SCREENS = 10;

/** Where to scroll, once the row is drawn and the screen is not covered. */
type Aim = 'end' | { key: string; top: number; viewPosition: number };

/** The header and the composer take this much of the window, at the least. */
const BARS = 100;

const screenfulAt = (rows: readonly Row[], opening: Opening): Span =>
  spanAround(rows, opening, window.innerHeight - BARS, row =>
    guessHeight(row, window.innerWidth),
  );

const Cell = memo(function Cell({
  item,
  renderRow,
}: {
  item: Row;
  renderRow(cell: { item: Row }): ReactElement;
}) {
  return <div style={CELL}>{renderRow({ item })}</div>;
});

export const ThreadList: typeof Phone.ThreadList = function ThreadList({
  ref,
  rows,
  renderRow,
  header,
  footer,
  opening,
  onResize,
  onScroll,
}) {
  const box = useRef<HTMLDivElement>(null);
  const cells = useRef<HTMLDivElement>(null);
  const scroller = useRef<EndScroller>(null!);
  const [span, setSpan] = useState(() =>
    screenfulAt(rows, opening ?? { index: rows.length, top: 0 }),
  );
  const { start, end } = useMemo(() => rangeOf(rows, span), [rows, span]);
  const aim = useRef<Aim | null>(
    opening
      ? { key: rows[opening.index]!.key, top: opening.top, viewPosition: 0 }
      : 'end',
  );
  /** What is not drawn below counts for something, so that no one takes this for the end. */
  const undrawn = (rows.length - end) * TOUCH;

  function place(): void {
    const view = scroller.current;
    const wanted = aim.current;
    if (wanted === 'end') return view.scrollTo(0);
    if (!wanted) return;
    const row = view.placeOf(
      rows.findIndex(({ key }) => key === wanted.key) - start,
    );
    if (!row) return;
    const spare = view.height - (row.top - row.bottom);
    const top = wanted.top + spare * wanted.viewPosition;
    view.scrollTo(row.top + top - view.height);
  }

  const grownFrom = useRef<Span>(null);
  /** Answers false while the screen is not full, and more rows are on their way at once. */
  function drawAhead(): boolean {
    const { above, below, height } = scroller.current;
    const grow = (up: number, down: number): void =>
      setSpan(spanOf(rows, { start: start - up, end: end + down }));
    const [older, newer] = [start > 0, end < rows.length];
    const bareAbove = older && above < 1;
    const bareBelow = newer && below < 1;
    if (bareAbove || bareBelow) {
      grow(bareAbove ? SCREENFUL : 0, bareBelow ? SCREENFUL : 0);
      return false;
    }
    const up = older && above < height * ABOVE.screens ? ABOVE.rows : 0;
    const down = newer && below < height * BELOW.screens ? BELOW.rows : 0;
    if (up + down > 0 && grownFrom.current !== span) {
      grownFrom.current = span;
      startTransition(() => grow(up, down));
    }
    return true;
  }

  /** Answers whether any row was far enough. */
  const letGo = useSteady(() => {
    const view = scroller.current;
    if (view.height === 0) return false;
    const [first, last] = view.rowsWithin(view.height * KEPT_SCREENS);
    const kept = { start: start + first, end: start + last + 1 };
    const fewer = kept.end - kept.start < end - start;
    if (fewer) setSpan(spanOf(rows, kept));
    return fewer;
  });
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  function letGoAtRest(): void {
    resting.current ??= setTimeout(() => {
      resting.current = undefined;
      letGo();
    }, REST_MS);
  }
  function cancelRest(): void {
    clearTimeout(resting.current);
    resting.current = undefined;
  }

  function report(): void {
    const { above, below, height } = scroller.current;
    const width = box.current!.clientWidth;
    onScroll({
      contentOffset: { x: 0, y: above },
      contentSize: { width, height: above + height + below + undrawn },
      layoutMeasurement: { width, height },
    });
    letGoAtRest();
  }

  function onScrolled(): void {
    const { above, below, height } = scroller.current;
    if (height === 0 || !scroller.current.follow()) return;
    cancelRest();
    const long = Math.max(above, below) > height * MOST_SCREENS;
    if (!(long && letGo())) drawAhead();
    report();
  }

  const settledAt = useRef('');
  const settle = useSteady(() => {
    settledAt.current = scroller.current.size;
    if (scroller.current.height === 0) return;
    scroller.current.hold();
    place();
    if (!drawAhead()) return;
    aim.current = null;
    onResize();
    report();
  });

  const goTo = useSteady((wanted: Aim, index: number) => {
    aim.current = wanted;
    if (index >= 0 && (index < start || index >= end)) {
      setSpan(screenfulAt(rows, { index, top: window.innerHeight / 2 }));
    } else if (scroller.current.height > 0) {
      place();
      if (drawAhead()) aim.current = null;
      report();
    }
  });

  useImperativeHandle(ref, () => {
    const toEnd = (): void => goTo('end', rows.length - 1);
    return {
      visibleIndices() {
        const view = scroller.current;
        const [first, last] = view.rowsWithin(0);
        const endIndex = last < 0 || view.height === 0 ? -1 : start + last;
        return { startIndex: start + first, endIndex };
      },
      height: () => cells.current!.offsetHeight,
      distanceToEnd: () => scroller.current.below + undrawn,
      overflowsFrom(index) {
        const { height } = scroller.current;
        const top = scroller.current.placeOf(index - start)?.top ?? Infinity;
        return height > 0 && top + undrawn > height;
      },
      jumpToEnd: toEnd,
      keepToEnd: toEnd,
      scrollToIndex: (index, viewPosition) =>
        goTo({ key: rows[index]!.key, top: 0, viewPosition }, index),
    };
  });
  useLayoutEffect(() => {
    scroller.current = new EndScroller(box.current!, cells.current!);
    const sizes = new ResizeObserver(() => {
      if (scroller.current.size !== settledAt.current) settle();
    });
    sizes.observe(box.current!);
    sizes.observe(box.current!.firstElementChild!);
    return () => sizes.disconnect();
  }, [settle]);
  useLayoutEffect(settle, [settle, rows, span]);
  useEffect(() => cancelRest, []);

  return (
    <div ref={box} style={BOX} onScroll={onScrolled}>
      <div style={CONTENT}>
        {header}
        <div ref={cells}>
          {rows.slice(start, end).map(row => (
            <Cell key={row.key} item={row} renderRow={renderRow} />
          ))}
        </div>
        {footer}
      </div>
    </div>
  );
};

const BOX: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  // Safari has none, so `hold` does it everywhere.
  overflowAnchor: 'none',
  contain: 'strict',
  willChange: 'scroll-position',
};
const CONTENT: CSSProperties = { flexShrink: 0, paddingBottom: space.sm };
const CELL: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  contain: 'layout style',
  // Chromium then keeps a row's painting when rows above move it.
  transform: 'translate(0)',
};
