import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import {
  Platform,
  TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { type Typing, useTextBox } from '../../hooks/conversation/useTextBox';
import { useSteady } from '../../hooks/useSteady';
import { enterSends } from '../../services/device/enterSends';
import { radius, space, TOUCH } from '../../theme';
import { textSize } from '../../theme/textSize';
import { PlainText, PlainView, selfContained } from '../ui/plain';

const IN_BROWSER = Platform.OS === 'web';

/** A textarea does not grow by itself, so it lies over this, which follows once the key is drawn. */
function UnseenCopy({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <PlainText style={[styles.text, styles.copy]}>
      {`${useDeferredValue(text)}\u200b`}
    </PlainText>
  );
}

interface Props extends Typing {
  invalid: boolean;
  /** A desktop keyboard's key. Answers whether it was used. */
  onKey(key: string): boolean;
  onBlur(): void;
  /** Buttons at the pill's end. */
  children: ReactNode;
}

/** The pill that one types in. It grows with the text. */
export function ComposerInput({
  invalid,
  onKey,
  onBlur,
  children,
  ...typing
}: Props): ReactElement {
  const { ref, text } = typing;
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const [desktop] = useState(enterSends);
  const { props, settle } = useTextBox(typing);
  // Settling renders the composer, and the key is for the `onKey` of that render.
  const press = useSteady(onKey);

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
    settle();
    if (press(key)) event.preventDefault();
  }

  const label = t('conversation.composer.label');
  return (
    <PlainView style={[styles.pill, invalid && styles.invalid]}>
      <PlainView style={styles.box}>
        {IN_BROWSER && <UnseenCopy text={text || label} />}
        <TextInput
          ref={ref}
          multiline
          aria-label={label}
          aria-invalid={invalid}
          placeholder={label}
          placeholderTextColor={colors.prompt}
          {...props}
          onKeyPress={desktop ? onKeyPress : undefined}
          onBlur={() => {
            settle();
            onBlur();
          }}
          style={[styles.text, IN_BROWSER && selfContained]}
        />
      </PlainView>
      {children}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.red}` },
  box: { flex: 1, position: 'relative' },
  text: {
    minHeight: TOUCH,
    maxHeight: 140,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: 11,
    fontSize: textSize(16),
    lineHeight: textSize(22),
    color: colors.ink,
  },
  copy: { overflow: 'hidden', visibility: 'hidden' } as TextStyle,
}));
