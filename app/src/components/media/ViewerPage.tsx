import type { Attachment } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useTheme } from '../../context/ThemeContext';
import { Picture } from '../../services/device/Picture';
import type { MediaFile } from '../../services/media/mediaFile';
import { originalOf, thumbnailOf } from '../../services/media/renditions';

interface Props {
  item: Attachment | undefined;
  messageId: string;
  /** A copy of the screen's size. The neighbours of the one on screen have none. */
  sharp?: MediaFile;
  zoomed: boolean;
}

const LAYER = { fit: 'contain', style: StyleSheet.absoluteFill } as const;

/** A picture that fills the window, and sharpens as more of it loads. */
export function ViewerPage({
  item,
  messageId,
  sharp,
  zoomed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [blurred, setBlurred] = useState(true);
  if (!item) return <View style={fitContainer(1, window)} />;

  const { width = 1, height = 1, kind, mime, placeholder } = item;
  const mayBeClear = kind === 'photo' && mime !== 'image/jpeg';
  // A still would show through the clear parts of a moving picture.
  const still = !(sharp && mime === 'image/gif');
  const thumbnail = thumbnailOf(item, messageId);
  const sharpen = () => setBlurred(false);
  return (
    <View
      style={[
        fitContainer(width / height, window),
        mayBeClear && { backgroundColor: colors.matte },
      ]}
    >
      {blurred && placeholder && <Picture {...LAYER} uri={placeholder} />}
      {still && thumbnail && (
        <Picture {...LAYER} uri={thumbnail} onLoad={sharpen} />
      )}
      {sharp && (
        <Picture
          {...LAYER}
          uri={sharp}
          label={t('media.kinds.photo')}
          onLoad={sharpen}
        />
      )}
      {sharp && zoomed && sharp.path !== item.url && (
        <Picture {...LAYER} uri={originalOf(item, messageId)} />
      )}
    </View>
  );
}
