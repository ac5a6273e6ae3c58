import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** Scrolling rows that keep to a readable width on a wide window. */
export function Column({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingBottom: space.xxl,
  },
});
