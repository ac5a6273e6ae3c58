import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { tints } from '../../theme';

export function ProgressBar({
  percent,
  label,
}: {
  percent: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          percent >= 100 && styles.done,
          { width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.chip,
  },
  bar: { height: 12, borderRadius: 6, backgroundColor: colors.accent },
  done: { backgroundColor: tints.green },
}));
