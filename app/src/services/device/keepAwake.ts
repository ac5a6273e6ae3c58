import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has one switch for the whole app.
const holders = new Set<symbol>();

/** Keeps the screen lit until the result is called. */
export function keepAwake(): () => void {
  const holder = Symbol();
  holders.add(holder);
  activateKeepAwake();
  return () => {
    holders.delete(holder);
    if (holders.size === 0) deactivateKeepAwake();
  };
}
