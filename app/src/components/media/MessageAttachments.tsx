import type { Attachment } from '@kith/protocol';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useAppDispatch } from '../../hooks/redux';
import {
  attachmentsOf,
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { viewed, viewInChat } from '../../redux/features/media/viewerSlice';
import { bubbleOf, originalOf } from '../../services/media/renditions';
import { isAudio } from '../../utils/media/audio';
import { isVisual } from '../../utils/media/picks';
import { PlainView } from '../ui/plain';
import { Touch } from '../ui/Touch';
import { Album, type AlbumCell } from './Album';
import { AudioItem } from './AudioItem';
import { FileItem } from './FileItem';
import { PendingAlbum, PendingFiles } from './PendingAttachments';
import { Tile, tileLabel } from './Tile';
import { VoicePlayer } from './VoicePlayer';

/** The message, if what it carries is still on this device. */
const uploadOf = (item: ThreadMessage) =>
  !isStored(item) && item.attachments.length > 0 ? item : null;

const onServer = (item: ThreadMessage): Attachment[] =>
  isStored(item) ? item.attachments : item.forwardedAttachments;

/** A forward that is not yet sent shows the files of its original. */
const holderOf = (item: ThreadMessage): string =>
  (!isStored(item) && item.forwardedFromId) || item.id;

interface Props {
  item: ThreadMessage;
  onLongPress?: () => void;
}

/** A message's photos and videos, with `children` over them. */
export function MessageAlbum({
  item,
  onLongPress,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { request } = useThreadScope();
  const upload = uploadOf(item);
  if (upload) return <PendingAlbum send={upload}>{children}</PendingAlbum>;
  const message = isStored(item) ? item : undefined;
  const messageId = holderOf(item);
  const pictures = onServer(item).filter(isVisual);

  function draw(picture: Attachment, { disc, more }: AlbumCell): ReactElement {
    const at = pictures.indexOf(picture);
    const total = pictures.length;
    const kind = t(`media.kinds.${picture.kind}`);
    const name =
      total > 1 ? t('media.nth', { kind, number: at + 1, total }) : kind;
    // In a request, nothing loads but what the tapped tile stands for.
    const heldBack = request ? picture.sizeBytes : undefined;
    const open = () =>
      request
        ? dispatch(
            viewed({
              pictures: pictures
                .slice(at, at + 1 + more)
                .map(one => ({ item: one, message, messageId })),
              index: 0,
            }),
          )
        : dispatch(
            viewInChat(item.chatId, { item: picture, message, messageId }),
          );
    return (
      <Touch
        label={tileLabel(name, picture, heldBack)}
        press="none"
        style={styles.cell}
        onPress={open}
        onLongPress={onLongPress}
      >
        <Tile
          item={picture}
          uri={bubbleOf(picture, messageId)}
          disc={disc}
          heldBackBytes={heldBack}
        />
      </Touch>
    );
  }

  return (
    <Album items={pictures} cell={draw}>
      {children}
    </Album>
  );
}

/** A message's files and voice notes, inside its bubble. */
export function MessageFiles({
  item,
  stamp,
  ...shared
}: Props & { own: boolean; stamp: ReactNode }): ReactElement {
  const all = attachmentsOf(item);
  const upload = uploadOf(item);
  // A player by itself has a last line to share.
  const inVoice =
    all.length === 1 &&
    (all[0]!.kind === 'voice' || onServer(item).some(isAudio));
  const voiceStamp = inVoice ? stamp : null;
  const messageId = holderOf(item);
  function draw(file: Attachment): ReactElement {
    if (file.kind === 'voice') {
      return (
        <VoicePlayer
          key={file.id}
          {...shared}
          uri={originalOf(file, messageId)}
          note={file}
          stamp={voiceStamp}
        />
      );
    }
    const props = { ...shared, item: file, messageId };
    return isAudio(file) ? (
      <AudioItem key={file.id} {...props} stamp={voiceStamp} />
    ) : (
      <FileItem key={file.id} {...props} />
    );
  }
  return (
    <PlainView style={styles.files}>
      {upload ? (
        <PendingFiles send={upload} voiceStamp={voiceStamp} />
      ) : (
        onServer(item)
          .filter(file => !isVisual(file))
          .map(draw)
      )}
      {!inVoice && stamp}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  files: { paddingTop: 2 },
});
