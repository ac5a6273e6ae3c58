import { type Attachment, findLinks, type Message } from '@kith/protocol';
import { useEffect, useMemo, useRef } from 'react';
import {
  type SharedKind,
  useSharedInfiniteQuery,
} from '../../redux/features/media/sharedApi';
import { isVisual } from '../../utils/media/picks';
import { useChat } from '../chats/useChat';
import { useCurrentMessages } from '../useCurrentMessages';

export type SharedEntry = { key: string; message: Message } & (
  { item: Attachment; href?: undefined } | { item?: undefined; href: string }
);

function entriesOf(message: Message, kind: SharedKind): SharedEntry[] {
  if (kind === 'links') {
    const hrefs = new Set(findLinks(message.text ?? '').map(link => link.href));
    return [...hrefs].map(href => ({ key: message.id + href, message, href }));
  }
  return message.attachments
    .filter(item => (kind === 'media' ? isVisual(item) : item.kind === 'file'))
    .map(item => ({ key: message.id + item.id, message, item }));
}

interface Shared {
  currentData?: SharedEntry[];
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
  loadMore(): void;
}

/** A chat's media, files or links, newest first, kept up with the chat. */
export function useShared(chatId: string, kind: SharedKind): Shared {
  const {
    currentData,
    error,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
  } = useSharedInfiniteQuery({ chatId, kind });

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
  const entries = useMemo(
    () => currentData && messages.flatMap(message => entriesOf(message, kind)),
    [currentData, messages, kind],
  );
  const loadMore = () => void (hasNextPage && fetchNextPage());
  return { currentData: entries, error, isFetching, refetch, loadMore };
}
