import type { Attachment } from '@kith/protocol';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useAppDispatch } from '../../hooks/redux';
import { viewed, viewInChat } from '../../redux/features/media/viewerSlice';
import { isVisual } from '../../utils/media/picks';
import { PlainView } from '../ui/plain';
import { Touch } from '../ui/Touch';
import { Album, bubbleStyles } from './Album';
import { FileItem } from './FileItem';
import { Tile, tileLabel } from './Tile';
import { VoicePlayer } from './VoicePlayer';

/** A GIF moves in its bubble unless it is larger than this. */
const MOVING_BYTES = 8 * 1024 * 1024;

const bubbleUri = (item: Attachment): string | undefined =>
  item.mime === 'image/gif' && item.sizeBytes <= MOVING_BYTES
    ? item.url
    : item.thumbnailUrl;

interface Props {
  attachments: Attachment[];
  own: boolean;
  /** False in a request, where nothing loads unasked. */
  autoLoad: boolean;
  chatId: string;
  messageId: string;
  onLongPress?: () => void;
}

export const MessageAttachments = memo(function MessageAttachments({
  attachments,
  own,
  autoLoad,
  chatId,
  messageId,
  onLongPress,
}: Props): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  if (attachments.length === 0) return null;
  const pictures = attachments.filter(isVisual);
  const shared = { own, onLongPress };

  function labelOf(item: Attachment): string {
    const kind = t(`media.kinds.${item.kind}`);
    const place = {
      number: pictures.indexOf(item) + 1,
      total: pictures.length,
    };
    return place.total > 1 ? t('media.nth', { kind, ...place }) : kind;
  }

  const heldBack = (item: Attachment) =>
    autoLoad ? undefined : item.sizeBytes;

  const open = (item: Attachment) =>
    autoLoad
      ? dispatch(viewInChat(chatId, messageId, item))
      : dispatch(viewed({ items: [item], index: 0 }));

  return (
    <PlainView style={bubbleStyles.attachments}>
      <Album
        items={pictures}
        cell={(item, disc) => (
          <Touch
            label={tileLabel(labelOf(item), item, heldBack(item))}
            style={styles.cell}
            onPress={() => open(item)}
            onLongPress={onLongPress}
          >
            <Tile
              item={item}
              uri={bubbleUri(item)}
              disc={disc}
              heldBackBytes={heldBack(item)}
            />
          </Touch>
        )}
      />
      {attachments.map(item => {
        if (isVisual(item)) return null;
        return (
          <PlainView key={item.id} style={bubbleStyles.inset}>
            {item.kind === 'voice' ? (
              <VoicePlayer uri={item.url} note={item} {...shared} />
            ) : (
              <FileItem item={item} {...shared} />
            )}
          </PlainView>
        );
      })}
    </PlainView>
  );
});

const styles = StyleSheet.create({ cell: { flex: 1 } });
