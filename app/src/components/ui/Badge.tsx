import type { ReactElement } from 'react';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { PlainView } from './plain';
import { RowText } from './Text';

export const badgeText = (count: number): string =>
  count > 999 ? '999+' : String(count);

/** A count, or nothing at zero. Whatever holds it says what it counts. */
export function Badge({
  count,
  muted,
  small,
}: {
  /** Null for a dot, where there is nothing to count. */
  count: number | null;
  muted?: boolean;
  /** On an icon, where it has no room to grow with the text. */
  small?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  if (count === null) {
    return <PlainView style={[styles.dot, muted && styles.mutedDot]} />;
  }
  return (
    <PlainView
      style={[styles.badge, muted && styles.muted, small && styles.small]}
    >
      <RowText
        variant="badge"
        color={muted ? 'ink' : 'onFill'}
        allowFontScaling={!small}
        style={small && styles.smallText}
      >
        {badgeText(count)}
      </RowText>
    </PlainView>
  );
}

interface TagProps {
  title: string;
  color?: 'pink' | 'green' | 'amber' | 'red' | 'quiet';
  icon?: Glyph;
}

/** A state or a role, such as "Reserved" or "Admin". */
export function Tag({ title, color = 'pink', icon }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <PlainView style={[styles.tag, styles[color]]}>
      {icon && <Icon of={icon} size={12} color={color} />}
      <RowText variant="tag" color={color}>
        {title}
      </RowText>
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  dot: {
    width: 14,
    height: 14,
    margin: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  mutedDot: { backgroundColor: colors.prompt },
  muted: { backgroundColor: colors.chip },
  small: { minWidth: 18, minHeight: 18, paddingHorizontal: 5 },
  smallText: { fontSize: 11 },
  tag: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  pink: { backgroundColor: colors.blush },
  red: { backgroundColor: colors.blush },
  green: { backgroundColor: colors.mint },
  amber: { backgroundColor: colors.notice },
  quiet: { backgroundColor: colors.chip },
}));
