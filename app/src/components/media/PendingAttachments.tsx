// What a queued message carries, at the size that it will have once sent.
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import { useOutboxPreview } from '../../hooks/media/useOutboxPreview';
import { useAppSelector } from '../../hooks/redux';
import {
  isUploading,
  unreadableIn,
} from '../../redux/features/media/mediaThunks';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectUploadProgress } from '../../redux/features/outbox/outboxSelectors';
import type { LocalAttachment } from '../../services/uploadTypes';
import { radius, space } from '../../theme';
import { isVisual } from '../../utils/media/picks';
import { IconButton } from '../ui/IconButton';
import { Album } from './Album';
import { FileLabel } from './FileLabel';
import { ProgressRing } from './ProgressRing';
import { Tile } from './Tile';
import { VoicePlayer } from './VoicePlayer';

function LocalTile({ file }: { file: LocalAttachment }): ReactElement {
  const { kind, key, posterKey, forwarded } = file;
  const kept = useOutboxPreview(
    forwarded ? undefined : kind === 'photo' ? key : posterKey,
  );
  const uri = forwarded?.thumbnail ?? kept;
  return <Tile item={file} uri={uri} disc={0} />;
}

function LocalVoice({
  file,
  stamp,
}: {
  file: LocalAttachment;
  stamp: ReactNode;
}): ReactElement {
  const { key, forwarded } = file;
  const kept = useOutboxPreview(forwarded ? undefined : key);
  const uri = forwarded?.original ?? kept ?? '';
  return <VoicePlayer own uri={uri} note={file} stamp={stamp} />;
}

/** Alone in following the progress, so that the pictures are not drawn again. */
function Upload({
  send,
  size,
}: {
  send: PendingSend;
  size: number;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { withdraw } = usePendingActions(send);
  const fraction =
    useAppSelector(state => selectUploadProgress(state, send.id)) ?? 0;
  return (
    <View style={styles.centre}>
      <View
        accessible
        role="progressbar"
        aria-label={t('media.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        style={styles.ring}
      >
        <ProgressRing size={size} fraction={fraction} color="white" />
      </View>
      <IconButton
        icon={X}
        size={18}
        color="white"
        label={t('media.cancelUpload')}
        onPress={withdraw}
      />
    </View>
  );
}

export function PendingAlbum({
  send,
  children,
}: PropsWithChildren<{ send: PendingSend }>): ReactElement {
  const styles = useStyles();
  const unreadable = unreadableIn(send);
  return (
    <Album
      items={send.attachments.filter(isVisual)}
      cell={file => (
        <>
          <LocalTile file={file} />
          {send.error && (!unreadable || file === unreadable) && (
            <View style={[StyleSheet.absoluteFill, styles.failed]} />
          )}
        </>
      )}
    >
      {isUploading(send) && (
        <View style={[StyleSheet.absoluteFill, styles.centre]}>
          <View style={styles.disc}>
            <Upload send={send} size={44} />
          </View>
        </View>
      )}
      {children}
    </Album>
  );
}

export function PendingFiles({
  send,
  voiceStamp,
}: {
  send: PendingSend;
  voiceStamp: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const files = send.attachments.filter(file => !isVisual(file));
  const withAlbum = files.length < send.attachments.length;
  return (
    <View style={styles.row}>
      <View style={styles.files}>
        {files.map(file =>
          file.kind === 'voice' ? (
            <LocalVoice key={file.key} file={file} stamp={voiceStamp} />
          ) : (
            <FileLabel
              own
              key={file.key}
              name={file.fileName}
              bytes={file.sizeBytes}
            />
          ),
        )}
      </View>
      {!withAlbum && isUploading(send) && <Upload send={send} size={32} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  disc: {
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
  },
  failed: { opacity: 0.35, backgroundColor: colors.red },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  files: { flex: 1 },
}));
