import { useState } from 'react';
import {
  Animated,
  type GestureResponderHandlers,
  PanResponder,
  Platform,
} from 'react-native';
import { useSteady } from '../../hooks/useSteady';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';

const FAR_ENOUGH = 110;
const SLOP = 6;

/** How far a sheet is pulled down, and the handlers for the part that pulls it. */
export function useDragToClose(onClose: () => void): {
  pulled: Animated.Value;
  handlers: GestureResponderHandlers;
} {
  const close = useSteady(onClose);
  const [drag] = useState(() => {
    const pulled = new Animated.Value(0);
    // Also after closing, as a sheet with edits may stay.
    const settle = (): void =>
      Animated.timing(pulled, {
        toValue: 0,
        duration: prefersReducedMotion() ? 0 : motion.enter,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_, { dy }) => dy > SLOP,
      onPanResponderMove: (_, { dy }) => pulled.setValue(Math.max(0, dy)),
      onPanResponderRelease(_, { dy }) {
        settle();
        if (dy >= FAR_ENOUGH) close();
      },
      onPanResponderTerminate: settle,
    });
    return { pulled, handlers: panHandlers };
  });
  return drag;
}
