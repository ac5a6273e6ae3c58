import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { type Glyph, Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';

interface Props {
  icon: Glyph;
  text: string;
  color?: ColorName;
}

/** What Kith says about a message, as against what its sender wrote. */
export function Remark({ icon, text, color = 'quiet' }: Props): ReactElement {
  return (
    <PlainView style={styles.remark}>
      <Icon of={icon} size={14} color={color} />
      <RowText variant="note" color={color} style={styles.words}>
        {text}
      </RowText>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 5 },
  words: { flexShrink: 1, fontStyle: 'italic' },
});
