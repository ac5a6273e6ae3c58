import type { Message } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import { savedApi, selectSaved } from '../../redux/features/saved/savedApi';
import { useAppSelector } from '../redux';
import { useServerHasLevel } from '../useServerHasLevel';

const NONE: Message[] = [];

interface Saved {
  /** False if the server keeps no such list. */
  offered: boolean;
  /** Copies, which may have changed since. */
  saved: Message[];
  query: {
    currentData?: unknown;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
}

export function useSaved(): Saved {
  const offered = useServerHasLevel(2);
  const query = savedApi.useListSavedMessagesQuery(undefined, {
    skip: !offered,
  });
  const listed = query.currentData?.messages ?? NONE;
  const saved = useAppSelector(
    state => selectSaved(state, listed),
    shallowEqual,
  );
  return { offered, saved, query };
}
