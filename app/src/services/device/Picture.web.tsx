import { StyleSheet, View } from 'react-native';
import { useLocalUri } from '../media/useLocalUri';
import type * as Phone from './Picture';

export const Picture: typeof Phone.Picture = function Picture({
  uri: media,
  style,
  fit = 'cover',
  label = '',
  onLoad,
}) {
  const { uri, fail } = useLocalUri(media);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <img
          // A recycled row must not show its last picture while the next loads.
          key={uri}
          src={uri}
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

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
