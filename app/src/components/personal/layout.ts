import { StyleSheet } from 'react-native';
import { GUTTER, space } from '../../theme';

/** Arrangements that the screens of wishes, goals and cards share. */
export const layout = StyleSheet.create({
  /** One card of a list. */
  item: { marginHorizontal: GUTTER, marginBottom: space.md },
  list: { paddingTop: space.xs, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  /** Side by side while they fit. */
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  grow: { flex: 1, gap: space.xs },
  title: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
});
