import { routes, type Route } from '@kith/protocol';
import { isRetryable, toFailure } from '../../../services/failure';
import type { SyncContext } from '../../context';
import { answerCached, answerDropped } from './cacheSlice';

/**
 * Rids the device of stale answers that no screen is fetching, so that what
 * others have deleted leaves it too. Lists are fetched again; the rest is dropped.
 */
export async function refreshCache(context: SyncContext): Promise<void> {
  const { http, dispatch, getState } = context;
  for (const key of Object.keys(getState().cache)) {
    const { cache, api } = getState();
    const held = cache[key];
    if (!held?.missed || api.queries[key]?.status === 'pending') continue;
    const route = held.routeName && routes[held.routeName];
    if (!route) {
      dispatch(answerDropped(key));
      continue;
    }
    try {
      const data: unknown = await http.call(route as Route, {} as never);
      // What changed during the call is left to the next round.
      if (getState().cache[key] === held) {
        dispatch(answerCached({ key, answer: { ...held, data, missed: 0 } }));
      }
    } catch (error) {
      if (!isRetryable(toFailure(error))) dispatch(answerDropped(key));
    }
  }
}
