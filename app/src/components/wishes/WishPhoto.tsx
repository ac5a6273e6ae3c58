import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../services/device/Picture';
import { TintedIcon } from '../ui/TintedIcon';

interface Props {
  url: string | null | undefined;
  size?: number;
}

/** The gift stays underneath, for while the photo loads or if it cannot. */
export function WishPhoto({ url, size = 64 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { borderRadius: size * 0.3 }]}>
      <TintedIcon icon={Gift} size={size} />
      {url ? <Picture uri={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', overflow: 'hidden' },
});
