import type { ReactElement, ReactNode } from 'react';
import { makeStyles } from '../../context/ThemeContext';
import { space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { Touch, type TouchProps } from '../ui/Touch';

interface Props extends TouchProps {
  avatar: ReactNode;
  title: string;
  /** Next to the title: a lock. */
  badge?: ReactNode;
  /** At the title's right: a time. */
  corner?: ReactNode;
  /** At the second line's right: icons and counts. */
  marks?: ReactNode;
  selected?: boolean;
  /** A heavier title, for what is unread. */
  stressed?: boolean;
}

/** The two-line row of the chat list, requests and search results. Its children are the second line. */
export function ListLine({
  avatar,
  title,
  badge,
  corner,
  marks,
  selected,
  stressed,
  children,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Touch shaded {...touch} style={[styles.row, selected && styles.selected]}>
      {avatar}
      <PlainView style={styles.lines}>
        <PlainView style={styles.line}>
          <RowText
            variant="chatName"
            numberOfLines={1}
            style={[styles.title, stressed && styles.stressed]}
          >
            {title}
          </RowText>
          {badge}
          {!stacked && corner}
        </PlainView>
        <PlainView style={styles.line}>
          {children}
          {!stacked && marks}
        </PlainView>
        {stacked && (
          <PlainView style={[styles.line, styles.wrapping]}>
            {corner}
            {marks}
          </PlainView>
        )}
      </PlainView>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: 6,
    paddingHorizontal: 10,
    borderRadius: 26,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.blush },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 22,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flex: 1, textAlign: 'left' },
  stressed: { fontWeight: '800' },
}));
