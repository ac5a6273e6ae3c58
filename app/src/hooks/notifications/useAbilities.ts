import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import {
  background,
  type BackgroundState,
} from '../../services/device/background';
import { openSystemSettings } from '../../services/device/links';
import { notifier } from '../../services/device/notifier';
import { abilitiesOf, type DeviceFacts } from '../../utils/abilities';
import { toastError } from '../prompts';
import { useAppSelector } from '../redux';
import { useNotificationChoices } from './useNotificationChoices';
import { useNotificationPermission } from './useNotificationPermission';

interface Abilities {
  /** Undefined until the system has answered. */
  answers: ReturnType<typeof abilitiesOf> | undefined;
  remedies: Record<
    'ask' | 'settings' | 'stayConnected' | 'battery',
    () => void
  >;
}

export function useAbilities(): Abilities {
  const { permission, ask } = useNotificationPermission();
  const { choices, toggle } = useNotificationChoices();
  const [state, setState] = useState<BackgroundState>();
  const foreground = useAppSelector(selectIsForeground);
  // It can be changed in the system's settings while the app is away.
  useEffect(() => {
    if (foreground) background.state().then(setState, toastError);
  }, [foreground]);
  return {
    answers:
      state &&
      permission &&
      abilitiesOf({
        ...state,
        system: Platform.OS as DeviceFacts['system'],
        permission: notifier.supported ? permission : 'unsupported',
        stayConnected: choices.stayConnected,
      }),
    remedies: {
      ask: () => ask().catch(toastError),
      settings: () => openSystemSettings().catch(toastError),
      stayConnected: () => toggle('stayConnected'),
      battery: () => background.openBatterySettings().catch(toastError),
    },
  };
}
