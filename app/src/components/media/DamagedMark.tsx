import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { errorCode } from '../../i18n/errorText';
import type { MediaFile } from '../../services/media/mediaFile';
import { useLocalUri } from '../../services/media/useLocalUri';
import { space } from '../../theme';
import { Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';

/** Covers a tile whose sealed picture is not the one that was sent. */
export function DamagedMark({
  file,
  worded,
}: {
  file: MediaFile;
  worded: boolean;
}): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  if (errorCode(useLocalUri(file).failure) !== 'file_damaged') return null;
  return (
    <PlainView style={[StyleSheet.absoluteFill, styles.mark]}>
      <Icon of={TriangleAlert} color="amber" />
      {worded && (
        <RowText variant="caption" color="quiet" center>
          {t('media.damaged')}
        </RowText>
      )}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.chip,
  },
}));
