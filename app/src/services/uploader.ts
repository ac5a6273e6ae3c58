import { type Attachment, pathOf, routes } from '@kith/protocol';
import { HeadStart } from './media/headStart';
import { sendForm } from './media/sendForm';
import type { LocalAttachment, UploadContext, Uploader } from './uploadTypes';

const RESUMABLE_FROM_BYTES = 5 * 1024 * 1024;

async function sendItem(
  file: LocalAttachment,
  context: UploadContext,
): Promise<Attachment> {
  if (file.sizeBytes > RESUMABLE_FROM_BYTES) {
    const { sendResumable } = await import('./media/sendResumable');
    return sendResumable(file, context);
  }
  const { kind, fileName, key, mime } = file;
  const form = { ...routes.upload, fields: { kind, fileName }, key, mime };
  return sendForm(form, context);
}

const sendWithPoster: Uploader = async (file, context) => {
  const item = await sendItem(file, context);
  if (item.kind !== 'video' || !file.posterKey) return item;
  const poster = {
    method: routes.setPoster.method,
    path: pathOf(routes.setPoster, item),
    key: file.posterKey,
    mime: 'image/jpeg',
  };
  // A video is still worth sending without its poster.
  return sendForm(poster, { ...context, onProgress() {} }).catch(() => item);
};

export const uploader: Uploader = (file, context) =>
  HeadStart.takeOver(file.key, context) ?? sendWithPoster(file, context);
