import {
  chatIdFrom,
  kindFieldsOf,
  ownTextOf,
  type SendMessage,
} from '@kith/protocol';
import { FailureError } from '../../../services/failure';
import type { SyncContext } from '../../context';
import { sealedFileOf } from '../sealing/content';
import type { Sealing } from '../sealing/sealing';
import { selectIsSealed } from '../sealing/sealingSelectors';
import { takeOverFiles } from './forwardedFiles';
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
  const own = involvesSealed() ? takeOverFiles(context, item) : item;
  const files = await uploadAttachments(context, own);

  return async () => {
    if (forwardedFromId && files.length === 0 && !involvesSealed()) {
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
      const attachmentIds = files.map(file => file.uploadedId!);
      return { clientId, chatId, ...content, attachmentIds };
    }
    const attachments = files.flatMap(({ sealed }) => sealed ?? []);
    const wanted = own.attachments.length + own.forwardedAttachments.length;
    // The chat was sealed meanwhile, so its files go again.
    if (attachments.length < wanted) throw new FailureError('stale_key');
    const sealer = await sealing.sealer();
    return {
      clientId,
      chatId,
      sealed: await sealer.seal(chatId, clientId, {
        ...content,
        attachments: attachments.map(sealedFileOf),
      }),
    };
  };
}
