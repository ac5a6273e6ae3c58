import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './ListCell';

// FlashList would otherwise hold its place, and leave a new first row out of view.
const STAY_AT_TOP = { disabled: true };

// Its first screen is otherwise drawn and measured two rows at a time.
const ALL_AT_ONCE = { initialDrawBatchSize: 16 };

/** Every long list of the app. It draws only the rows in view. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={STAY_AT_TOP}
      overrideProps={ALL_AT_ONCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
