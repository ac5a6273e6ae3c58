import type { Attachment } from '@kith/protocol';
import type { ReactElement } from 'react';
import { tileOf } from '../../services/media/renditions';
import { isVisual } from '../../utils/media/picks';
import { Tile } from './Tile';

/** For a quote. A file or a voice note has none. */
export function AttachmentThumbnail({
  attachment,
  messageId,
  size,
}: {
  attachment: Attachment;
  messageId: string;
  size: number;
}): ReactElement | null {
  if (!isVisual(attachment)) return null;
  const shape = { width: size, height: size, flexGrow: 0, borderRadius: 6 };
  return (
    <Tile
      item={attachment}
      uri={tileOf(attachment, messageId)}
      disc={22}
      style={shape}
    />
  );
}
