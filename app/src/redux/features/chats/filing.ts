// Archiving a chat and marking it unread. Both show at once, and wait on the device for the server.
import type { Chat } from '@kith/protocol';
import type { AppThunk } from '../../thunk';
import { keptValue } from '../kept/keptSlice';

export type Filing = Pick<Chat, 'archived' | 'markedUnread'>;

/** By chat. */
export const unsentFilings = keptValue<Record<string, Filing>>('filings', {});

export const fileChat =
  (chatId: string, filing: Filing): AppThunk =>
  (dispatch, getState) => {
    const unsent = unsentFilings.select(getState());
    dispatch(
      unsentFilings.set({
        ...unsent,
        [chatId]: { ...unsent[chatId], ...filing },
      }),
    );
  };
