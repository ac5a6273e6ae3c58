import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { haptic } from '../../services/device/haptics';
import { radius, tints } from '../../theme';
import { Glide } from './Glide';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'role' | 'trailing'> {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress(): void;
}

export function CheckRing({
  checked,
  style,
}: {
  checked: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.filled, style]}>
      {checked && <Icon of={Check} size={14} color="onFill" bold />}
    </View>
  );
}

/** A row that is, as a whole, a check circle, a radio or a switch. */
export function ChoiceRow({
  role,
  checked,
  onPress,
  ...row
}: Props): ReactElement {
  const styles = useStyles();
  const marks = {
    checkbox: <CheckRing checked={checked} />,
    radio: (
      <View style={[styles.ring, checked && styles.chosenRing]}>
        {checked && <View style={styles.dot} />}
      </View>
    ),
    switch: (
      <View style={[styles.track, checked && styles.trackOn]}>
        <Glide x={checked ? 20 : 0} style={styles.thumb} />
      </View>
    ),
  };
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      onPress={() => {
        haptic('choose');
        onPress();
      }}
      trailing={marks[role]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.prompt,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.fill },
  chosenRing: { borderColor: colors.fill },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.fill },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  trackOn: { backgroundColor: tints.green },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: 13,
    backgroundColor: colors.onFill,
  },
}));
