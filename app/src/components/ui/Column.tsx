import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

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
    padding: space.xxl,
  },
});

/** A scrolling page of rows, or with `padded` of text and buttons. */
export function Column({
  padded,
  children,
}: PropsWithChildren<{ padded?: boolean }>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padded ? columns.padded : columns.rows}
    >
      {children}
    </ScrollView>
  );
}
