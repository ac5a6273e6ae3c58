import { FailureError } from '../../../services/failure';
import type { AppThunk } from '../../thunk';

/** Resolves once the app could end and lose nothing that the store holds. */
export const saveAll =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { persistence }) =>
    persistence
      .flush()
      .catch(() => Promise.reject(new FailureError('device_storage')));
