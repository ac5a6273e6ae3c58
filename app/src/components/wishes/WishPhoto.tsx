import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { Picture } from '../../services/device/Picture';
import { radius } from '../../theme';
import { Icon } from '../ui/Icon';

interface Props {
  url: string | null | undefined;
  style?: ViewStyle;
}

/** The gift stays underneath, for while the photo loads or if it cannot. */
export function WishPhoto({ url, style }: Props): ReactElement {
  return (
    <View aria-hidden style={[useStyles().tile, style]}>
      <Icon of={Gift} size={28} color="pink" />
      {url ? <Picture uri={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.toast,
    backgroundColor: colors.blush,
  },
}));
