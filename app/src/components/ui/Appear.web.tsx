import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { prefersReducedMotion } from '../../services/device/reducedMotion';
import { motion } from '../../theme';
import type * as Phone from './Appear';

const EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';

// Animated would run on the page's own thread; this runs on the compositor's.
export const Appear: typeof Phone.Appear = function Appear({
  rise = 0,
  grow = 1,
  duration = motion.enter,
  delay = 0,
  ...view
}) {
  const box = useRef<View>(null);
  const [first] = useState({ rise, grow, duration, delay });
  useLayoutEffect(() => {
    if (prefersReducedMotion()) return;
    const transform = `translateY(${first.rise}px) scale(${first.grow})`;
    (box.current as unknown as HTMLElement).animate(
      [{ offset: 0, opacity: 0, transform }],
      {
        duration: first.duration,
        delay: first.delay,
        easing: EASE_OUT,
        fill: 'backwards',
      },
    );
  }, [first]);
  return <View {...view} ref={box} />;
};
