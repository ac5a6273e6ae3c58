import type { RootState } from '../../state';
import { selectCachedAnswer } from './cacheSlice';

interface Endpoint<Data> {
  name: string;
  select(input: undefined): (state: RootState) => { data?: Data };
}

/**
 * Makes a selector for a kept read that takes no input. The device's copy stands in
 * until a screen has asked for it: in a start's first frame, and in the background.
 */
export function keptAnswer<Data>(
  endpoint: Endpoint<Data>,
): (state: RootState) => Data | undefined {
  const select = endpoint.select(undefined);
  const key = `${endpoint.name}(undefined)`;
  return state =>
    select(state).data ??
    (selectCachedAnswer(state, key)?.data as Data | undefined);
}
