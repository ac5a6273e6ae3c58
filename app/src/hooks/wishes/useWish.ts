import type { Wish } from '@kith/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { errorCode } from '../../i18n/errorText';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { wishesApi } from '../../redux/features/wishes/wishesApi';
import { useAppDispatch, useAppSelector } from '../redux';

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

const { getWish } = wishesApi.endpoints;

const isGone = (error: unknown): boolean =>
  errorCode(error) === 'wish_unavailable';

/** A message holds only a wish's id: each viewer asks the server what they may see of it. */
export function useWish(id: string | null | undefined): ResolvedWish {
  const query = wishesApi.useGetWishQuery(id ? { params: { id } } : skipToken);
  return { wish: isGone(query.error) ? null : query.currentData, query };
}

/** For a wish's own screens. What a list holds of it shows meanwhile, and with no connection. */
export function useListedWish(id: string | undefined): ResolvedWish {
  const { wish, query } = useWish(id);
  const mine = wishesApi.useListMyWishesQuery().data?.wishes;
  const friends = wishesApi.useListFriendsWishesQuery().data?.wishes;
  if (wish !== undefined) return { wish, query };
  const listed = [...(mine ?? []), ...(friends ?? [])].find(
    one => one.id === id,
  );
  return { wish: listed, query: { ...query, currentData: listed } };
}

/** A wish in one line, for a preview or a quote. Null when there is no id. */
export function useWishText(id: string | null | undefined): string | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  // Every row of a list asks, and few hold a wish, so the query's own hook would cost too much.
  useEffect(
    () =>
      id
        ? dispatch(getWish.initiate({ params: { id } })).unsubscribe
        : undefined,
    [dispatch, id],
  );
  const select = useMemo(() => id && getWish.select({ params: { id } }), [id]);
  return useAppSelector(state => {
    if (!select) return null;
    const { data, error } = select(state);
    if (isGone(error)) return t('wishes.unavailable');
    return data?.title ?? t('wishes.wish');
  });
}

export const useIsMine = (wish: Wish | null | undefined): boolean =>
  useAppSelector(selectUserId) === wish?.ownerId;
