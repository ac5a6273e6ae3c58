import { getModel, getSystemName } from 'react-native-device-info';

/** How this device appears in the list of sign-ins, such as "Pixel 9, Android". */
export function deviceName(): string {
  return `${getModel()}, ${getSystemName()}`;
}
