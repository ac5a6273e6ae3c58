import FastImage from '@d11/react-native-fast-image';
import type { ComponentProps, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAuthorizedSource } from './useAuthorizedSource';

interface Props {
  /** A path on our server, or a file:, blob: or data: URI. */
  uri: string;
  /** It must give a size: a picture does not size itself. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Leave it out for decoration, which screen readers skip. */
  label?: string;
  onLoad?(): void;
}

export function Picture({
  uri,
  style,
  fit = 'cover',
  label,
  onLoad,
}: Props): ReactElement {
  const { source, failed, fail } = useAuthorizedSource(uri);
  if (failed) return <View style={style} />;
  return (
    <FastImage
      source={source}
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

/** The disk cache is keyed by address alone, so it must not outlast a sign-in. */
export async function clearPictureCache(): Promise<void> {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
}
