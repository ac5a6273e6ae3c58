import type { Attachment } from '@kith/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useVoiceNote } from '../../hooks/media/useVoiceNote';
import { toast, toastError } from '../../hooks/prompts';
import { formatDuration, formatNumber } from '../../i18n/format';
import { FailureError } from '../../services/failure';
import { addressOf, type Media } from '../../services/media/mediaFile';
import { voiceNotes } from '../../services/media/voiceNotes';
import { radius, space, TOUCH } from '../../theme';
import { IconDisc } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { SeekBar } from './SeekBar';

interface Props {
  uri: Media;
  note: Pick<Attachment, 'durationMs'>;
  /** An audio file's name. Without one it is a voice note. */
  name?: string;
  own?: boolean;
  /** Shares the line of the note's length. */
  stamp?: ReactNode;
  onLongPress?: () => void;
}

/** It loads nothing until it is played. */
export function VoicePlayer({
  uri: media,
  note,
  name,
  own,
  stamp,
  onLongPress,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const uri = addressOf(media);
  const { playing, positionMs, speed, ...heard } = useVoiceNote(uri);
  const onFailed = (error: unknown) =>
    error instanceof FailureError
      ? toastError(error)
      : toast(t(name ? 'media.audioNotPlayed' : 'media.notPlayed'), {
          failed: true,
        });
  const durationMs = note.durationMs ?? heard.durationMs ?? 0;
  const ink = own ? 'onFill' : 'pink';
  const times = `${formatNumber(speed)}×`;
  return (
    <PlainView role="group" aria-label={name ?? t('media.kinds.voice')}>
      <PlainView style={styles.controls}>
        <Touch
          label={t(playing ? 'media.pause' : 'media.play')}
          press="icon"
          onPress={() => voiceNotes.toggle(media, onFailed)}
          onLongPress={onLongPress}
        >
          <IconDisc
            icon={playing ? Pause : Play}
            filled
            size={18}
            discSize={TOUCH}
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
        <Touch
          label={t('media.speed', { speed: times })}
          press="button"
          onPress={() => voiceNotes.nextSpeed(uri)}
          onLongPress={onLongPress}
        >
          <RowText
            variant="tag"
            color={own ? 'onFill' : 'ink'}
            center
            style={[styles.speed, own && styles.ownSpeed]}
          >
            {times}
          </RowText>
        </Touch>
      </PlainView>
      <PlainView style={styles.under}>
        <RowText
          variant="time"
          color={own ? 'onFill' : 'quiet'}
          style={styles.length}
        >
          {name && !durationMs ? '' : formatDuration(positionMs || durationMs)}
        </RowText>
        {stamp}
      </PlainView>
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  speed: {
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.wash,
  },
  ownSpeed: { backgroundColor: colors.washOnFill },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    marginTop: -space.xs,
    pointerEvents: 'none',
  },
  length: { flexGrow: 1, marginLeft: TOUCH + space.sm },
}));
