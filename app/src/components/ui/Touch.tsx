import type { KeyboardEvent, MouseEvent, ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../../theme';

export interface TouchProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLongPress'
> {
  /** Needed unless it holds text that says what it does. */
  label?: string;
  onPress?: () => void;
  /** Also a right click, and the keyboard's menu key. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be tapped: a role, a thumb's size and a pressed look. */
export function Touch({
  label,
  role = 'button',
  style,
  onPress,
  onLongPress,
  disabled,
  ...rest
}: TouchProps): ReactElement {
  const inBrowsers = {
    onContextMenu:
      onLongPress &&
      ((event: MouseEvent) => {
        event.preventDefault();
        onLongPress();
      }),
    // Only a real button reacts to the space bar by itself.
    onKeyDown(event: KeyboardEvent) {
      if (role === 'button' || event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...rest}
      {...inBrowsers}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress && (() => onLongPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.65 },
});
