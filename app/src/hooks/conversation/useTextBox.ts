import { type RefObject, useMemo } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

export interface Typing {
  ref: RefObject<TextInput | null>;
  text: string;
  /** Given only to move the caret. */
  caret: number | undefined;
  onText(text: string): void;
  onCaret(caret: number): void;
}

export interface TextBox {
  props: Pick<
    TextInputProps,
    'value' | 'selection' | 'onChangeText' | 'onSelectionChange'
  >;
  /** Reports what was typed a moment ago, before something acts on the text. */
  settle(): void;
}

/** Joins the composer's text to its input. */
export function useTextBox({ text, caret, onText, onCaret }: Typing): TextBox {
  // Each new object would move the caret again.
  const selection = useMemo(
    () => (caret === undefined ? undefined : { start: caret, end: caret }),
    [caret],
  );
  return {
    props: {
      value: text,
      selection,
      onChangeText: onText,
      onSelectionChange: event => onCaret(event.nativeEvent.selection.end),
    },
    settle() {},
  };
}
