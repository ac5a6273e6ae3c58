import type { ComponentType, ReactNode, Ref } from 'react';
import type { LayoutRectangle, View, ViewStyle } from 'react-native';

export interface CellProps {
  index: number;
  ref: Ref<View>;
  style: ViewStyle;
  onLayout(event: {
    nativeEvent: { layout: Pick<LayoutRectangle, 'width' | 'height'> };
  }): void;
  children: ReactNode;
}

/** What holds each row of a list. On a phone FlashList's own will do. */
export const ListCell: ComponentType<CellProps> | undefined = undefined;
