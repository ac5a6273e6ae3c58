import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CodeScanner,
  type ScannedCode,
} from '../../services/device/CodeScanner';
import type { DeviceError } from '../../services/device/deviceError';
import {
  canOpenSettings,
  openSystemSettings,
} from '../../services/device/links';
import { radius, space } from '../../theme';
import { Empty } from './Empty';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props<T> {
  title: string;
  hint: string;
  /** What to do when there is no camera. */
  otherwise: string;
  /** What a code means here. Of one that means nothing the sheet says so, and looks on. */
  read(code: ScannedCode): T | undefined;
  onRead(value: T): void;
  onClose(): void;
}

/** Scans one QR code or barcode, and closes. */
export function CameraSheet<T>({
  title,
  hint,
  otherwise,
  read,
  onRead,
  onClose,
}: Props<T>): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<DeviceError | null>(null);
  const [foreign, setForeign] = useState(false);
  const denied = error?.reason === 'permission';
  const settings = { title: t('wallet.settings'), onPress: openSystemSettings };

  function take(code: ScannedCode): void {
    const value = read(code);
    if (value === undefined) return setForeign(true);
    onClose();
    onRead(value);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      {error ? (
        <Empty
          icon={CameraOff}
          title={t(denied ? 'wallet.cameraDenied' : 'wallet.noCamera')}
          text={otherwise}
          action={denied && canOpenSettings ? settings : undefined}
        />
      ) : (
        <>
          <CodeScanner
            label={t('wallet.camera')}
            style={styles.camera}
            onError={setError}
            onScan={take}
          />
          {foreign && (
            <Text role="alert" color="red" center style={styles.text}>
              {t('connect.foreignCode')}
            </Text>
          )}
          <Text color="quiet" center style={styles.text}>
            {hint}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    margin: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  text: { paddingHorizontal: space.lg },
});
