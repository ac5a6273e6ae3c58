import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { albumRows } from '../../utils/media/picks';
import { PlainView } from '../ui/plain';

const GAP = 2;

interface Props<T> {
  items: T[];
  /** `disc` is the play button that suits the cell. */
  cell(item: T, disc: number): ReactNode;
  /** Drawn over all of it. */
  children?: ReactNode;
}

/** One picture is a square, and several are rows. Only their number decides the size. */
export function Album<T>({
  items,
  cell,
  children,
}: Props<T>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <PlainView style={styles.album}>
      {albumRows(items).map((row, rowIndex) => {
        const wide = row.length === 1 && items.length > 1;
        const aspectRatio = wide ? 1.6 : row.length;
        return (
          <PlainView key={rowIndex} style={[styles.row, { aspectRatio }]}>
            {row.map((item, index) => (
              <PlainView key={index} style={styles.cell}>
                {cell(item, [52, 36, 24][row.length - 1] ?? 0)}
              </PlainView>
            ))}
          </PlainView>
        );
      })}
      {children}
    </PlainView>
  );
}

/** Around all that a bubble carries, sent or not. */
export const bubbleStyles = StyleSheet.create({
  attachments: { width: 210, maxWidth: '100%', gap: space.xs },
  /** Pictures reach a bubble's edge; all else keeps the margin of its text. */
  inset: { paddingHorizontal: space.sm, paddingVertical: 2 },
});

const styles = StyleSheet.create({
  album: {
    position: 'relative',
    gap: GAP,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
});
