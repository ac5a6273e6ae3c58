import { useCallback } from 'react';
import type * as thunks from '../../redux/features/sealing/sealingThunks';
import type { AppThunk } from '../../redux/thunk';
import { useAppDispatch } from '../redux';

type Act = <T>(
  pick: (all: typeof thunks) => AppThunk<Promise<T>>,
) => Promise<T>;

/** Does something about sealed chats, and loads the cryptography only then. */
export function useSealing(): Act {
  const dispatch = useAppDispatch();
  return useCallback<Act>(
    async pick =>
      dispatch(
        pick(await import('../../redux/features/sealing/sealingThunks')),
      ),
    [dispatch],
  );
}
