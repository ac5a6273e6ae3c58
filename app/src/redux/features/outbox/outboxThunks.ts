import {
  type Content,
  contentProblem,
  kindFieldsOf,
  LIMITS,
  parseMessageId,
  textOf,
  type Mention,
  type Message,
} from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { RootState } from '../../state';
import type { AppThunk } from '../../thunk';
import { selectQuoted } from '../messages/messageSelectors';
import {
  type Change,
  EMPTY_SEND,
  type OutboxItem,
  type PendingSend,
} from './outboxItem';
import { selectOutbox } from './outboxSelectors';
import { itemRetried, itemsQueued, itemsRemoved } from './outboxSlice';
import { removeItems } from './removeItems';

/** Resolves once the item is on the device. */
export type Queueing = AppThunk<Promise<void>>;

type Unqueued<T> = Omit<T, 'id' | 'order' | 'createdAt' | 'error'>;
type Intent = Unqueued<PendingSend> | (Change & { chatId: string });

export interface Outgoing extends Content<LocalAttachment> {
  chatId: string;
  quotedMessageId?: string | null;
}

/** Writes under way, by store and content. Taps before the composer clears are one send. */
const storing = new WeakMap<object, Map<string, Promise<void>>>();

const enqueue =
  (intents: Intent[]): Queueing =>
  async (dispatch, getState, { platform, persistence }) => {
    const last = selectOutbox(getState()).at(-1)?.order ?? 0;
    // The clock only keeps two tabs from taking the same number.
    const first = Math.max(last + 1, Date.now());
    const items = intents.map((intent, index): OutboxItem => ({
      ...intent,
      id: platform.uuid(),
      order: first + index,
      createdAt: new Date().toISOString(),
      error: null,
    }));
    dispatch(itemsQueued(items));
    try {
      await persistence.flush();
    } catch {
      const ids = items.map(({ id }) => id);
      // If it has gone out meanwhile, nothing was lost.
      if (!ids.some(id => id in getState().outbox.items)) return;
      dispatch(itemsRemoved(ids));
      throw new FailureError('device_storage');
    }
  };

function checkContent(content: Content) {
  const problem = contentProblem(content);
  if (problem) throw new FailureError(problem);
}

const sendOf = (state: RootState, one: Outgoing): Unqueued<PendingSend> => ({
  ...EMPTY_SEND,
  chatId: one.chatId,
  chatTitle: state.chats.byId[one.chatId]?.title ?? null,
  text: textOf(one) || null,
  mentions: one.mentions ?? [],
  quotedMessageId: one.quotedMessageId ?? null,
  ...kindFieldsOf(one),
  attachments: one.attachments ?? [],
});

/** What a message cannot hold goes in further ones, with no words of their own. */
function inAlbums(outgoing: Outgoing): Outgoing[] {
  const { chatId, attachments = [] } = outgoing;
  const most = LIMITS.attachmentsPerMessage;
  const albums: Outgoing[] = [
    { ...outgoing, attachments: attachments.slice(0, most) },
  ];
  for (let at = most; at < attachments.length; at += most) {
    albums.push({ chatId, attachments: attachments.slice(at, at + most) });
  }
  return albums;
}

export const sendMessage =
  (outgoing: Outgoing): Queueing =>
  async (dispatch, getState, engine) => {
    const albums = inAlbums(outgoing);
    albums.forEach(checkContent);
    const writes = storing.get(engine) ?? new Map<string, Promise<void>>();
    storing.set(engine, writes);
    const content = JSON.stringify(outgoing);
    if (!writes.has(content)) {
      const sends = albums.map(one => sendOf(getState(), one));
      const write = dispatch(enqueue(sends));
      writes.set(
        content,
        write.finally(() => writes.delete(content)),
      );
    }
    return writes.get(content);
  };

export const forwardMessage =
  (message: Message, chatIds: string[]): Queueing =>
  async (dispatch, getState) => {
    if (chatIds.length > LIMITS.forwardTargets) {
      throw new FailureError('invalid');
    }
    const content = { ...kindFieldsOf(message), text: message.text };
    const copies = chatIds.map(chatId => ({
      ...sendOf(getState(), { ...content, chatId }),
      forwardedFromId: message.id,
      forwardedAttachments: message.attachments,
    }));
    return dispatch(enqueue(copies));
  };

export const enqueueChange = (change: Change): Queueing =>
  enqueue([{ ...change, chatId: parseMessageId(change.messageId).chatId }]);

export const queueReaction = (
  messageId: string,
  emoji: string | null,
): Queueing => enqueueChange({ kind: 'react', messageId, emoji });

export const editMessage =
  (messageId: string, text: string, mentions?: Mention[]): Queueing =>
  async (dispatch, getState) => {
    const message = selectQuoted(getState(), messageId);
    checkContent({ ...message, text });
    return dispatch(enqueueChange({ kind: 'edit', messageId, text, mentions }));
  };

export const deleteMessage = (
  messageId: string,
  scope: 'me' | 'everyone',
): Queueing => enqueueChange({ kind: 'delete', messageId, scope });

export const retryItem =
  (id: string): AppThunk =>
  (dispatch, _getState, { live }) => {
    dispatch(itemRetried(id));
    live?.link.wake();
  };

/** Gives up a failed item, cancels an upload, or dismisses a refusal. */
export const discardItem =
  (id: string): AppThunk =>
  (dispatch, getState, { platform }) =>
    removeItems({ dispatch, getState }, platform, [id]);
