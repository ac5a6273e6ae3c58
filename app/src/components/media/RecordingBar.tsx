import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useOutboxPreview } from '../../hooks/media/useOutboxPreview';
import type { VoiceRecording } from '../../hooks/media/useVoiceRecording';
import { useInSight } from '../../hooks/useInSight';
import { formatDuration } from '../../i18n/format';
import type { Meter } from '../../services/media/microphone';
import { radius, space, TOUCH } from '../../theme';
import type { Observable } from '../../utils/observable';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { Text } from '../ui/Text';
import { VoicePlayer } from './VoicePlayer';

/** The microphone stays on only while this can be seen. */
function Live({
  meter,
  onStop,
}: {
  meter: Observable<Meter>;
  onStop(): void;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { elapsedMs, levels } = useSyncExternalStore(
    meter.subscribe,
    meter.get,
  );
  const inSight = useInSight();
  useEffect(() => {
    if (!inSight) onStop();
  }, [inSight, onStop]);
  return (
    <View style={[styles.pill, styles.row]}>
      <View role="img" aria-label={t('media.recording')} style={styles.dot} />
      <Text role="timer" variant="pill" style={styles.time}>
        {formatDuration(elapsedMs)}
      </Text>
      <View style={styles.levels}>
        {levels.map((level, index) => (
          <PlainView
            key={index}
            style={[styles.level, { height: 4 + level * 24 }]}
          />
        ))}
      </View>
      <IconButton
        icon={Square}
        filled
        size={16}
        color="red"
        label={t('media.stop')}
        onPress={onStop}
      />
    </View>
  );
}

function Recorded({
  note,
}: {
  note: NonNullable<VoiceRecording['note']>;
}): ReactElement {
  const styles = useStyles();
  const keptAt = useOutboxPreview('key' in note ? note.key : undefined);
  const uri = 'uri' in note ? note.uri : keptAt;
  return (
    <View style={[styles.pill, styles.listening]}>
      {uri ? <VoicePlayer uri={uri} note={note} /> : null}
    </View>
  );
}

/** In place of the composer's input: a note that is being recorded, or that waits to be sent. */
export function RecordingBar({
  voice: { meter, note, stop, discard },
}: {
  voice: VoiceRecording;
}): ReactElement {
  const t = useTranslate();
  return (
    <>
      <IconButton
        icon={Trash}
        color="red"
        label={t('media.discardVoice')}
        onPress={discard}
      />
      {meter ? (
        <Live meter={meter} onStop={stop} />
      ) : (
        note && <Recorded note={note} />
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flex: 1,
    minHeight: TOUCH,
    borderRadius: radius.card,
    backgroundColor: colors.canvas,
  },
  listening: {
    justifyContent: 'center',
    padding: space.sm,
  },
  dot: {
    width: 10,
    height: 10,
    marginLeft: space.lg,
    borderRadius: radius.round,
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
