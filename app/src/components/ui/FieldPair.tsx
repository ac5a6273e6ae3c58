import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';

interface Props {
  /** Which of the two holds only a few letters. */
  short: 'first' | 'last';
  children: [ReactElement, ReactElement];
}

/** Two fields side by side, or one above the other when text is large. */
export function FieldPair({ short, children }: Props): ReactElement {
  const stacked = useLargeText();
  const shortAt = short === 'first' ? 0 : 1;
  return (
    <View style={stacked ? styles.stack : styles.pair}>
      {children.map((field, at) => (
        <View
          key={at}
          style={!stacked && (at === shortAt ? styles.short : styles.long)}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.lg },
  pair: { flexDirection: 'row', gap: space.md },
  short: { flex: 3, maxWidth: 140 },
  long: { flex: 5 },
});
