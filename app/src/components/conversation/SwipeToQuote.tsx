import Reply from 'lucide-react-native/icons/reply';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, type View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  setNativeProps,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { haptic } from '../../services/device/haptics';
import { Appear } from '../ui/Appear';
import { IconDisc } from '../ui/IconButton';
import { PlainView, selfContained } from '../ui/plain';

const BEGINS_AT = 12;
const QUOTE_AT = 40;
const FURTHEST = 64;

const AT_REST = { transform: [{ translateX: 0 }] };
const SWIPED = { touchAction: 'pan-y', userSelect: 'none' } as const;
const DOWN = Platform.OS === 'web' ? 'onPointerDown' : 'onTouchStart';

/** The line under the finger. */
interface Grip {
  /** The sign of a drag towards the centre. */
  inward: number;
  view: View | null;
  quote(): void;
  setPulled(pulled: boolean): void;
}

const Gripping = createContext<(line: Grip | null) => void>(() => {});

/** Dragging a bubble towards the centre quotes it. One gesture serves all the lines inside. */
export function SwipeToQuote({ children }: PropsWithChildren): ReactElement {
  const { swipes } = useThreadScope();
  const gripped = useRef<Grip | null>(null);
  const inward = useSharedValue(0);
  const startX = useSharedValue(0);
  const shift = useSharedValue(0);
  // Moved directly, so that no row needs an animated view of its own.
  const sliding = useAnimatedRef<View>();
  const held = useSharedValue(false);
  useAnimatedReaction(
    () => (held.value ? shift.value : null),
    translateX => {
      if (translateX === null) return;
      setNativeProps(sliding, { transform: [{ translateX }] });
    },
  );

  const pan = useMemo(() => {
    let pulled: Grip | null = null;
    function take(): void {
      pulled = gripped.current;
      if (!pulled?.view) return;
      sliding(pulled.view);
      held.value = true;
      pulled.setPulled(true);
    }
    const quote = (): void => pulled?.quote();
    const letGo = (): void => pulled?.setPulled(false);
    return (
      Gesture.Pan()
        .enabled(swipes)
        .activeOffsetX([-BEGINS_AT, BEGINS_AT])
        .failOffsetY([-BEGINS_AT, BEGINS_AT])
        .onBegin(({ absoluteX }) => {
          startX.value = absoluteX;
        })
        // Any other drag is left to the scrubber, or to the system's Back.
        .onTouchesMove(({ allTouches: [touch] }, gesture) => {
          const moved = (touch?.absoluteX ?? startX.value) - startX.value;
          if (Math.abs(moved) > BEGINS_AT / 2 && moved * inward.value <= 0) {
            gesture.fail();
          }
        })
        .onStart(() => {
          // The last line may still be on its way back.
          if (held.value) setNativeProps(sliding, AT_REST);
          held.value = false;
          scheduleOnRN(take);
        })
        .onUpdate(({ translationX }) => {
          const pull = Math.min(FURTHEST, translationX * inward.value);
          if (pull >= QUOTE_AT && Math.abs(shift.value) < QUOTE_AT) {
            scheduleOnRN(haptic, 'act');
          }
          shift.value = Math.max(0, pull) * inward.value;
        })
        .onEnd((_event, completed) => {
          if (completed && Math.abs(shift.value) >= QUOTE_AT) {
            scheduleOnRN(quote);
          }
          shift.value = withTiming(0, { duration: 160 });
          scheduleOnRN(letGo);
        })
    );
  }, [swipes, inward, startX, shift, sliding, held]);

  const grip = useCallback(
    (line: Grip | null) => {
      gripped.current = line;
      inward.value = line?.inward ?? 0;
    },
    [inward],
  );

  return (
    <GestureDetector gesture={pan} {...SWIPED}>
      <PlainView
        {...{ [`${DOWN}Capture`]: () => grip(null) }}
        collapsable={false}
        style={[selfContained, swipes && styles.swiped]}
      >
        <Gripping value={grip}>{children}</Gripping>
      </PlainView>
    </GestureDetector>
  );
}

interface LineProps extends PropsWithChildren {
  own: boolean;
  onQuote: (() => void) | null;
}

/** A bubble and what stands beside it, which slide together. */
export function SwipeLine({ own, onQuote, children }: LineProps): ReactElement {
  const grip = useContext(Gripping);
  const line = useRef<View>(null);
  const [pulled, setPulled] = useState(false);
  const onDown = (): void =>
    grip(
      onQuote && {
        inward: own ? -1 : 1,
        view: line.current,
        quote: onQuote,
        setPulled,
      },
    );
  return (
    <PlainView
      {...{ [DOWN]: onDown }}
      ref={line}
      collapsable={false}
      style={[styles.line, own && styles.own, pulled && styles.holding]}
    >
      {children}
      {pulled && (
        <Appear
          grow={0.6}
          style={[styles.disc, own ? styles.right : styles.left]}
        >
          <IconDisc
            icon={Reply}
            disc="accent"
            color="onFill"
            discSize={32}
            size={16}
          />
        </Appear>
      )}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    ...(Platform.OS === 'web' && { touchAction: 'pan-y pinch-zoom' }),
  },
  // The detector sets these only after the rows are styled, which would style them all again.
  swiped: (Platform.OS === 'web' ? SWIPED : {}) as ViewStyle,
  own: { flexDirection: 'row-reverse' },
  holding: { position: 'relative' },
  disc: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  left: { left: -QUOTE_AT },
  right: { right: -QUOTE_AT },
});
