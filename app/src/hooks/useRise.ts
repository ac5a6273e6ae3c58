import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/** A bottom margin that lifts something into place as it appears. */
export function useRise(distance: number): { marginBottom: Animated.Value } {
  const [marginBottom] = useState(() => new Animated.Value(-distance));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(still =>
      Animated.timing(marginBottom, {
        toValue: 0,
        duration: still ? 0 : 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start(),
    );
  }, [marginBottom]);
  return { marginBottom };
}
