import type { ReactElement } from 'react';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { PlainView } from './plain';
import { RowText } from './Text';

export const badgeText = (count: number): string =>
  count > 9 ? '9+' : String(count);

/** A count, or nothing at zero. Whatever holds it says what it counts. */
export function Badge({
  count,
  muted,
}: {
  count: number;
  muted?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <PlainView style={[styles.badge, muted && styles.muted]}>
      <RowText variant="badge" color={muted ? 'ink' : 'onFill'}>
        {badgeText(count)}
      </RowText>
    </PlainView>
  );
}

interface TagProps {
  title: string;
  color?: 'pink' | 'green' | 'quiet';
  icon?: Glyph;
}

/** A state or a role, such as "Reserved" or "Admin". */
export function Tag({ title, color = 'pink', icon }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <PlainView style={[styles.tag, color !== 'pink' && styles.plainTag]}>
      {icon && <Icon of={icon} size={12} color={color} />}
      <RowText variant="tag" color={color}>
        {title}
      </RowText>
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  muted: { backgroundColor: colors.chip },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.blush,
  },
  plainTag: { backgroundColor: colors.bubble },
}));
