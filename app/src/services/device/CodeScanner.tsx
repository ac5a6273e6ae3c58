import type { CodeFormat } from '@kith/protocol';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type CodeType,
} from 'react-native-vision-camera';
import { DeviceError } from './deviceError';
import { askPermission } from './permissions';

export interface ScannedCode {
  text: string;
  /** A UPC-A code comes as "ean13", with 12 digits or with a leading 0. */
  format: CodeFormat;
}

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Called for as long as a code is in view: unmount to stop. */
  onScan(code: ScannedCode): void;
  onError(error: DeviceError): void;
}

const FORMATS: Partial<Record<string, ScannedCode['format']>> = {
  qr: 'qr',
  'code-128': 'code128',
  'ean-13': 'ean13',
  'upc-a': 'ean13',
  'ean-8': 'ean8',
  'code-39': 'code39',
  itf: 'itf',
  codabar: 'codabar',
  aztec: 'aztec',
  'pdf-417': 'pdf417',
  'data-matrix': 'datamatrix',
};
const CODE_TYPES = Object.keys(FORMATS) as CodeType[];

export function CodeScanner({
  label,
  style,
  onScan,
  onError,
}: Props): ReactElement {
  const device = useCameraDevice('back');
  const [allowed, setAllowed] = useState(false);
  const report = useEffectEvent(onError);

  useEffect(() => {
    void askPermission('camera').then(answer => {
      if (answer === 'granted') setAllowed(true);
      else report(new DeviceError('permission', 'camera'));
    });
  }, []);
  useEffect(() => {
    if (allowed && !device) report(new DeviceError('unavailable', 'camera'));
  }, [allowed, device]);

  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned([code]) {
      if (!code?.value) return;
      onScan({ text: code.value, format: FORMATS[code.type] ?? 'text' });
    },
  });

  if (!allowed || !device) return <View style={style} />;
  return (
    <Camera
      style={style}
      accessibilityLabel={label}
      device={device}
      isActive
      codeScanner={codeScanner}
      onError={error => onError(new DeviceError('failed', error.message))}
    />
  );
}
