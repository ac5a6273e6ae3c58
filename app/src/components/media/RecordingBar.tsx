import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send-horizontal';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useVoiceRecording } from '../../hooks/media/useVoiceRecording';
import { formatDuration } from '../../i18n/format';
import { radius, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { VoicePlayer } from './VoicePlayer';

interface Props {
  chatId: string;
  quotedMessageId: string | null;
  onSent(): void;
  /** While it is active it takes the composer's whole row. */
  onActiveChange(active: boolean): void;
}

export function RecordingBar({
  chatId,
  quotedMessageId,
  onSent,
  onActiveChange,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { stage, busy, start, stop, discard, send } = useVoiceRecording();
  const active = stage.name !== 'idle';
  useEffect(() => {
    if (!active) return;
    onActiveChange(true);
    return () => onActiveChange(false);
  }, [active, onActiveChange]);

  // The last button stays mounted as the microphone turns into Send, and so keeps the focus.
  return (
    <View style={[styles.row, active && styles.grow]}>
      {active && (
        <IconButton
          icon={Trash}
          color="red"
          label={t('media.discardVoice')}
          onPress={discard}
        />
      )}
      {stage.name === 'recording' && (
        <View style={[styles.pill, styles.row]}>
          <View
            role="img"
            aria-label={t('media.recording')}
            style={styles.dot}
          />
          <Text role="timer" variant="section" style={styles.time}>
            {formatDuration(stage.elapsedMs)}
          </Text>
          <View style={styles.levels}>
            {stage.levels.map((level, index) => (
              <View
                key={index}
                style={[styles.level, { height: 3 + level * 25 }]}
              />
            ))}
          </View>
          <IconButton
            icon={Square}
            filled
            size={16}
            color="red"
            label={t('media.stop')}
            onPress={stop}
          />
        </View>
      )}
      {stage.name === 'recorded' && (
        <View style={[styles.pill, styles.listening]}>
          <VoicePlayer uri={stage.note.uri} note={stage.note} />
        </View>
      )}
      <IconButton
        icon={active ? Send : Mic}
        disc={active && !busy ? 'fill' : undefined}
        color={busy ? 'prompt' : active ? 'onFill' : 'pink'}
        label={t(active ? 'media.sendVoice' : 'media.record')}
        onPress={
          active ? () => send({ chatId, quotedMessageId }, onSent) : start
        }
      />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  pill: {
    flex: 1,
    minHeight: 52,
    borderRadius: radius.composer,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  listening: {
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  dot: {
    width: 10,
    height: 10,
    marginLeft: space.lg,
    borderRadius: 5,
    backgroundColor: colors.red,
  },
  time: { marginHorizontal: space.sm, fontVariant: ['tabular-nums'] },
  levels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  level: { width: 3, borderRadius: 2, backgroundColor: colors.accent },
}));
