import { characterCount, LIMITS, type Message } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { searchApi } from '../../redux/features/search/searchApi';
import { useCurrentMessages } from '../useCurrentMessages';
import { useFirstPageFilled } from '../useFirstPageFilled';

const DEBOUNCE_MS = 300;

export interface MessageSearch {
  /** What the results are for. Empty while too little is typed. */
  query: string;
  messages: Message[];
  loading: boolean;
  error: unknown;
  loadMore(): void;
  retry(): void;
}

export function useMessageSearch(
  typed: string,
  within: { chatId?: string; senderId?: string },
): MessageSearch {
  const wanted =
    characterCount(typed.trim()) >= LIMITS.searchMinimum ? typed.trim() : '';
  const [debounced, setDebounced] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(wanted), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const search = searchApi.useSearchInfiniteQuery(
    debounced ? { q: debounced, ...within } : skipToken,
  );
  const found = useCurrentMessages(
    search.currentData?.pages.flatMap(page => page.results) ?? [],
  );
  useFirstPageFilled(search, found.length);
  const loading = search.isFetching || debounced !== wanted;
  const next = (): void => void search.fetchNextPage();
  return {
    query: wanted && (debounced || wanted),
    messages: found,
    loading,
    error: loading ? undefined : search.error,
    loadMore: () => search.hasNextPage && !loading && !search.isError && next(),
    retry: () => (search.hasNextPage ? next() : search.refetch()),
  };
}
