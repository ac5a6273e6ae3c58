import { useEffect } from 'react';

const SCREENFUL = 30;

interface Paged {
  hasNextPage: boolean;
  isFetching: boolean;
  isError: boolean;
  fetchNextPage(): unknown;
}

/** A sealed chat answers with the first that it finds, which may be too few to scroll for more. */
export function useFirstPageFilled(
  { hasNextPage, isFetching, isError, fetchNextPage }: Paged,
  count: number,
): void {
  const wanted = hasNextPage && !isFetching && !isError && count < SCREENFUL;
  useEffect(() => {
    if (wanted) void fetchNextPage();
  }, [wanted, count, fetchNextPage]);
}
