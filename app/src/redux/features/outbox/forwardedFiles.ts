import { originalOf, thumbnailOf } from '../../../services/media/renditions';
import type { LocalAttachment } from '../../../services/uploadTypes';
import type { SyncContext } from '../../context';
import type { PendingSend } from './outboxItem';
import { itemsQueued } from './outboxSlice';

/** The server cannot copy files into or out of a sealed chat, so they become uploads of this device. */
export function takeOverFiles(
  { dispatch }: SyncContext,
  item: PendingSend,
): PendingSend {
  const { id, forwardedFromId: holder, forwardedAttachments } = item;
  if (!holder || forwardedAttachments.length === 0) return item;
  const attachments = forwardedAttachments.map((file, at): LocalAttachment => ({
    key: `${id}-${at}`,
    kind: file.kind,
    fileName: file.fileName,
    sizeBytes: file.sizeBytes,
    mime: file.mime,
    width: file.width,
    height: file.height,
    durationMs: file.durationMs,
    stripped: true,
    forwarded: {
      original: originalOf(file, holder),
      thumbnail: thumbnailOf(file, holder),
      placeholder: file.placeholder,
    },
  }));
  const taken = { ...item, attachments, forwardedAttachments: [] };
  dispatch(itemsQueued([taken]));
  return taken;
}
