import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { StyleSheet, View } from 'react-native';
import { useFollowing } from '../../hooks/conversation/useFollowing';
import { useJumps } from '../../hooks/conversation/useJumps';
import { useOnSend } from '../../hooks/conversation/useOnSend';
import { usePaging } from '../../hooks/conversation/usePaging';
import { useReading } from '../../hooks/conversation/useReading';
import { useRows } from '../../hooks/conversation/useRows';
import type { Place, Target } from '../../hooks/conversation/useThreadPlace';
import { useThrottled } from '../../hooks/conversation/useThrottled';
import type { UnreadMark } from '../../hooks/conversation/useUnreadMark';
import { useWatching } from '../../hooks/useInSight';
import { useAppSelector } from '../../hooks/redux';
import { useSteady } from '../../hooks/useSteady';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import type { ThreadScroll, ThreadView } from '../../types/threadView';
import {
  newestSeqUpTo,
  oldestSeqFrom,
  type Row,
} from '../../redux/features/conversation/rows';
import { JumpButton } from './JumpButton';
import { MessageRow } from './MessageRow';
import { Selectable } from './Selectable';
import { SwipeToQuote } from './SwipeToQuote';
import {
  DayLine,
  FoldedLine,
  Intro,
  NoticeLine,
  PageEdge,
  UnreadLine,
} from './ThreadLines';
import { ThreadList } from './ThreadList';

/** The next page is asked for this many rows before it is needed. */
const PAGE_AHEAD = 25;
const FAR_FROM_END = 160;

interface Props {
  chatId: string;
  unread: UnreadMark | null;
  place: Place;
  moving: boolean;
  goTo(target: Target): void;
}

/** The thread. It pages both ways, and marks as read what is on screen. */
function Messages({
  chatId,
  unread,
  place,
  moving,
  goTo,
}: Props): ReactElement {
  const t = useTranslate();
  const list = useRef<ThreadView>(null);
  const watching = useWatching();
  const thread = useAppSelector(state => selectThread(state, chatId));
  const { hasOlder, hasNewer } = thread;
  const { rows, unfold } = useRows(chatId, thread, unread?.after ?? null);
  const markSeen = useReading(chatId, place, unread);
  const older = usePaging(chatId, 'older');
  const newer = usePaging(chatId, 'newer');
  const toLatest = (): void => goTo('latest');
  const [far, setFar] = useState(false);

  const dividerIndex = rows.findLastIndex(row => row.type === 'unread');
  const unseen = useAppSelector(
    state =>
      unread !== null &&
      (selectChat(state, chatId)?.lastReadSeq ?? 0) <= unread.after,
  );
  const { following, trackScroll, keepUp } = useFollowing(list, {
    atStart:
      place.target === 'latest' ||
      (place.target === 'unread' && dividerIndex < 0),
    hasNewer,
    unseenIndex: unseen ? dividerIndex : -1,
  });
  useOnSend(chatId, () => following.current || toLatest());
  const { opening, flashingKey } = useJumps(list, following, {
    rows,
    place,
    dividerIndex,
  });

  const surveyedHeight = useRef(0);
  const surveySoon: () => void = useThrottled(() => {
    const view = list.current;
    if (!view || moving) return;
    const { startIndex, endIndex } = view.visibleIndices();
    if (endIndex < 0) return;
    const distance = view.distanceToEnd();
    const atBottom = !hasNewer && endIndex >= rows.length - 1;
    // A thread shorter than the screen never scrolls.
    if (atBottom && distance <= 0) following.current = true;
    setFar(!following.current && distance > FAR_FROM_END);
    // While rows are measured, the list's offset lags behind their places,
    // and what it takes for the lower half may lie below the screen.
    const height = view.height();
    const settled = following.current || height === surveyedHeight.current;
    surveyedHeight.current = height;
    if (!settled) surveySoon();
    const sureIndex = settled
      ? endIndex
      : Math.floor((startIndex + endIndex) / 2);
    if (watching) {
      markSeen({
        from: oldestSeqFrom(rows, startIndex),
        seq: newestSeqUpTo(rows, sureIndex),
        atBottom: atBottom && settled,
      });
    }
    if (hasOlder && !older.failed && startIndex < PAGE_AHEAD) older.load();
    if (hasNewer && !newer.failed && rows.length - endIndex < PAGE_AHEAD) {
      newer.load();
    }
  }, 120);
  useEffect(surveySoon, [
    surveySoon,
    thread,
    place,
    unread,
    watching,
    moving,
    older.failed,
    newer.failed,
  ]);

  const unreadCount = unread?.count ?? 0;
  const renderRow = useCallback(
    ({ item: row }: { item: Row }): ReactElement => {
      switch (row.type) {
        case 'intro':
          return <Intro chatId={chatId} />;
        case 'day':
          return <DayLine at={row.at} />;
        case 'unread':
          return <UnreadLine count={unreadCount} />;
        case 'notice':
          return <NoticeLine message={row.message} />;
        case 'folded':
          return <FoldedLine messageIds={row.messageIds} onShow={unfold} />;
        default:
          return (
            <Selectable item={row.item} own={row.type === 'own'}>
              <MessageRow
                item={row.item}
                own={row.type === 'own'}
                startsRun={row.startsRun}
                endsRun={row.endsRun}
                flashing={row.key === flashingKey}
              />
            </Selectable>
          );
      }
    },
    [chatId, unreadCount, unfold, flashingKey],
  );

  const topEdge = useMemo(
    () => <PageEdge more={hasOlder} {...older} />,
    [hasOlder, older],
  );

  const bottomEdge = useMemo(
    () => (hasNewer ? <PageEdge more {...newer} /> : null),
    [hasNewer, newer],
  );

  const onResize = useSteady(() => {
    if (!moving) keepUp();
    surveySoon();
  });
  const onScroll = useSteady((scroll: ThreadScroll) => {
    trackScroll(scroll);
    surveySoon();
  });

  return (
    <View
      role="region"
      testID="thread"
      aria-label={t('conversation.messages')}
      style={styles.fill}
    >
      <ThreadList
        ref={list}
        rows={rows}
        renderRow={renderRow}
        // The top edge keeps its height when it is empty, or the list would jump.
        header={topEdge}
        footer={bottomEdge}
        opening={opening}
        onResize={onResize}
        onScroll={onScroll}
      />
      {(far || hasNewer) && <JumpButton chatId={chatId} onPress={toLatest} />}
    </View>
  );
}

/** The gesture stands outside, so that no arrival renders it again. */
export const MessageList = memo(function MessageList(props: Props) {
  return (
    <SwipeToQuote>
      <Messages {...props} />
    </SwipeToQuote>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
