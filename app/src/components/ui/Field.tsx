import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { errorText } from '../../i18n/errorText';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { Icon } from './Icon';
import { Text } from './Text';

interface ErrorProps {
  /** What was thrown, if anything, in place of a text. */
  of?: unknown;
  children?: string | null;
}

export function FieldError({ of, children }: ErrorProps): ReactElement | null {
  const styles = useStyles();
  const text = of ? errorText(of) : children;
  if (!text) return null;
  return (
    <View style={styles.error}>
      <Icon of={CircleAlert} size={14} color="red" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="red"
        style={styles.grow}
      >
        {text}
      </Text>
    </View>
  );
}

interface Labelling {
  label: string;
  error?: string;
  hint?: string;
}

/** A control between its label and its error or hint. The control must carry the label too. */
export function Labelled({
  label,
  error,
  hint,
  children,
}: Labelling & { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().labelled}>
      <Text aria-hidden variant="section" color="quiet">
        {label}
      </Text>
      {children}
      <FieldError>{error}</FieldError>
      {!error && hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A field's outline. A wrong one is thicker too, as red is close to pink. */
export function useFieldBox(focused: boolean, wrong: boolean): ViewStyle[] {
  const styles = useStyles();
  const stressed = wrong ? styles.wrong : styles.focused;
  return focused || wrong ? [styles.box, styles.thick, stressed] : [styles.box];
}

export interface FieldProps extends Labelling, Omit<TextInputProps, 'style'> {
  /** A button at the right of the box. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  hint,
  beside,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(focused, Boolean(error));
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View style={styles.line}>
        <View style={[box, styles.grow]}>
          <TextInput
            {...input}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.prompt}
            onFocus={() => setFocused(true)}
            onBlur={event => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[styles.input, input.multiline && styles.multiline]}
          />
        </View>
        {beside}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(colors => ({
  error: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  labelled: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  box: {
    padding: 1,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
  thick: { borderWidth: 2, padding: 0 },
  focused: { borderColor: colors.fill },
  wrong: { borderColor: colors.red },
  input: { padding: space.lg - 1, fontSize: textSize(16), color: colors.ink },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
