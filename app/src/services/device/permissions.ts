import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import { preferences } from './preferences';

/** After "denied" only the system's settings are sure to change the answer. */
export type Permission = 'granted' | 'denied' | 'unasked';

const { ANDROID, IOS } = PERMISSIONS;
const NAMES = {
  contacts: { ios: IOS.CONTACTS, android: ANDROID.READ_CONTACTS },
  camera: { ios: IOS.CAMERA, android: ANDROID.CAMERA },
  microphone: { ios: IOS.MICROPHONE, android: ANDROID.RECORD_AUDIO },
};
type Subject = keyof typeof NAMES | 'notifications';

const nameOf = (subject: keyof typeof NAMES) =>
  NAMES[subject][Platform.OS === 'ios' ? 'ios' : 'android'];
const askedKey = (subject: Subject) => `asked.${subject}`;

function interpret(subject: Subject, status: PermissionStatus): Permission {
  if (status === 'granted' || status === 'limited') return 'granted';
  if (status !== 'denied') return 'denied';
  // The library's "denied" means "may ask". Android says it after a refusal too.
  const refused =
    Platform.OS === 'android' && preferences.get(askedKey(subject));
  return refused ? 'denied' : 'unasked';
}

export async function checkPermission(subject: Subject): Promise<Permission> {
  const status =
    subject === 'notifications'
      ? (await checkNotifications()).status
      : await check(nameOf(subject));
  return interpret(subject, status);
}

export async function askPermission(subject: Subject): Promise<Permission> {
  const status =
    subject === 'notifications'
      ? (await requestNotifications(['alert', 'badge', 'sound'])).status
      : await request(nameOf(subject));
  preferences.set(askedKey(subject), 'yes');
  return interpret(subject, status);
}
