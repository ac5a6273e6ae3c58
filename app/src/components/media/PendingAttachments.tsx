import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useOutboxPreview } from '../../hooks/media/useOutboxPreview';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import {
  cancelUpload,
  unreadableIn,
} from '../../redux/features/media/mediaThunks';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectUploadProgress } from '../../redux/features/outbox/outboxSelectors';
import type { LocalAttachment } from '../../services/uploadTypes';
import { space } from '../../theme';
import { isVisual } from '../../utils/media/picks';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Album, bubbleStyles } from './Album';
import { FileLabel, formatPercent } from './FileLabel';
import { MessageAttachments } from './MessageAttachments';
import { Tile } from './Tile';
import { VoicePlayer } from './VoicePlayer';

function LocalTile({ file }: { file: LocalAttachment }): ReactElement {
  const uri = useOutboxPreview(
    file.kind === 'photo' ? file.key : file.posterKey,
  );
  return <Tile item={file} uri={uri} disc={0} />;
}

function LocalVoice({ file }: { file: LocalAttachment }): ReactElement {
  return <VoicePlayer own uri={useOutboxPreview(file.key) ?? ''} note={file} />;
}

/** Alone in following the progress, so that the pictures are not drawn again. */
function Progress({ id }: { id: string }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const fraction = useAppSelector(state => selectUploadProgress(state, id));
  const percent = Math.round((fraction ?? 0) * 100);
  return (
    <View style={styles.progress}>
      <View
        role="progressbar"
        aria-label={t('media.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text aria-hidden variant="tag" color="white">
        {formatPercent(percent / 100)}
      </Text>
      <IconButton
        icon={X}
        size={18}
        disc="veil"
        discSize={32}
        color="white"
        label={t('media.cancelUpload')}
        onPress={() => dispatch(cancelUpload(id))}
      />
    </View>
  );
}

interface Props {
  entry: PendingSend;
  onLongPress?: () => void;
}

/** What a queued message carries, at the size that it will have once sent. */
export const PendingAttachments = memo(function PendingAttachments({
  entry,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { id, chatId, attachments, error } = entry;
  if (attachments.length === 0) {
    return (
      <MessageAttachments
        own
        autoLoad
        attachments={entry.forwardedAttachments}
        chatId={chatId}
        messageId={id}
        onLongPress={onLongPress}
      />
    );
  }
  const pictures = attachments.filter(isVisual);
  const uploading = !error && attachments.some(file => !file.uploadedId);
  const progress = uploading && <Progress id={id} />;
  const unreadable = unreadableIn(entry);

  return (
    <View style={bubbleStyles.attachments}>
      <Album
        items={pictures}
        cell={file => (
          <>
            <LocalTile file={file} />
            {error && (!unreadable || file === unreadable) && (
              <View style={[StyleSheet.absoluteFill, styles.failed]} />
            )}
          </>
        )}
      >
        <View style={[StyleSheet.absoluteFill, styles.veil]}>{progress}</View>
      </Album>
      {attachments.map(file => {
        if (isVisual(file)) return null;
        return (
          <View key={file.key} style={bubbleStyles.inset}>
            {file.kind === 'voice' ? (
              <LocalVoice file={file} />
            ) : (
              <FileLabel own name={file.fileName} bytes={file.sizeBytes} />
            )}
          </View>
        );
      })}
      {pictures.length === 0 && progress && (
        <View style={bubbleStyles.inset}>{progress}</View>
      )}
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  veil: {
    justifyContent: 'center',
    padding: space.md,
    backgroundColor: colors.veil,
  },
  failed: { opacity: 0.35, backgroundColor: colors.red },
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: {
    flex: 1,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.white,
  },
  bar: { height: 4, backgroundColor: colors.white },
}));
