import { useEffect, useState } from 'react';
import { syncBooks } from '../../redux/features/circle/bookThunks';
import { useGetCircleQuery } from '../../redux/features/circle/circleApi';
import {
  selectConnection,
  selectIsForeground,
} from '../../redux/features/connection/connectionSlice';
import { useAppDispatch, useAppSelector } from '../redux';

/** Mounted once while signed in: it keeps names at hand, and matches the book on each return. */
export function useBookSync(): void {
  const dispatch = useAppDispatch();
  const [known] = useState(() => new Map<string, string | null>());
  const present = useAppSelector(
    state =>
      selectIsForeground(state) &&
      ['syncing', 'online'].includes(selectConnection(state)),
  );
  useGetCircleQuery();

  useEffect(() => {
    // The next return tries again, and the Circle's Refresh shows the cause.
    if (present) dispatch(syncBooks(known)).catch(() => {});
  }, [dispatch, known, present]);
}
