import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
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

/** Four corners that say where to hold the code. */
function Sights(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.sights}>
      {[0, 90, 180, 270].map(turn => (
        <View
          key={turn}
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ rotate: `${turn}deg` }] },
          ]}
        >
          <View style={styles.corner} />
        </View>
      ))}
    </View>
  );
}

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
  const styles = useStyles();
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
          <View style={styles.camera}>
            <CodeScanner
              label={t('wallet.camera')}
              style={StyleSheet.absoluteFill}
              onError={setError}
              onScan={take}
            />
            <Sights />
          </View>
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

const useStyles = makeStyles(colors => ({
  camera: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: space.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.black,
  },
  sights: { width: 250, height: 250, pointerEvents: 'none' },
  corner: {
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.field,
    borderColor: colors.white,
  },
  text: { paddingHorizontal: space.lg },
}));
