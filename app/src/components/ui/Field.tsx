import { type ReactElement, type Ref, useState } from 'react';
import {
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  style?: ViewStyle;
  ref?: Ref<TextInput>;
}

export function ErrorLine({
  children,
}: {
  children?: string | null;
}): ReactElement | null {
  if (!children) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="red">
      {children}
    </Text>
  );
}

export function Field({
  label,
  error,
  hint,
  style,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="section" color="quiet">
        {label}
      </Text>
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
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      />
      <ErrorLine>{error}</ErrorLine>
      {!error && hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  field: { gap: 6 },
  input: {
    padding: space.lg,
    fontSize: textSize(16),
    color: colors.ink,
    backgroundColor: colors.canvas,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderWidth: 2, padding: space.lg - 1 },
  wrong: { borderColor: colors.red },
}));
