// A browser draws a key only once its script has run. So the box holds its own
// text, and the composer hears of it just afterwards.
import { useLayoutEffect, useRef } from 'react';
import { flushSync } from 'react-dom';
import { useSteady } from '../useSteady';
import type * as Phone from './useTextBox';

export const useTextBox: typeof Phone.useTextBox = ({
  ref,
  text,
  caret,
  onText,
  onCaret,
}) => {
  const box = () => ref.current as unknown as HTMLTextAreaElement;
  const unreported = useRef<ReturnType<typeof setTimeout>>(undefined);

  const report = useSteady(() => {
    if (!unreported.current) return;
    clearTimeout(unreported.current);
    unreported.current = undefined;
    onText(box().value);
    onCaret(box().selectionEnd);
  });
  const settle = (): void => void (unreported.current && flushSync(report));

  useLayoutEffect(() => {
    if (!unreported.current && box().value !== text) box().value = text;
  });
  const moveCaret = useSteady((to: number = box().selectionEnd) => {
    // Safari may focus a box whose selection is set.
    if (to !== box().selectionEnd) box().setSelectionRange(to, to);
  });
  useLayoutEffect(() => moveCaret(caret), [moveCaret, caret]);
  useLayoutEffect(() => report, [report]);

  return {
    props: {
      onChangeText: () => void (unreported.current ??= setTimeout(settle)),
      onSelectionChange: event =>
        unreported.current ?? onCaret(event.nativeEvent.selection.end),
    },
    settle,
  };
};
