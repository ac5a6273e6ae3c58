import type { KeyboardEvent, MouseEvent, ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { haptic } from '../../services/device/haptics';
import { TOUCH } from '../../theme';
import { Springy, type SpringyProps } from './Springy';

export interface TouchProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLongPress'
> {
  /** Needed unless it holds text that says what it does. */
  label?: string;
  onPress?: () => void;
  /** Also a right click, and the keyboard's menu key. */
  onLongPress?: () => void;
  /** How far it shrinks under a finger. */
  press?: SpringyProps['press'];
  /** While pressed its ground darkens, as a row's does, where others fade. */
  shaded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of all that can be tapped: a role, a thumb's size and a pressed look. */
export function Touch({
  label,
  role = 'button',
  press = 'row',
  shaded,
  style,
  onPress,
  onLongPress,
  disabled,
  ...rest
}: TouchProps): ReactElement {
  const styles = useStyles();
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
    <Springy
      {...rest}
      {...inBrowsers}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onLongPress={
        onLongPress &&
        (() => {
          haptic('hold');
          onLongPress();
        })
      }
      press={press}
      style={[styles.target, disabled && styles.disabled, style]}
      pressedStyle={shaded ? styles.shaded : styles.faded}
    />
  );
}

const useStyles = makeStyles(colors => ({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  faded: { opacity: 0.75 },
  shaded: { backgroundColor: colors.chip },
  disabled: { opacity: 0.45 },
}));
