import {
  type ReactElement,
  type RefObject,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { enterSends } from '../../services/device/enterSends';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { PlainView } from '../ui/plain';

interface Props {
  ref: RefObject<TextInput | null>;
  text: string;
  invalid: boolean;
  /** Given only to move the caret. */
  caret: number | undefined;
  onText(text: string): void;
  onCaret(caret: number): void;
  /** A desktop keyboard's key. Answers whether it was used. */
  onKey(key: string): boolean;
}

/** The pill that one types in. It grows with the text. */
export function ComposerInput({
  ref,
  text,
  invalid,
  caret,
  onText,
  onCaret,
  onKey,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const [desktop] = useState(enterSends);
  const [focused, setFocused] = useState(false);

  // Each new object would move the caret again.
  const selection = useMemo(
    () => (caret === undefined ? undefined : { start: caret, end: caret }),
    [caret],
  );
  useEffect(() => {
    if (!desktop) return undefined;
    // With autoFocus, the screen's first frame would wait for it.
    const timer = setTimeout(() => ref.current?.focus());
    return () => clearTimeout(timer);
  }, [desktop, ref]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } =
      event.nativeEvent as KeyboardEvent;
    // Safari ends a composition before the Enter that confirms it, and marks that key 229.
    if (shiftKey || isComposing || keyCode === 229) return;
    if (onKey(key)) event.preventDefault();
  }

  // A browser without `field-sizing` still grows by whole lines.
  const inBrowsers = Platform.OS === 'web' && {
    rows: text.split('\n', 6).length,
    'aria-invalid': invalid,
  };
  return (
    <PlainView
      style={[
        styles.pill,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <TextInput
        {...inBrowsers}
        ref={ref}
        multiline
        aria-label={t('conversation.composer.label')}
        placeholder={t('conversation.composer.label')}
        placeholderTextColor={colors.prompt}
        value={text}
        selection={selection}
        onChangeText={onText}
        onSelectionChange={event => onCaret(event.nativeEvent.selection.end)}
        onKeyPress={desktop ? onKeyPress : undefined}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    flex: 1,
    marginHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radius.composer,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
  input: {
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    fontSize: textSize(15),
    lineHeight: textSize(20),
    color: colors.ink,
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
