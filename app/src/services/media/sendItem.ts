import { type Attachment, routes } from '@kith/protocol';
import type { UploadContext, UploadItem } from '../uploadTypes';
import { sendForm } from './sendForm';

const RESUMABLE_FROM_BYTES = 5 * 1024 * 1024;

export async function sendItem(
  file: UploadItem,
  context: UploadContext,
): Promise<Attachment> {
  if (file.sizeBytes > RESUMABLE_FROM_BYTES) {
    const { sendResumable } = await import('./sendResumable');
    return sendResumable(file, context);
  }
  const { kind, fileName, key, mime } = file;
  const form = { ...routes.upload, fields: { kind, fileName }, key, mime };
  return sendForm(form, context);
}
