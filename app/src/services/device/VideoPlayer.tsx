import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Video, { type OnVideoErrorData } from 'react-native-video';
import { useAuthorizedSource } from './useAuthorizedSource';

interface Props {
  /** A path on our server. */
  uri: string;
  label: string;
  style?: StyleProp<ViewStyle>;
  /** This device lacks the codec: offer a download. */
  onUnsupported(): void;
  /** Any other failure, such as a lost connection. */
  onError?(): void;
}

// AVFoundation: decode failed, format not recognised, no decoder.
const IOS_CODEC_ERRORS = [-11821, -11828, -11833];
// "2", then ExoPlayer's code: 3xxx is for parsing and 4xxx for decoding.
const ANDROID_CODEC_ERROR = /^2[34]\d{3}$/;

const lacksCodec = ({ error }: OnVideoErrorData) =>
  IOS_CODEC_ERRORS.includes(error.code ?? 0) ||
  ANDROID_CODEC_ERROR.test(error.errorCode ?? '');

/** It plays as soon as it can. */
export function VideoPlayer({
  uri,
  label,
  style,
  onUnsupported,
  onError,
}: Props): ReactElement {
  const { source, failed, fail } = useAuthorizedSource(uri);
  if (failed) return <View style={style} />;
  return (
    <Video
      source={source}
      style={style}
      accessibilityLabel={label}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={event => {
        if (lacksCodec(event)) return onUnsupported();
        fail();
        onError?.();
      }}
    />
  );
}
