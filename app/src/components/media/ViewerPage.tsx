import type { Attachment } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useTheme } from '../../context/ThemeContext';
import { Picture } from '../../services/device/Picture';

interface Props {
  item: Attachment;
  /** Its neighbours show only their thumbnails. */
  current: boolean;
}

/** A picture that fills the window, and sharpens as more of it loads. */
export function ViewerPage({ item, current }: Props): ReactElement {
  const { t } = useTranslation();
  const { width = 1, height = 1, kind, placeholder, thumbnailUrl, url } = item;
  const size = fitContainer(width / height, useWindowDimensions());
  const { colors } = useTheme();
  const mayBeClear = kind === 'photo' && item.mime !== 'image/jpeg';
  const layer = { fit: 'contain', style: StyleSheet.absoluteFill } as const;
  // A still would show through the clear parts of a moving picture.
  const moving = current && item.mime === 'image/gif';
  const preview = moving ? undefined : (thumbnailUrl ?? placeholder);
  return (
    <View style={[size, mayBeClear && { backgroundColor: colors.matte }]}>
      {preview && <Picture {...layer} uri={preview} />}
      {current && kind === 'photo' && (
        <Picture {...layer} uri={url} label={t('media.kinds.photo')} />
      )}
    </View>
  );
}
