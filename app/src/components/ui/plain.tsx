// The parts of a list's rows. On a phone they are React Native's own. In a
// browser they are bare elements, which cost a fraction of react-native-web's.
import type { ComponentType, Ref } from 'react';
import {
  Text,
  type TextProps,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { Touch, type TouchProps } from './Touch';

export interface PlainViewProps extends Pick<
  ViewProps,
  | 'style'
  | 'children'
  | 'role'
  | 'accessible'
  | 'collapsable'
  | 'aria-label'
  | 'aria-hidden'
> {
  ref?: Ref<View>;
}

export type PlainTextProps = Pick<
  TextProps,
  'style' | 'children' | 'numberOfLines' | 'allowFontScaling'
>;

/** To hold absolute children, it needs `position: 'relative'`. */
export const PlainView: ComponentType<PlainViewProps> = View;

/** It holds strings, and no other Text. */
export const PlainText: ComponentType<PlainTextProps> = Text;

/** A button with nothing in it. */
export const PlainButton: ComponentType<
  Pick<TouchProps, 'label' | 'onPress' | 'style'>
> = Touch;

/** Fills a positioned parent. A browser lays out a change inside it with no look at the page around. */
export const selfContained: ViewStyle = { flex: 1 };
