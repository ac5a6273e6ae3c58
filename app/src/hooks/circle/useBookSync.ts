import { useEffect, useState } from 'react';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { syncBooks } from '../../redux/features/circle/bookThunks';
import {
  selectConnection,
  selectIsForeground,
} from '../../redux/features/connection/connectionSlice';
import { inBackground } from '../../services/scheduling';
import { useAppDispatch, useAppSelector } from '../redux';
import { useServerHasLevel } from '../useServerHasLevel';

/**
 * Mounted once while signed in: it matches the book on each return, and at each
 * request, which may come from someone in it who has just joined.
 */
export function useBookSync(): void {
  const dispatch = useAppDispatch();
  const [known] = useState(() => new Map<string, string | null>());
  const present = useAppSelector(
    state =>
      selectIsForeground(state) &&
      ['syncing', 'online'].includes(selectConnection(state)),
  );
  const requests = useAppSelector(state =>
    [...selectRequestIds(state)].sort().join(),
  );
  // Once the server is known to keep typed numbers, they are handed over.
  const keepsTyped = useServerHasLevel(2);

  useEffect(() => {
    // The next return tries again, and the Circle's Refresh shows the cause.
    if (present) inBackground(dispatch(syncBooks(known)));
  }, [dispatch, known, present, requests, keepsTyped]);
}
