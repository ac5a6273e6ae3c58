import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, space } from '../../theme';
import { Text } from './Text';

interface Props {
  /** In line with the rows inside a card. */
  indented?: boolean;
  children: string;
}

export function SectionTitle({ indented, children }: Props): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="section"
      color="quiet"
      style={[styles.label, indented && styles.indented]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.sm,
  },
  indented: { paddingHorizontal: GUTTER * 2 },
});
