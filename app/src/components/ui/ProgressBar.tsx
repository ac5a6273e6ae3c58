import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';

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
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.fill },
  done: { backgroundColor: colors.green },
}));
