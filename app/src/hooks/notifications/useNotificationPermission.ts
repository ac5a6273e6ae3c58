import { useEffect, useState } from 'react';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import { notifier } from '../../services/device/notifier';
import type { Permission } from '../../services/device/permissions';
import { useAppSelector } from '../redux';

interface NotificationPermission {
  /** Undefined until it is known. */
  permission: Permission | undefined;
  ask(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const [permission, setPermission] = useState(notifier.permissionAtOnce);
  const foreground = useAppSelector(selectIsForeground);
  // It can be changed in the system's settings while the app is away.
  useEffect(() => {
    if (foreground) void notifier.permission().then(setPermission);
  }, [foreground]);
  return { permission, ask: () => notifier.ask().then(setPermission) };
}
