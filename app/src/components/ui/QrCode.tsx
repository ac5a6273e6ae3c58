import type { ReactElement } from 'react';
import { View } from 'react-native';
import Code from 'react-native-qrcode-svg';

/** Black on white in both themes, with the margin that scanners need. */
export function QrCode({
  value,
  label,
  size = 220,
}: {
  value: string;
  label: string;
  size?: number;
}): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Code value={value} size={size} quietZone={size / 10} />
    </View>
  );
}
