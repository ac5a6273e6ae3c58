import type { Attachment } from '@kith/protocol';
import { withLocalFile } from '../device/localFiles';
import { outboxFiles } from '../device/outboxFiles';
import type { PickedFile } from '../device/pickedFile';
import type { LocalAttachment, UploadContext } from '../uploadTypes';
import { mediaCache } from './mediaCache';

export interface LocalBytes {
  whole: PickedFile;
  thumbnail?: PickedFile;
}

/** A forward's are downloaded, and opened if they are sealed. */
async function urisOf(
  { key, posterKey, forwarded }: LocalAttachment,
  { signal }: UploadContext,
) {
  if (!forwarded) {
    const poster = posterKey && (await outboxFiles.previewUri(posterKey));
    return { whole: await outboxFiles.previewUri(key), thumbnail: poster };
  }
  const { original, thumbnail } = forwarded;
  return {
    whole: await mediaCache.fetch(original, { signal }),
    thumbnail: thumbnail && (await mediaCache.fetch(thumbnail, { signal })),
  };
}

/** Lends the bytes of a file that is to be sent, and of its thumbnail. */
export async function withLocalBytes(
  file: LocalAttachment,
  context: UploadContext,
  send: (bytes: LocalBytes) => Promise<Attachment>,
): Promise<Attachment> {
  const uris = await urisOf(file, context);
  return withLocalFile(uris.whole, whole =>
    uris.thumbnail
      ? withLocalFile(uris.thumbnail, thumbnail => send({ whole, thumbnail }))
      : send({ whole }),
  );
}
