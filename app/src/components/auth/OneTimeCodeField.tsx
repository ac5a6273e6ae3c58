import { LIMITS, normaliseDigits } from '@kith/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  value: string;
  wrong: boolean;
  onChange(digits: string): void;
}

/** Six boxes drawn under one real input, so that paste and autofill work. */
export function OneTimeCodeField({
  label,
  value,
  wrong,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: LIMITS.codeDigits }, (_, at) => (
          <View
            key={at}
            style={[
              styles.box,
              at === value.length && styles.next,
              wrong && styles.wrong,
            ]}
          >
            <Text variant="tabTitle">{value[at]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={wrong}
        value={value}
        onChangeText={text =>
          onChange(normaliseDigits(text).slice(0, LIMITS.codeDigits))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  box: {
    flex: 1,
    maxWidth: 44,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.toast,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.canvas,
  },
  next: { borderWidth: 2 },
  wrong: { borderColor: colors.red },
  // iOS gives no touches to a view that is fully clear.
  input: { color: 'transparent', opacity: 0.02, fontSize: 16 },
}));
