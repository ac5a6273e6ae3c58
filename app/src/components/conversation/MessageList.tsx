import { type Chat, tickOf } from '@kith/protocol';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  distanceToEnd,
  useFollowing,
} from '../../hooks/conversation/useFollowing';
import { useJumps } from '../../hooks/conversation/useJumps';
import { usePaging } from '../../hooks/conversation/usePaging';
import { useRows } from '../../hooks/conversation/useRows';
import type { Place, Target } from '../../hooks/conversation/useThreadPlace';
import { useThrottled } from '../../hooks/conversation/useThrottled';
import type { UnreadMark } from '../../hooks/conversation/useUnreadMark';
import { useWatching } from '../../hooks/conversation/useWatching';
import { useAppDispatch } from '../../hooks/redux';
import type { Thread } from '../../redux/features/messages/messageSelectors';
import { markSeen } from '../../redux/features/messages/messageThunks';
import { space } from '../../theme';
import {
  isStored,
  newestSeqUpTo,
  type Row,
} from '../../utils/conversation/rows';
import { JumpButton } from './JumpButton';
import { MessageRow } from './MessageRow';
import {
  DayLine,
  FoldedLine,
  Intro,
  NoticeLine,
  PageEdge,
  UnreadLine,
} from './ThreadLines';

/** The next page is asked for this many rows before it is needed. */
const PAGE_AHEAD = 25;
const FAR_FROM_END = 160;
const FROM_BOTTOM = { startRenderingFromBottom: true };

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => row.type;

interface Props {
  chat: Chat;
  thread: Thread;
  unread: UnreadMark | null;
  place: Place;
  moving: boolean;
  goTo(target: Target): void;
}

/** The thread. It pages both ways, and marks as read what is on screen. */
export const MessageList = memo(function MessageList({
  chat,
  thread,
  unread,
  place,
  moving,
  goTo,
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const list = useRef<FlashListRef<Row>>(null);
  const watching = useWatching();
  const { hasOlder, hasNewer } = thread;
  const { rows, unfold } = useRows(chat, thread, unread?.after ?? null);
  const older = usePaging(chat.id, 'older');
  const newer = usePaging(chat.id, 'newer');
  const [far, setFar] = useState(false);

  const dividerIndex = rows.findLastIndex(row => row.type === 'unread');
  const unseen = unread !== null && chat.lastReadSeq <= unread.after;
  const { following, trackScroll, keepUp } = useFollowing(list, {
    atStart:
      place.target === 'latest' ||
      (place.target === 'unread' && dividerIndex < 0),
    hasNewer,
    unseenIndex: unseen ? dividerIndex : -1,
  });
  const { opening, flashingKey } = useJumps(list, following, {
    rows,
    place,
    dividerIndex,
  });

  const surveySoon = useThrottled(() => {
    const view = list.current;
    if (!view || moving) return;
    const { startIndex, endIndex } = view.computeVisibleIndices();
    if (endIndex < 0) return;
    const distance = distanceToEnd(view);
    const atBottom = !hasNewer && endIndex >= rows.length - 1;
    // A thread shorter than the screen never scrolls.
    if (atBottom && distance <= 0) following.current = true;
    setFar(!following.current && distance > FAR_FROM_END);
    if (watching) {
      dispatch(
        markSeen(chat.id, { seq: newestSeqUpTo(rows, endIndex), atBottom }),
      );
    }
    if (hasOlder && !older.failed && startIndex < PAGE_AHEAD) older.load();
    if (hasNewer && !newer.failed && rows.length - endIndex < PAGE_AHEAD) {
      newer.load();
    }
  }, 120);
  useEffect(surveySoon, [
    surveySoon,
    thread,
    watching,
    moving,
    older.failed,
    newer.failed,
  ]);

  function renderRow({ item: row }: { item: Row }): ReactElement {
    switch (row.type) {
      case 'intro':
        return <Intro chatId={chat.id} />;
      case 'day':
        return <DayLine at={row.at} />;
      case 'unread':
        return <UnreadLine count={unread?.count ?? 0} />;
      case 'notice':
        return <NoticeLine message={row.message} />;
      case 'folded':
        return <FoldedLine messageIds={row.messageIds} onShow={unfold} />;
      default: {
        const { said, startsRun } = row;
        const own = row.type === 'own';
        return (
          <MessageRow
            said={said}
            own={own}
            startsRun={startsRun}
            tick={own && isStored(said) ? tickOf(said, chat) : undefined}
            flashing={row.key === flashingKey}
          />
        );
      }
    }
  }

  function onResize(): void {
    if (!moving) keepUp();
    surveySoon();
  }

  return (
    <View
      role="region"
      aria-label={t('conversation.messages')}
      style={styles.fill}
      onLayout={onResize}
    >
      <FlashList
        {...opening}
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={FROM_BOTTOM}
        // The top edge keeps its height when it is empty, or the list would jump.
        ListHeaderComponent={<PageEdge more={hasOlder} {...older} />}
        ListFooterComponent={hasNewer ? <PageEdge more {...newer} /> : null}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLoad={surveySoon}
        onContentSizeChange={onResize}
        onScroll={({ nativeEvent }) => {
          trackScroll(nativeEvent);
          surveySoon();
        }}
      />
      {(far || hasNewer) && (
        <JumpButton count={chat.unreadCount} onPress={() => goTo('latest')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: space.sm },
});
