import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, space } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { useSurface } from './Surface';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

/** Each kind's text, and its ground. An `inset` one stands out from whatever it is on. */
const KINDS = {
  fill: ['onFill', 'fill'],
  outline: ['pink', 'blush'],
  quiet: ['ink', 'inset'],
  link: ['pink', null],
  danger: ['red', 'inset'],
  /** The yes to a destructive question. */
  destroy: ['onFill', 'redFill'],
} as const;

interface Props extends Pick<TouchProps, 'label' | 'disabled' | 'style'> {
  title: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  /** A pill for a row or a card, in place of the full-width button. */
  small?: boolean;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  title,
  kind = 'fill',
  small,
  icon,
  busy,
  disabled,
  ...touch
}: Props): ReactElement {
  const { colors } = useTheme();
  const { inset } = useSurface();
  const [color, ground] = KINDS[kind];
  const fill = ground && {
    backgroundColor: colors[ground === 'inset' ? inset : ground],
  };
  return (
    <Touch
      {...touch}
      press="button"
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.touch, touch.style, busy && styles.busy]}
    >
      <View style={[styles.shape, fill, small && styles.small]}>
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

const styles = StyleSheet.create({
  touch: { maxWidth: '100%', borderRadius: radius.round },
  busy: { opacity: 0.8 },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: 28,
  },
  small: {
    gap: 6,
    minHeight: 34,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  title: { flexShrink: 1, minWidth: 0 },
});
