import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { formatPercent } from '../../i18n/format';
import type { MediaFile } from '../../services/media/mediaFile';
import { useLocalUri } from '../../services/media/useLocalUri';
import { space } from '../../theme';
import { Text } from '../ui/Text';
import { ProgressRing } from './ProgressRing';

interface Props {
  file: MediaFile;
  onFail(failure: unknown): void;
  children(uri: string): ReactElement;
}

/** No player can read it from the server, so it is first downloaded, checked and opened. */
export function SealedVideo({ file, onFail, children }: Props): ReactElement {
  const t = useTranslate();
  const [fraction, setFraction] = useState(0);
  const { uri, failure } = useLocalUri(file, setFraction);
  useEffect(() => {
    if (failure) onFail(failure);
  }, [failure, onFail]);
  if (uri) return children(uri);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.centre}
    >
      <ProgressRing size={64} fraction={fraction} color="white" />
      <Text variant="section" color="white">
        {formatPercent(fraction)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
});
