import { Platform as System } from 'react-native';
import { deviceName } from './device/deviceName';
import { homeScreen, keepStorage } from './device/homeScreen';
import { keychain } from './device/keychain';
import { notifier } from './device/notifier';
import { outboxFiles } from './device/outboxFiles';
import { preferences } from './device/preferences';
import { foreground, online } from './device/presence';
import { uuid } from './device/random';
import { recordStore } from './device/recordStore';
import { clearScratch } from './device/scratch';
import { serverAccess } from './device/serverAccess';
import { tabs } from './device/tabs';
import { reportIfFault } from './failure';
import { mediaCache } from './media/mediaCache';
import type { Platform } from './platform';
import { openSocket } from './socket';
import { uploader } from './uploader';

/** The developer's own machine, as a simulator or an emulator sees it. */
const DEVELOPMENT_SERVER = System.select({
  ios: 'http://localhost:4400',
  android: 'http://10.0.2.2:4400',
  default: '',
});

export const devicePlatform: Platform = {
  records: recordStore,
  keychain,
  preferences,
  defaultAddress: __DEV__ ? DEVELOPMENT_SERVER : '',
  allowsPlainHttp: __DEV__,
  online,
  foreground,
  tabs,
  openSocket: (address, token, handlers) =>
    openSocket(address, token, handlers, !foreground.now()),
  upload: uploader,
  removeFile: outboxFiles.remove,
  async wipe({ files }) {
    const steps = [mediaCache.clear(), clearScratch(), notifier.cancelAll()];
    if (files) steps.push(outboxFiles.wipe());
    await Promise.all(steps.map(step => step.catch(reportIfFault)));
  },
  shareAccess: serverAccess.set,
  isInstalled: () => homeScreen.get() === 'installed',
  keepStorage,
  deviceName,
  uuid,
};
