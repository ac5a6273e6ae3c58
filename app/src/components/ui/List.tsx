import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

interface CellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

const CELL = { dataSet: { cell: '' } };

/**
 * The list reuses its rows, which leaves them in any order in a page. This
 * tells Tab and screen readers the order on screen; index.html turns it on.
 */
function BrowserCell({ index, style, ...rest }: CellProps): ReactElement {
  const order = { readingOrder: String(index + 1) } as ViewStyle;
  return <View {...rest} {...CELL} style={[style, order]} />;
}

// FlashList would otherwise hold its place, and leave a new first row out of view.
const STAY_AT_TOP = { disabled: true };

/** Every long list of the app. It draws only the rows in view. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Platform.OS === 'web' ? BrowserCell : undefined}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
