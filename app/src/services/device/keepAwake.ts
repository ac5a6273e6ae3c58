import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Keeps the screen lit until the result is called. */
export function keepAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
