import { type ReactElement, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';

export interface SpringyProps extends Omit<PressableProps, 'style'> {
  press: keyof typeof motion.shrink | 'none';
  style: StyleProp<ViewStyle>;
  pressedStyle: ViewStyle;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks under a finger and springs back, off the JavaScript thread. */
export function Springy({
  press,
  style,
  pressedStyle,
  ...rest
}: SpringyProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const moves = press !== 'none' && !prefersReducedMotion();
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={event => {
        setPressed(true);
        rest.onPressIn?.(event);
        if (!moves) return;
        Animated.timing(scale, {
          toValue: motion.shrink[press],
          duration: motion.press,
          useNativeDriver: true,
        }).start();
      }}
      onPressOut={event => {
        setPressed(false);
        rest.onPressOut?.(event);
        if (!moves) return;
        Animated.spring(scale, {
          ...motion.spring,
          toValue: 1,
          useNativeDriver: true,
        }).start();
      }}
      style={[
        style,
        pressed && pressedStyle,
        moves && { transform: [{ scale }] },
      ]}
    />
  );
}
