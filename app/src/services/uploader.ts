import { pathOf, routes } from '@kith/protocol';
import { pickedBytes } from './device/pickedBytes';
import { reportIfFault } from './failure';
import { HeadStart } from './media/headStart';
import { withLocalBytes } from './media/localBytes';
import { sendForm } from './media/sendForm';
import { sendItem } from './media/sendItem';
import type { Uploader } from './uploadTypes';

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
  const posted = await sendForm(poster, { ...context, onProgress() {} }).catch(
    reportIfFault,
  );
  return posted ?? item;
};

const sendCopy: Uploader = (file, context) =>
  withLocalBytes(file, context, ({ whole, thumbnail }) =>
    sendWithPoster(
      {
        ...file,
        key: whole.uri,
        sizeBytes: whole.size,
        posterKey: thumbnail?.uri,
      },
      { ...context, files: pickedBytes },
    ),
  );

export const uploader: Uploader = async (file, context) => {
  if (context.sealed) {
    const { sendSealed } = await import('./media/sendSealed');
    return withLocalBytes(file, context, bytes =>
      sendSealed(file, bytes, context),
    );
  }
  if (file.forwarded) return sendCopy(file, context);
  return HeadStart.takeOver(file.key, context) ?? sendWithPoster(file, context);
};
