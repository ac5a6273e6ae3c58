import { useEffect, useMemo, useRef } from 'react';
import { useSharedInfiniteQuery } from '../../redux/features/media/sharedApi';
import {
  entriesOf,
  type SharedEntry,
  type SharedKind,
} from '../../redux/features/media/sharedEntries';
import { useFirstPageFilled } from '../useFirstPageFilled';
import { useChat } from '../chats/useChat';
import { useCurrentMessages } from '../useCurrentMessages';

interface Shared {
  currentData?: SharedEntry[];
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
  loadMore(): void;
}

/** A chat's media, files or links, newest first, kept up with the chat. */
export function useShared(chatId: string, kind: SharedKind): Shared {
  const shared = useSharedInfiniteQuery({ chatId, kind });
  const {
    currentData,
    error,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = shared;

  const rev = useChat(chatId)?.rev;
  const fetchedRev = useRef(rev);
  useEffect(() => {
    if (isFetching || rev === fetchedRev.current) return;
    fetchedRev.current = rev;
    void refetch();
  }, [rev, isFetching, refetch]);

  const messages = useCurrentMessages(
    currentData?.pages.flatMap(page => page.messages) ?? [],
  );
  useFirstPageFilled(shared, messages.length);
  const entries = useMemo(
    () => currentData && messages.flatMap(message => entriesOf(message, kind)),
    [currentData, messages, kind],
  );
  const loadMore = () => void (hasNextPage && fetchNextPage());
  return { currentData: entries, error, isFetching, refetch, loadMore };
}
