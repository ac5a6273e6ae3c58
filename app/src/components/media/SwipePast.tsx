import {
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from 'react';
import {
  Animated,
  PanResponder,
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { useSteady } from '../../hooks/useSteady';

const BEGINS_AT = 20;
const TURNS_AT = 70;

interface Props {
  /** The height at the window's foot in which a drag is the player's own, to seek. */
  spared: number;
  style: StyleProp<ViewStyle>;
  onSwipe(by: number): void;
}

/** Lets a sideways swipe over a player turn the page, and leaves it every tap. */
export function SwipePast({
  spared,
  style,
  onSwipe,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const lowest = useWindowDimensions().height - spared;
  const [shift] = useState(() => new Animated.Value(0));
  const turn = useSteady(onSwipe);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy, moveY }) =>
          moveY - dy < lowest &&
          Math.abs(dx) > Math.max(BEGINS_AT, 2 * Math.abs(dy)),
        onPanResponderMove: (_, { dx }) => shift.setValue(dx),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => shift.setValue(0),
        onPanResponderRelease(_, { dx }) {
          shift.setValue(0);
          if (Math.abs(dx) > TURNS_AT) turn(-Math.sign(dx));
        },
      }),
    [lowest, shift, turn],
  );
  return (
    <Animated.View
      {...panHandlers}
      style={[style, { transform: [{ translateX: shift }] }]}
    >
      {children}
    </Animated.View>
  );
}
