import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useAuthorizedSource } from './useAuthorizedSource';
import type * as Phone from './VideoPlayer';

// A browser reports a failed request as an unsupported source too.
const isReachable = async (uri: string) =>
  fetch(uri, { headers: { Range: 'bytes=0-0' }, cache: 'no-store' }).then(
    response => response.ok,
    () => false,
  );

export const VideoPlayer: typeof Phone.VideoPlayer = function VideoPlayer({
  uri,
  label,
  style,
  onUnsupported,
  onError,
}) {
  const { source, failed, fail } = useAuthorizedSource(uri);
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (!video.current) return;
    // Set as a prop, it would load before the mount, and React drops events until then.
    video.current.src = source.uri;
    // Where autoplay is refused, the controls offer Play.
    video.current.play().catch(() => {});
  }, [source, failed]);

  return (
    <View style={style}>
      {!failed && (
        <video
          ref={video}
          aria-label={label}
          controls
          playsInline
          preload="metadata"
          style={{ position: 'absolute', width: '100%', height: '100%' }}
          onLoadedMetadata={({ currentTarget }) => {
            // Without the picture's codec, Chromium plays the sound alone.
            if (currentTarget.videoWidth === 0) onUnsupported();
          }}
          onError={async ({ currentTarget: { error } }) => {
            const cut = error?.code === MediaError.MEDIA_ERR_NETWORK;
            if (!cut && (await isReachable(source.uri))) return onUnsupported();
            fail();
            onError?.();
          }}
        />
      )}
    </View>
  );
};
