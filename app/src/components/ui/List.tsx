import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ListCell } from './ListCell';
import { TabBarInset, useTabBarInset } from './tabBarInset';

// FlashList would otherwise hold its place, and leave a new first row out of view.
const STAY_AT_TOP = { disabled: true };

// Its first screen is otherwise drawn and measured two rows at a time.
const ALL_AT_ONCE = { initialDrawBatchSize: 16 };

/** Every long list of the app. It draws only the rows in view. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const inset = useTabBarInset();
  const given = props.contentContainerStyle;
  const clear = useMemo(() => {
    if (inset === 0) return given;
    const style = StyleSheet.flatten(given);
    const own = Number(style?.paddingBottom ?? 0);
    return { ...style, paddingBottom: own + inset };
  }, [given, inset]);
  return (
    <TabBarInset value={0}>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={STAY_AT_TOP}
        overrideProps={ALL_AT_ONCE}
        keyboardShouldPersistTaps="handled"
        {...props}
        contentContainerStyle={clear}
      />
    </TabBarInset>
  );
}
