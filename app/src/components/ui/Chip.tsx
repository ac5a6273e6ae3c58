import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { haptic } from '../../services/device/haptics';
import { radius, space } from '../../theme';
import { useFontScale } from '../../theme/textSize';
import { badgeText } from './Badge';
import { type Glyph, Icon } from './Icon';
import { useSurface } from './Surface';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'label' | 'onPress' | 'onLongPress'> {
  title: string;
  /** Given, it makes the chip one choice among several. */
  active?: boolean;
  /** Tinted, for something that waits for an answer. */
  calling?: boolean;
  icon?: Glyph;
  /** Stands after the title, unless it is zero. */
  count?: number;
}

export function Chip({
  title,
  active,
  calling,
  icon,
  count,
  onPress,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const { inset } = useSurface();
  const scale = useFontScale();
  const color = active ? 'page' : calling ? 'pink' : 'ink';
  return (
    <Touch
      {...touch}
      press="button"
      onPress={() => {
        haptic('choose');
        onPress?.();
      }}
      role={active === undefined ? 'button' : 'radio'}
      aria-checked={active}
      style={styles.touch}
    >
      <View
        style={[
          styles.chip,
          styles[active ? 'active' : calling ? 'calling' : inset],
          { maxWidth: 220 * scale },
        ]}
      >
        <Text
          variant="pill"
          color={color}
          numberOfLines={scale > 1 ? 2 : 1}
          style={styles.title}
        >
          {title}
        </Text>
        {count ? (
          <Text variant="tag" color={color === 'ink' ? 'quiet' : color}>
            {badgeText(count)}
          </Text>
        ) : null}
        {icon && <Icon of={icon} size={14} color={color} />}
      </View>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  touch: { maxWidth: '100%', borderRadius: radius.round },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    minHeight: 34,
    paddingVertical: 6,
    borderRadius: radius.round,
  },
  page: { backgroundColor: colors.page },
  canvas: { backgroundColor: colors.canvas },
  active: { backgroundColor: colors.ink },
  calling: { backgroundColor: colors.blush },
  title: { flexShrink: 1, minWidth: 0 },
}));
