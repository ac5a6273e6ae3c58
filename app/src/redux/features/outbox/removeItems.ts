import type { Platform } from '../../../services/platform';
import { inBackground } from '../../../services/scheduling';
import type { StoreAccess } from '../../context';
import { itemsRemoved } from './outboxSlice';

/** Takes items out of the outbox, with the files that they held. */
export function removeItems(
  store: Pick<StoreAccess, 'getState'> & {
    dispatch(action: ReturnType<typeof itemsRemoved>): unknown;
  },
  platform: Platform,
  ids: string[],
): void {
  const { items } = store.getState().outbox;
  const held = ids.flatMap(id => items[id] ?? []);
  if (held.length === 0) return;
  store.dispatch(itemsRemoved(ids));
  const files = held.flatMap(one =>
    one.kind === 'send' ? one.attachments : [],
  );
  for (const key of files.flatMap(file => [file.key, file.posterKey])) {
    if (key) inBackground(platform.removeFile(key));
  }
}
