import { type Attachment, mediaUrl, storableFileName } from '@kith/protocol';
import { pickedBytes } from '../device/pickedBytes';
import { type PickedFile, UNKNOWN_MIME } from '../device/pickedFile';
import type { LocalAttachment, UploadContext } from '../uploadTypes';
import type { LocalBytes } from './localBytes';
import { newFileKey, withSealedCopy } from './sealedBytes';
import { sendItem } from './sendItem';

/** Readers refuse a message that names anything else as a type. */
const bareMime = (mime: string): string =>
  /^[\w.+-]+\/[\w.+-]+/.exec(mime)?.[0] ?? UNKNOWN_MIME;

/** The server is told nothing but the size. */
const upload = (
  plain: PickedFile,
  key: string,
  context: UploadContext,
  resumeUrl?: string,
) =>
  withSealedCopy(plain, key, context.signal, async (sealed, secret) => {
    const { id } = await sendItem(
      {
        kind: 'sealed',
        key: sealed.uri,
        sizeBytes: sealed.size,
        fileName: 'sealed',
        mime: UNKNOWN_MIME,
        resumeUrl,
      },
      { ...context, files: pickedBytes },
    );
    return { id, secret };
  });

/** Encrypts and uploads a file and its thumbnail. Answers what the envelope says of them. */
export async function sendSealed(
  file: LocalAttachment,
  bytes: LocalBytes,
  context: UploadContext,
): Promise<Attachment> {
  // No key may encrypt other bytes, and a forward's may be downloaded anew.
  const begunWith = file.forwarded ? undefined : file.fileKey;
  const key = begunWith ?? newFileKey();
  const resumeUrl = begunWith && file.resumeUrl;
  const noting = {
    ...context,
    onResumeUrl: (url: string) => context.onResumeUrl(url, key),
  };
  const quietly = { ...context, onProgress() {}, onResumeUrl() {} };
  const { id, secret } = await upload(bytes.whole, key, noting, resumeUrl);
  const thumbnail =
    bytes.thumbnail && (await upload(bytes.thumbnail, newFileKey(), quietly));
  const { kind, width, height, durationMs } = file;
  return {
    id,
    url: mediaUrl(id),
    kind,
    fileName: storableFileName(file.fileName),
    mime: bareMime(file.mime),
    sizeBytes: bytes.whole.size,
    width,
    height,
    durationMs: durationMs && Math.round(durationMs),
    placeholder: file.forwarded?.placeholder,
    secret,
    thumbnail,
  };
}
