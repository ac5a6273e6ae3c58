import {
  lastActiveAt,
  SYNC_HEADS,
  type Chat,
  type ChatHead,
} from '@kith/protocol';

export const headsOf = (chats: Record<string, Chat>): ChatHead[] =>
  Object.values(chats)
    .sort((a, b) => Date.parse(lastActiveAt(b)) - Date.parse(lastActiveAt(a)))
    .slice(0, SYNC_HEADS)
    .map(({ id, rev, lastSeq, lastMessage }) => ({
      chatId: id,
      rev,
      lastSeq,
      lastMessage: lastMessage && {
        seq: lastMessage.seq,
        createdAt: lastMessage.createdAt,
      },
    }));
