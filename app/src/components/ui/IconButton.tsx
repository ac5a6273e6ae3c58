import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { type ColorName, radius } from '../../theme';
import { type Glyph, Icon } from './Icon';
import { PlainView } from './plain';
import { Touch, type TouchProps } from './Touch';

interface DiscProps {
  icon: Glyph;
  color?: ColorName;
  /** The colour of a disc behind the icon. */
  disc?: ColorName;
  discSize?: number;
  size?: number;
  filled?: boolean;
}

export function IconDisc({
  icon,
  disc,
  discSize = 40,
  size = disc ? 20 : 22,
  ...look
}: DiscProps): ReactElement {
  const backgroundColor = useTheme().colors[disc ?? 'page'];
  const shape = { width: discSize, height: discSize };
  return (
    <PlainView style={[styles.disc, shape, disc && { backgroundColor }]}>
      <Icon of={icon} size={size} {...look} />
    </PlainView>
  );
}

interface Props extends DiscProps, Pick<TouchProps, 'disabled' | 'onPress'> {
  label: string;
}

export const IconButton = memo(function IconButton({
  label,
  disabled,
  onPress,
  ...disc
}: Props): ReactElement {
  return (
    <Touch
      label={label}
      press="icon"
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <IconDisc {...disc} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
