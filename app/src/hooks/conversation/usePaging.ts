import { useCallback, useEffect, useMemo, useState } from 'react';
import { selectConnection } from '../../redux/features/connection/connectionSlice';
import {
  loadNewer,
  loadOlder,
} from '../../redux/features/messages/messageThunks';
import { reportIfFault } from '../../services/failure';
import { useAppDispatch, useAppSelector } from '../redux';

const LOADS = { older: loadOlder, newer: loadNewer };

export interface Paging {
  loading: boolean;
  failed: boolean;
  load(): void;
}

/** One end of the history. A failure holds until Retry, or until the connection is back. */
export function usePaging(chatId: string, end: keyof typeof LOADS): Paging {
  const dispatch = useAppDispatch();
  const [failed, setFailed] = useState(false);
  const [loading, setLoading] = useState(false);
  const online = useAppSelector(state => selectConnection(state) === 'online');
  useEffect(() => {
    if (online) setFailed(false);
  }, [online]);
  const load = useCallback(() => {
    setFailed(false);
    setLoading(true);
    dispatch(LOADS[end](chatId))
      .catch(error => {
        reportIfFault(error);
        setFailed(true);
      })
      .finally(() => setLoading(false));
  }, [dispatch, chatId, end]);
  return useMemo(() => ({ loading, failed, load }), [loading, failed, load]);
}
