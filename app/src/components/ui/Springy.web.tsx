import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';
import type * as Phone from './Springy';

// A transition runs on the compositor, and costs a control at rest nothing.
export const Springy: typeof Phone.Springy = ({
  press,
  style,
  pressedStyle,
  ...rest
}) => (
  <Pressable
    {...rest}
    style={({ pressed }) => [
      style,
      pressed && pressedStyle,
      press !== 'none' &&
        !prefersReducedMotion() && [styles.back, pressed && styles[press]],
    ]}
  />
);

const shrunk = (scale: number) => ({
  transform: `scale(${scale})`,
  transitionDuration: `${motion.press}ms`,
  transitionTimingFunction: 'ease-out',
});

const styles = StyleSheet.create({
  back: {
    transitionProperty: 'transform',
    transitionDuration: `${motion.enter}ms`,
    transitionTimingFunction: 'cubic-bezier(0.34, 1.8, 0.64, 1)',
  } as ViewStyle,
  button: shrunk(motion.shrink.button),
  icon: shrunk(motion.shrink.icon),
  row: shrunk(motion.shrink.row),
});
