import { type Message, routes } from '@kith/protocol';
import type { SyncContext } from '../../context';
import type { SummarySync } from '../chats/summarySync';
import { historyChanged } from '../messages/messagesSlice';
import { savedApi } from '../saved/savedApi';
import type { PendingChange } from './outboxItem';

/** Resolves once the device holds the result, since until then the item stands for it. */
export async function sendChange(
  { http, dispatch }: SyncContext,
  summaries: SummarySync,
  item: PendingChange,
): Promise<unknown> {
  const { chatId } = item;
  const params = { id: item.messageId };
  const show = (message: Message) =>
    dispatch(historyChanged({ chatId, messages: [message], insert: false }));

  switch (item.kind) {
    case 'react': {
      const body = { emoji: item.emoji };
      return show(await http.call(routes.react, { params, body }));
    }
    case 'edit': {
      const body = { text: item.text, mentions: item.mentions };
      return show(await http.call(routes.editMessage, { params, body }));
    }
    case 'vote': {
      const body = { options: item.options };
      return show(await http.call(routes.vote, { params, body }));
    }
    case 'close':
      return show(await http.call(routes.endPoll, { params }));
    case 'pin':
      await http.call(item.pinned ? routes.pinMessage : routes.unpinMessage, {
        params,
      });
      return summaries.refresh(chatId);
    case 'save':
      await http.call(item.saved ? routes.addToSaved : routes.removeFromSaved, {
        params,
      });
      return dispatch(
        savedApi.endpoints.listSavedMessages.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    case 'delete':
      await http.call(routes.deleteMessage, {
        params,
        query: { for: item.scope },
      });
      return summaries.refresh(chatId);
  }
}
