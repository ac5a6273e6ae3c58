import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { useFontScale } from '../../theme/textSize';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'label' | 'onPress' | 'onLongPress'> {
  title: string;
  /** Given, it makes the chip one choice among several. */
  active?: boolean;
  icon?: Glyph;
}

export function Chip({ title, active, icon, ...touch }: Props): ReactElement {
  const styles = useStyles();
  const scale = useFontScale();
  const color = active ? 'onFill' : 'ink';
  return (
    <Touch
      {...touch}
      role={active === undefined ? 'button' : 'radio'}
      aria-checked={active}
      style={styles.touch}
    >
      <View
        style={[
          styles.chip,
          active && styles.active,
          { maxWidth: 220 * scale },
        ]}
      >
        <Text
          variant="section"
          color={color}
          numberOfLines={scale > 1 ? 2 : 1}
          style={styles.title}
        >
          {title}
        </Text>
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
    gap: 6,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
  active: { backgroundColor: colors.fill },
  title: { flexShrink: 1, minWidth: 0 },
}));
