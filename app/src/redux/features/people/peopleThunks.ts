import type { AppThunk } from '../../thunk';

export const needPeople =
  (ids: readonly string[]): AppThunk =>
  (_dispatch, _getState, { live }) =>
    live?.people.need(ids);
