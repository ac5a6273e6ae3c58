import { SYNC_HEADS, type ChatHead } from '@kith/protocol';
import type { RootState } from '../../state';
import { selectChatsByActivity } from './chatSelectors';

export const headsOf = (state: RootState): ChatHead[] =>
  selectChatsByActivity(state)
    .slice(0, SYNC_HEADS)
    .map(({ id, rev, lastSeq, lastMessage }) => {
      // A page or an ack can be ahead of the summary.
      const held = state.messages.byChat[id]?.latest.messages.at(-1);
      const last = held && held.seq > lastSeq ? held : lastMessage;
      return {
        chatId: id,
        rev,
        lastSeq,
        lastMessage: last && { seq: last.seq, createdAt: last.createdAt },
      };
    });
