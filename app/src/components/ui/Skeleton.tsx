import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { space } from '../../theme';

const ROWS = [0, 1, 2, 3, 4, 5];

export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (prefersReducedMotion()) return;
    const useNativeDriver = Platform.OS !== 'web';
    const fades = [0.4, 1].map(toValue =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {ROWS.map(row => (
        <View key={row} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.short]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(colors => ({
  list: { flex: 1, paddingTop: space.sm, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  disc: {
    width: 54,
    height: 54,
    borderRadius: 27,
    backgroundColor: colors.chip,
  },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.chip },
  short: { width: '45%' },
}));
