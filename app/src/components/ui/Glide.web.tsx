import { StyleSheet, View, type ViewStyle } from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';
import type * as Phone from './Glide';

export const Glide: typeof Phone.Glide = ({ x, style }) => (
  <View
    style={[
      style,
      !prefersReducedMotion() && styles.sliding,
      { transform: [{ translateX: x }] },
    ]}
  />
);

const styles = StyleSheet.create({
  sliding: {
    transitionProperty: 'transform',
    transitionDuration: `${motion.enter}ms`,
  } as ViewStyle,
});
