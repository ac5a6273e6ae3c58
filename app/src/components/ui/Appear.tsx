import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';

export interface AppearProps extends ViewProps {
  /** How far below its place it starts. Below zero, it drops from above. */
  rise?: number;
  /** The scale that it grows from. */
  grow?: number;
  duration?: number;
  delay?: number;
}

/** Fades into place once, as it mounts, off the JavaScript thread. Under reduced motion it is simply there. */
export function Appear({
  rise = 0,
  grow = 1,
  duration = motion.enter,
  delay = 0,
  style,
  ...view
}: AppearProps): ReactElement {
  const [shown] = useState(
    () => new Animated.Value(prefersReducedMotion() ? 1 : 0),
  );
  useEffect(() => {
    const entrance = Animated.timing(shown, {
      toValue: 1,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    entrance.start();
    return () => entrance.stop();
  }, [shown, duration, delay]);
  const between = (from: number, to: number) =>
    shown.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [
    { translateY: between(rise, 0) },
    { scale: between(grow, 1) },
  ];
  return (
    <Animated.View {...view} style={[style, { opacity: shown, transform }]} />
  );
}
