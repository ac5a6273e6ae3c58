import type { AppThunk } from '../../thunk';

/** For Retry and pull to refresh: reconnects and catches up without waiting. */
export const requestSync =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { live }) => {
    live?.link.wake();
    await live?.account.sync();
  };
