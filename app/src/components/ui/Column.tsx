import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { useTabBarInset } from './tabBarInset';

/** What scrolls keeps to a readable width on a wide window. */
export const columns = StyleSheet.create({
  rows: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingBottom: space.xxl,
  },
  padded: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl,
  },
});

/** A scrolling page of rows, or with `padded` of text and buttons. */
export function Column({
  padded,
  children,
}: PropsWithChildren<{ padded?: boolean }>): ReactElement {
  const paddingBottom = useTabBarInset() + space.xxl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        padded ? columns.padded : columns.rows,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}
