import { LIMITS, normaliseDigits } from '@kith/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { Text } from '../ui/Text';

/** Six larger digits would not fit side by side. */
const DIGIT_GROWTH = 1.5;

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
            <Text maxFontSizeMultiplier={DIGIT_GROWTH} style={styles.digit}>
              {value[at]}
            </Text>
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
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.canvas,
  },
  digit: {
    fontSize: textSize(24, DIGIT_GROWTH),
    lineHeight: textSize(30, DIGIT_GROWTH),
    fontWeight: '700',
  },
  next: { borderColor: colors.ink },
  wrong: { borderColor: colors.red },
  // iOS gives no touches to a view that is fully clear.
  input: { color: 'transparent', opacity: 0.02, fontSize: 16 },
}));
