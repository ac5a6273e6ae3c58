import {
  type CSSProperties,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type * as Phone from './ListCell';

const listeners = new WeakMap<Element, Phone.CellProps['onLayout']>();

// Sizes come with the entry: asking the page for them would lay it out again.
const observer = new ResizeObserver(entries => {
  for (const { target, contentRect: layout } of entries) {
    listeners.get(target)?.({ nativeEvent: { layout } });
  }
});

/**
 * The list reuses its rows, which leaves them in any order in a page, so each
 * tells Tab and screen readers its place on screen. index.html has its rules.
 */
export const ListCell: typeof Phone.ListCell = function ListCell({
  index,
  ref,
  style: { left, top, width, minHeight },
  onLayout,
  children,
}) {
  const cell = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => cell.current as never, []);
  useLayoutEffect(() => void listeners.set(cell.current!, onLayout));
  useLayoutEffect(() => {
    const element = cell.current!;
    // A :has() rule would have each change in the page restyle all that holds it.
    element.parentElement!.style.setProperty('reading-flow', 'source-order');
    observer.observe(element);
    return () => observer.unobserve(element);
  }, []);
  const place = {
    width,
    minHeight,
    transform: `translate(${left}px, ${top}px)`,
    readingOrder: String(index + 1),
  };
  return (
    <div ref={cell} data-cell="" style={place as CSSProperties}>
      {children}
    </div>
  );
};
