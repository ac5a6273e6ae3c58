import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { errorText } from '../../i18n/errorText';
import { VideoPlayer } from '../../services/device/VideoPlayer';
import type { MediaFile } from '../../services/media/mediaFile';
import { voiceNotes } from '../../services/media/voiceNotes';
import { radius, space } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SealedVideo } from './SealedVideo';
import { SwipePast } from './SwipePast';

/** The height of a player's row of controls. */
const CONTROLS = 96;

interface Props {
  file: MediaFile;
  autoPlay: boolean;
  /** What the viewer's buttons take, above and below. */
  margins: { paddingTop: number; paddingBottom: number };
  onDownload(): void;
  onSwipe(by: number): void;
}

/** It lies over the gallery, whose gestures would swallow those of a player's controls. */
export function ViewerVideo({
  file,
  autoPlay,
  margins,
  onDownload,
  onSwipe,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [state, setState] = useState<
    'poster' | 'playing' | 'noCodec' | 'failed'
  >(autoPlay ? 'playing' : 'poster');
  const [failure, setFailure] = useState<unknown>();
  const fail = useCallback((why?: unknown) => {
    setFailure(why);
    setState('failed');
  }, []);
  const play = () => setState('playing');
  useEffect(() => {
    if (state === 'playing') voiceNotes.pause();
  }, [state]);

  const player = (uri: string) => (
    <VideoPlayer
      uri={uri}
      label={t('media.kinds.video')}
      style={styles.player}
      onUnsupported={() => setState('noCodec')}
      onError={fail}
    />
  );
  if (state === 'playing') {
    return (
      <View style={[StyleSheet.absoluteFill, styles.stage, margins]}>
        <SwipePast
          spared={margins.paddingBottom + CONTROLS}
          style={styles.player}
          onSwipe={onSwipe}
        >
          {file.secret ? (
            <SealedVideo file={file} onFail={fail}>
              {player}
            </SealedVideo>
          ) : (
            player(file.path)
          )}
        </SwipePast>
      </View>
    );
  }
  const noCodec = state === 'noCodec';
  const why = failure ? errorText(failure) : t('common.notLoaded');
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      {state === 'poster' ? (
        <IconButton
          icon={Play}
          filled
          color="white"
          disc="slate"
          discSize={64}
          size={28}
          label={t('media.play')}
          onPress={play}
        />
      ) : (
        <View style={styles.notice}>
          <Text role="alert" color="onSlate" center>
            {noCodec ? t('media.noCodec') : why}
          </Text>
          <Button
            title={t(noCodec ? 'media.download' : 'common.retry')}
            onPress={noCodec ? onDownload : play}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  stage: { backgroundColor: colors.black },
  player: { flex: 1 },
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    maxWidth: 280,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.slate,
  },
}));
