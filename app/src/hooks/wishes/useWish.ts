import type { Wish } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { errorCode } from '../../i18n/errorText';
import { wishesApi } from '../../redux/features/wishes/wishesApi';

interface ResolvedWish {
  /** Undefined until known; null for a wish that this user may not see. */
  wish: Wish | null | undefined;
  query: {
    currentData?: Wish;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
}

/** A message holds only a wish's id: each viewer asks the server what they may see of it. */
export function useWish(id: string | null | undefined): ResolvedWish {
  const query = wishesApi.useGetWishQuery(id ? { params: { id } } : skipToken);
  const gone = errorCode(query.error) === 'wish_unavailable';
  return { wish: gone ? null : query.currentData, query };
}
