// Archiving a chat and marking it unread. Both show at once, and wait on the device for the server.
import type { Chat } from '@kith/protocol';
import type { Dispatch } from '@reduxjs/toolkit';
import type { RootState } from '../../state';
import { keptValue } from '../kept/keptSlice';

export type Filing = Pick<Chat, 'archived' | 'markedUnread'>;

/** By chat. */
export const unsentFilings = keptValue<Record<string, Filing>>('filings', {});

export const fileChat =
  (chatId: string, filing: Filing) =>
  (dispatch: Dispatch, getState: () => RootState): void => {
    const unsent = unsentFilings.select(getState());
    dispatch(
      unsentFilings.set({
        ...unsent,
        [chatId]: { ...unsent[chatId], ...filing },
      }),
    );
  };
