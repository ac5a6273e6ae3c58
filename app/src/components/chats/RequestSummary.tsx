import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, space } from '../../theme';
import { Card } from '../ui/Card';

export function RequestSummary({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.request}>{children}</Card>;
}

const styles = StyleSheet.create({
  request: {
    gap: 0,
    overflow: 'hidden',
    marginHorizontal: GUTTER,
    marginBottom: space.md,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
  },
});
