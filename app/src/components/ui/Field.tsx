import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { ErrorWords } from './ErrorWords';
import { Icon } from './Icon';
import { Input } from './Input';
import { useSurface } from './Surface';
import { Text } from './Text';

interface ErrorProps {
  /** What was thrown, if anything, in place of a text. */
  of?: unknown;
  children?: string | null;
}

export function FieldError({ of, children }: ErrorProps): ReactElement | null {
  const styles = useStyles();
  const text = of ? <ErrorWords of={of} /> : children;
  if (!text) return null;
  return (
    <View style={styles.error}>
      <Icon of={CircleAlert} size={16} color="red" />
      <Text
        role="alert"
        aria-live="polite"
        variant="preview"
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
  const styles = useStyles();
  return (
    <View style={styles.labelled}>
      <Text aria-hidden variant="section" color="quiet" style={styles.aside}>
        {label}
      </Text>
      {children}
      <FieldError>{error}</FieldError>
      {!error && hint ? (
        <Text variant="note" color="quiet" style={styles.aside}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A field's ground. It has an outline only in focus or when wrong. */
export function useFieldBox(focused: boolean, wrong: boolean): ViewStyle[] {
  const styles = useStyles();
  const { inset } = useSurface();
  const outline = wrong ? 'wrong' : focused ? 'focused' : 'idle';
  return [styles.box, styles[inset], styles[outline]];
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
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(focused, Boolean(error));
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View style={styles.line}>
        <View style={[box, styles.grow]}>
          <Input
            {...input}
            aria-label={label}
            aria-invalid={Boolean(error)}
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
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  aside: { paddingHorizontal: space.xs },
  labelled: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  box: { borderRadius: radius.field, borderWidth: 2 },
  page: { backgroundColor: colors.page },
  canvas: { backgroundColor: colors.canvas },
  idle: { borderColor: 'transparent' },
  focused: { borderColor: colors.ink },
  wrong: { borderColor: colors.red },
  input: { minHeight: 52, padding: 14 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
