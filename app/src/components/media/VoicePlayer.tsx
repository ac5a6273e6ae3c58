import type { Attachment } from '@kith/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoicePlayback } from '../../hooks/media/useVoicePlayback';
import { formatDuration, formatNumber } from '../../i18n/format';
import { space } from '../../theme';
import { IconDisc } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Scrubber } from './Scrubber';

interface Props {
  uri: string | undefined;
  note: Pick<Attachment, 'mime' | 'durationMs'>;
  own?: boolean;
  onLongPress?: () => void;
}

/** It loads nothing until it is played. Key it by its note, since it holds a position. */
export function VoicePlayer({
  uri,
  note,
  own,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { playing, positionMs, speed, toggle, seek, nextSpeed } =
    useVoicePlayback(uri, note.mime);
  const durationMs = note.durationMs ?? 0;
  const ink = own ? 'onFill' : 'pink';
  const times = `${formatNumber(speed)}×`;
  return (
    <View
      role="group"
      aria-label={t('media.kinds.voice')}
      style={styles.player}
    >
      <Touch
        label={t(playing ? 'media.pause' : 'media.play')}
        onPress={toggle}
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
      <Scrubber
        positionMs={positionMs}
        durationMs={durationMs}
        color={ink}
        onSeek={seek}
      />
      <View>
        <Touch
          label={t('media.speed', { speed: times })}
          onPress={nextSpeed}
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center' },
  speed: { alignItems: 'flex-end', paddingBottom: space.lg },
  // Within the button's height, but no part of its name.
  time: {
    marginTop: -22,
    marginBottom: space.sm,
    textAlign: 'right',
    pointerEvents: 'none',
  },
});
