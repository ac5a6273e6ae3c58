// Chooses who answers a question about what messages say: the server, or for sealed chats the device.
import {
  type Failure,
  FailureError,
  toFailure,
} from '../../../services/failure';
import type { SyncContext } from '../../context';
import type { Engine } from '../../engine';
import type { RootState } from '../../state';
import type { Sealer } from './sealer';

/** The user's sealed chats: all, or the one that is named. */
export const selectSealedIds = (state: RootState, chatId?: string): string[] =>
  Object.keys(state.sealing.chats).filter(
    id => id === (chatId ?? id) && state.chats.byId[id],
  );

interface Ways<T> {
  onServer(context: SyncContext): Promise<T>;
  onDevice(context: SyncContext, sealer: Sealer): Promise<T>;
}

/** For an endpoint's `queryFn`. Without a chat, the question is about all of them. */
export async function lookingIn<T>(
  engine: unknown,
  chatId: string | undefined,
  { onServer, onDevice }: Ways<T>,
): Promise<{ data: T } | { error: Failure }> {
  try {
    const { live } = engine as Engine;
    if (!live) throw new FailureError('unauthorized');
    const { context, summaries, sealing } = live;
    const isKnown = (id: string) => id in context.getState().chats.byId;
    // A chat that the device has yet to hear of may be sealed.
    if (chatId && !isKnown(chatId)) {
      await summaries.refresh(chatId);
      if (!isKnown(chatId)) throw new FailureError('not_found');
    }
    const isSealed = selectSealedIds(context.getState(), chatId).length > 0;
    const data = isSealed
      ? await onDevice(context, await sealing.sealer())
      : await onServer(context);
    return { data };
  } catch (error) {
    return { error: toFailure(error) };
  }
}
