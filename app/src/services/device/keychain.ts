import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../platform';

const serviceFor = (name: string) => ({ service: `app.kith.${name}` });

export const keychain: Keychain = {
  async read(name) {
    const entry = await getGenericPassword(serviceFor(name));
    return entry ? entry.password : null;
  },

  async write(name, secret) {
    await setGenericPassword(name, secret, {
      ...serviceFor(name),
      // Readable while the phone is locked, and never part of a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  remove: async name => void (await resetGenericPassword(serviceFor(name))),
};
