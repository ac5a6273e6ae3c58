import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type RowText, Text } from '../ui/Text';

interface StampedTextProps extends ComponentProps<typeof RowText> {
  /** It holds other Texts, and not only strings. */
  nested: boolean;
  stamp: ReactNode;
  /** About how many digits wide the stamp is. */
  stampDigits: number;
}

const DIGIT_WIDE_SPACE = '\u2007';

/** Words with a stamp in their corner, on the last line if there is room, and else under it. */
export function StampedText({
  nested: _nested,
  stamp,
  stampDigits,
  children,
  ...look
}: StampedTextProps): ReactElement {
  return (
    <View>
      <Text {...look}>
        {children}
        {/* Blanks that wrap as one word keep the corner free. */}
        <Text variant="time">{` ${DIGIT_WIDE_SPACE.repeat(stampDigits)}`}</Text>
      </Text>
      <View style={styles.corner}>{stamp}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: -2, bottom: 0 },
});
