import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSteady } from '../../hooks/useSteady';
import type { Row } from '../../redux/features/conversation/rows';
import { space } from '../../theme';
import type { Opening, ThreadScroll, ThreadView } from '../../types/threadView';
import { List } from '../ui/List';

const FROM_BOTTOM = { startRenderingFromBottom: true };

const keyOf = (row: Row): string => row.key;

/** A row is reused for one of the same build, so that little of it is made anew. */
function typeOf(row: Row): string {
  if (!('item' in row)) return row.type;
  if (row.item.attachments.length > 0) return `${row.type} media`;
  return row.item.quotedMessageId ? `${row.type} quote` : row.type;
}

function viewOf(list: () => FlashListRef<Row>): ThreadView {
  const height = (): number => list().getChildContainerDimensions().height;
  return {
    visibleIndices: () => list().computeVisibleIndices(),
    height,
    distanceToEnd: () =>
      list().getFirstItemOffset() +
      height() -
      list().getAbsoluteLastScrollOffset() -
      list().getWindowSize().height,
    overflowsFrom(index) {
      const row = list().getLayout(index);
      return !!row && height() - row.y > list().getWindowSize().height;
    },
    jumpToEnd: () => void list().scrollToEnd({ animated: false }),
    keepToEnd: () =>
      list().getNativeScrollRef()?.scrollToEnd({ animated: false }),
    scrollToIndex: (index, viewPosition) =>
      void list().scrollToIndex({ index, viewPosition }),
  };
}

interface Props {
  ref: Ref<ThreadView>;
  rows: Row[];
  renderRow(cell: { item: Row }): ReactElement;
  header: ReactElement;
  footer: ReactElement | null;
  /** With none, it begins at its end. */
  opening: Opening | undefined;
  /** The rows or the screen have a new size. */
  onResize(): void;
  onScroll(scroll: ThreadScroll): void;
}

/** A conversation's rows. What is on screen keeps its place when rows come and go. */
export function ThreadList({
  ref,
  rows,
  renderRow,
  header,
  footer,
  opening,
  onResize,
  onScroll,
}: Props): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useImperativeHandle(ref, () => viewOf(() => list.current!), []);
  const onScrolled = useSteady(
    ({ nativeEvent }: { nativeEvent: ThreadScroll }) => onScroll(nativeEvent),
  );
  // A new row is in view in the frame that draws it.
  const placed = useRef<Row[]>(null);
  const onRowsPlaced = useSteady(() => {
    if (placed.current !== rows) onResize();
    placed.current = rows;
  });
  return (
    <View style={styles.fill} onLayout={onResize}>
      <List
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={opening?.index}
        initialScrollIndexParams={opening && { viewOffset: -opening.top }}
        maintainVisibleContentPosition={FROM_BOTTOM}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        onCommitLayoutEffect={onRowsPlaced}
        onContentSizeChange={onResize}
        onScroll={onScrolled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.sm },
});
