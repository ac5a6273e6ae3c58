import { type CodeFormat, tidyCode } from '@kith/protocol';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeScanner } from '../../services/device/CodeScanner';
import type { DeviceError } from '../../services/device/deviceError';
import {
  canOpenSettings,
  openSystemSettings,
} from '../../services/device/links';
import { radius, space } from '../../theme';
import { Empty } from '../ui/Empty';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  onScan(code: string, format: CodeFormat): void;
  onClose(): void;
}

export function ScanSheet({ onScan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<DeviceError | null>(null);
  const denied = error?.reason === 'permission';
  const settings = { title: t('wallet.settings'), onPress: openSystemSettings };
  return (
    <Sheet tall title={t('wallet.scan')} onClose={onClose}>
      {error ? (
        <Empty
          icon={CameraOff}
          title={t(denied ? 'wallet.cameraDenied' : 'wallet.noCamera')}
          text={t('wallet.typeInstead')}
          action={denied && canOpenSettings ? settings : undefined}
        />
      ) : (
        <>
          <CodeScanner
            label={t('wallet.camera')}
            style={styles.camera}
            onError={setError}
            onScan={({ text, format }) => {
              onClose();
              onScan(tidyCode(text, format), format);
            }}
          />
          <Text color="quiet" center>
            {t('wallet.scanText')}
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
});
