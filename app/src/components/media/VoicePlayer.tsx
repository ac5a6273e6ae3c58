import type { Attachment } from '@kith/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useVoiceNote } from '../../hooks/media/useVoiceNote';
import { toast } from '../../hooks/prompts';
import { formatDuration, formatNumber } from '../../i18n/format';
import { voiceNotes } from '../../services/media/voiceNotes';
import { space } from '../../theme';
import { IconDisc } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { SeekBar } from './SeekBar';

interface Props {
  uri: string;
  note: Pick<Attachment, 'mime' | 'durationMs'>;
  own?: boolean;
  onLongPress?: () => void;
}

/** It loads nothing until it is played. */
export function VoicePlayer({
  uri,
  note,
  own,
  onLongPress,
}: Props): ReactElement {
  const t = useTranslate();
  const { playing, positionMs, speed } = useVoiceNote(uri);
  const onFailed = () => toast(t('media.notPlayed'), { failed: true });
  const durationMs = note.durationMs ?? 0;
  const ink = own ? 'onFill' : 'pink';
  const times = `${formatNumber(speed)}×`;
  return (
    <PlainView
      role="group"
      aria-label={t('media.kinds.voice')}
      style={styles.player}
    >
      <Touch
        label={t(playing ? 'media.pause' : 'media.play')}
        onPress={() => voiceNotes.toggle(uri, note.mime, onFailed)}
        onLongPress={onLongPress}
      >
        <IconDisc
          icon={playing ? Pause : Play}
          filled
          size={16}
          discSize={36}
          disc={own ? 'onFill' : 'fill'}
          color={own ? 'fill' : 'onFill'}
        />
      </Touch>
      <SeekBar
        positionMs={positionMs}
        durationMs={durationMs}
        color={ink}
        onSeek={to => voiceNotes.seek(uri, to)}
      />
      <PlainView style={styles.figures}>
        <Touch
          label={t('media.speed', { speed: times })}
          onPress={() => voiceNotes.nextSpeed(uri)}
          onLongPress={onLongPress}
          style={styles.speed}
        >
          <Text variant="pill" color={ink}>
            {times}
          </Text>
        </Touch>
        <Text
          variant="time"
          style={styles.time}
          color={own ? 'onFill' : 'quiet'}
        >
          {formatDuration(positionMs || durationMs)}
        </Text>
      </PlainView>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center' },
  figures: { marginLeft: space.sm, paddingVertical: space.xs },
  speed: { alignItems: 'flex-end', paddingBottom: space.lg },
  // Within the button's height, but no part of its name.
  time: {
    marginTop: -22,
    marginBottom: space.sm,
    textAlign: 'right',
    pointerEvents: 'none',
  },
});
