import Reply from 'lucide-react-native/icons/reply';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconDisc } from '../ui/IconButton';

const QUOTE_AT = 40;
const FURTHEST = 64;

interface Props {
  own: boolean;
  onQuote: (() => void) | null;
  children: ReactElement;
}

/** Dragging a bubble towards the centre quotes it. */
export function SwipeToQuote({ own, onQuote, children }: Props): ReactElement {
  const pull = useSharedValue(0);
  const [pulling, setPulling] = useState(false);
  const inward = own ? -1 : 1;
  const enabled = onQuote !== null;
  // The list reuses this row for other messages, and the gesture is made once.
  const latest = useRef(onQuote);
  useEffect(() => {
    latest.current = onQuote;
  });

  const pan = useMemo(() => {
    const quote = (): void => latest.current?.();
    return Gesture.Pan()
      .enabled(enabled)
      .activeOffsetX(12 * inward)
      .failOffsetY([-12, 12])
      .onStart(() => scheduleOnRN(setPulling, true))
      .onUpdate(({ translationX }) => {
        pull.value = Math.max(0, Math.min(FURTHEST, translationX * inward));
      })
      .onEnd((_event, completed) => {
        if (completed && pull.value >= QUOTE_AT) scheduleOnRN(quote);
        pull.value = withTiming(0, { duration: 160 });
        scheduleOnRN(setPulling, false);
      });
  }, [enabled, inward, pull]);

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: pull.value * inward }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slide}>
        {children}
        {pulling && (
          <View style={[styles.disc, own ? styles.right : styles.left]}>
            <IconDisc
              icon={Reply}
              disc="fill"
              color="onFill"
              discSize={32}
              size={16}
            />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  left: { left: -QUOTE_AT },
  right: { right: -QUOTE_AT },
});
