import {
  chatIdFrom,
  kindFieldsOf,
  ownTextOf,
  type SendMessage,
} from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import type { SyncContext } from '../../context';
import type { Sealing } from '../sealing/sealing';
import { selectIsSealed } from '../sealing/sealingSelectors';
import type { PendingSend } from './outboxItem';
import { uploadAttachments } from './uploads';

/** Uploads an item's files. Answers how to make its send, which in a sealed chat may have to wait for a key. */
export async function prepareSend(
  context: SyncContext,
  sealing: Sealing,
  item: PendingSend,
): Promise<() => Promise<SendMessage>> {
  const {
    id: clientId,
    chatId,
    forwardedFromId,
    mentions,
    quotedMessageId,
  } = item;
  const isSealed = (id: string) =>
    selectIsSealed(context.getState(), chatIdFrom(id));
  const involvesSealed = () =>
    isSealed(chatId) || isSealed(forwardedFromId ?? chatId);
  const hasFiles =
    item.attachments.length + item.forwardedAttachments.length > 0;
  if (hasFiles && involvesSealed()) throw new FailureError('chat_sealed');
  const attachmentIds = await uploadAttachments(context, item);

  return async () => {
    if (forwardedFromId && !involvesSealed()) {
      return {
        clientId,
        chatId,
        forwardedFromId,
        forwardedText: item.text ?? '',
      };
    }
    const content = {
      text: ownTextOf(item),
      mentions,
      quotedMessageId,
      ...kindFieldsOf(item),
      ...(forwardedFromId && { forwarded: true as const }),
    };
    if (!isSealed(chatId)) {
      return { clientId, chatId, ...content, attachmentIds };
    }
    if (hasFiles) throw new FailureError('chat_sealed');
    const sealer = await sealing.sealer();
    return {
      clientId,
      chatId,
      sealed: await sealer.seal(chatId, clientId, {
        ...content,
        attachments: [],
      }),
    };
  };
}
