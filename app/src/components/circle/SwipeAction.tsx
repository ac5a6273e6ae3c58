import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space, tints } from '../../theme';
import { Icon, type Glyph } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  icon: Glyph;
  onSwiped(): void;
  /** Wrap the row's presses in `unlessSwiping`: a browser ends a drag with a click. */
  children(unlessSwiping: (press: () => void) => () => void): ReactNode;
}

const WIDTH = 80;

/** Swiping left runs the action. The row must offer it as a button too. */
export function SwipeAction({
  title,
  icon,
  onSwiped,
  children,
}: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={WIDTH * 0.75}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => void (swiping.current = true)}
      onSwipeableClose={() => void (swiping.current = false)}
      onSwipeableWillOpen={() => {
        onSwiped();
        // The list reuses this row for someone else.
        row.current?.close();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon of={icon} color="onFill" />
          <Text variant="tag" color="onFill" numberOfLines={1}>
            {title}
          </Text>
        </View>
      )}
    >
      {children(press => () => {
        if (!swiping.current) press();
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    backgroundColor: tints.grey,
  },
});
