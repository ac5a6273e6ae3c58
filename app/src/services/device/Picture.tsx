import FastImage from '@d11/react-native-fast-image';
import type { ComponentProps, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Media } from '../media/mediaFile';
import { useLocalUri } from '../media/useLocalUri';

interface Props {
  uri: Media;
  /** It must give a size: a picture does not size itself. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Leave it out for decoration, which screen readers skip. */
  label?: string;
  onLoad?(): void;
}

export function Picture({
  uri: media,
  style,
  fit = 'cover',
  label,
  onLoad,
}: Props): ReactElement {
  const { uri, fail } = useLocalUri(media);
  if (!uri) return <View style={style} />;
  return (
    <FastImage
      source={{ uri }}
      style={style as ComponentProps<typeof FastImage>['style']}
      resizeMode={fit}
      accessible={label !== undefined}
      accessibilityRole="image"
      accessibilityLabel={label}
      onLoad={onLoad}
      onError={fail}
    />
  );
}
