import { type ReactElement, useMemo, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Video, { type OnVideoErrorData } from 'react-native-video';
import { serverAccess } from './serverAccess';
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

/** Where the last video to fail had got to, for its next try. */
let broken: { uri: string; atMs: number } | undefined;

/** It plays as soon as it can. */
export function VideoPlayer({
  uri,
  label,
  style,
  onUnsupported,
  onError,
}: Props): ReactElement {
  const { source, version, failed, fail } = useAuthorizedSource(uri);
  const atMs = useRef(broken?.uri === uri ? broken.atMs : 0);
  // The player loads again whenever this changes.
  const placed = useMemo(
    () => ({ ...source, startPosition: atMs.current }),
    [source],
  );
  const moved = ({ currentTime }: { currentTime: number }) => {
    atMs.current = Math.round(currentTime * 1000);
    broken = undefined;
  };
  if (failed) return <View style={style} />;
  return (
    <Video
      source={placed}
      style={style}
      accessibilityLabel={label}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={moved}
      onError={event => {
        if (lacksCodec(event)) return onUnsupported();
        broken = { uri, atMs: atMs.current };
        fail();
        // The player keeps the token that it began with. With a newer one it goes on unnoticed.
        if (serverAccess.version() === version) onError?.();
      }}
    />
  );
}
