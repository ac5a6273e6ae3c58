import { StyleSheet, View } from 'react-native';
import type * as Phone from './Picture';
import { useAuthorizedSource } from './useAuthorizedSource';

export const Picture: typeof Phone.Picture = function Picture({
  uri,
  style,
  fit = 'cover',
  label = '',
  onLoad,
}) {
  const { source, failed, fail } = useAuthorizedSource(uri);
  return (
    <View style={[styles.frame, style]}>
      {!failed && (
        <img
          // A recycled row must not show its last picture while the next loads.
          key={source.uri}
          src={source.uri}
          alt={label}
          draggable={false}
          decoding="async"
          style={{
            position: 'absolute',
            width: '100%',
            height: '100%',
            objectFit: fit,
          }}
          onLoad={onLoad}
          onError={fail}
        />
      )}
    </View>
  );
};

/** A page cannot reach the browser's HTTP cache. */
export const clearPictureCache: typeof Phone.clearPictureCache = async () => {};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
