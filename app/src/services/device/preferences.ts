import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'preferences' });

/**
 * Small settings that must be known before the first frame, such as the theme.
 * They are not encrypted and outlast a sign-out, so keep nothing private here.
 */
export const preferences = {
  get: (key: string): string | undefined => storage.getString(key),
  set: (key: string, value: string): void => storage.set(key, value),
  remove: (key: string): void => void storage.remove(key),
};
