import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { radius } from '../../theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'role' | 'trailing'> {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress(): void;
}

/** A row that is, as a whole, a check circle, a radio or a switch. */
export function ChoiceRow({ role, checked, ...row }: Props): ReactElement {
  const styles = useStyles();
  const marks = {
    checkbox: (
      <View style={[styles.ring, checked && styles.filled]}>
        {checked && <Icon of={Check} size={14} color="onFill" bold />}
      </View>
    ),
    radio: (
      <View style={[styles.ring, checked && styles.chosenRing]}>
        {checked && <View style={styles.dot} />}
      </View>
    ),
    switch: (
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    ),
  };
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      highlighted={checked && role === 'checkbox'}
      trailing={marks[role]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.prompt,
  },
  filled: { backgroundColor: colors.fill, borderColor: colors.fill },
  chosenRing: { borderColor: colors.fill },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.fill },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.prompt,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.fill },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.onFill,
  },
}));
