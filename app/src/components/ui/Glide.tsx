import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';

interface Props {
  x: number;
  style: StyleProp<ViewStyle>;
}

/** The thumb of a switch or of segments, which slides to `x`. */
export function Glide({ x, style }: Props): ReactElement {
  const [translateX] = useState(() => new Animated.Value(x));
  useEffect(() => {
    const slide = Animated.timing(translateX, {
      toValue: x,
      duration: prefersReducedMotion() ? 0 : motion.enter,
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateX, x]);
  return <Animated.View style={[style, { transform: [{ translateX }] }]} />;
}
