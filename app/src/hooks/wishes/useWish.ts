import type { Wish } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import type { Failure } from '../../services/failure';

interface ResolvedWish {
  /** Undefined until known; null for a wish that this user may not see. */
  wish: Wish | null | undefined;
  error: Failure | undefined;
  refetch(): unknown;
}

/** A message holds only a wish's id: each viewer asks the server what they may see of it. */
export function useWish(id: string | null | undefined): ResolvedWish {
  const { currentData, error, refetch } = wishesApi.useGetWishQuery(
    id ? { params: { id } } : skipToken,
  );
  const failure = error as Failure | undefined;
  const gone = failure?.code === 'wish_unavailable';
  return { wish: gone ? null : currentData, error: failure, refetch };
}
