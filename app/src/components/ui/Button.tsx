import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface Props extends Pick<TouchProps, 'label' | 'disabled' | 'style'> {
  title: string;
  onPress(): void;
  kind?: 'fill' | 'outline' | 'danger' | 'link' | 'quiet';
  /** A pill for a row or a card, in place of the full-width button. */
  small?: boolean;
  icon?: Glyph;
  busy?: boolean;
}

const TEXT = {
  fill: 'onFill',
  outline: 'pink',
  danger: 'red',
  link: 'pink',
  quiet: 'ink',
} as const;

export function Button({
  title,
  kind = 'fill',
  small,
  icon,
  busy,
  disabled,
  ...touch
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = TEXT[kind];
  return (
    <Touch
      {...touch}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.touch, touch.style]}
    >
      <View style={[styles.shape, styles[kind], small && styles.small]}>
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[color]} />
        ) : (
          icon && <Icon of={icon} size={small ? 16 : 20} color={color} />
        )}
        <Text
          variant={small ? 'pill' : 'button'}
          color={color}
          center
          style={styles.title}
        >
          {title}
        </Text>
      </View>
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  touch: { maxWidth: '100%', borderRadius: radius.round },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 15,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  small: {
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
  },
  title: { flexShrink: 1, minWidth: 0 },
  fill: { backgroundColor: colors.fill, borderColor: colors.fill },
  outline: { borderColor: colors.pink },
  danger: { borderColor: colors.red },
  quiet: { backgroundColor: colors.chip, borderColor: colors.chip },
  link: { borderColor: 'transparent' },
}));
