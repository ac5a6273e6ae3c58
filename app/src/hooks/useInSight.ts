import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { selectIsForeground } from '../redux/features/connection/connectionSlice';
import { observable } from '../utils/observable';
import { useAppSelector } from './redux';

const overlays = observable(0);

/** For what lies over every screen while it is mounted. */
export function useCovering(): void {
  useEffect(() => {
    overlays.set(count => count + 1);
    return () => overlays.set(count => count - 1);
  }, []);
}

/** Whether the user can see this screen: the app is in front, and no screen, sheet or viewer covers it. */
export function useInSight(): boolean {
  const focused = useIsFocused();
  const foreground = useAppSelector(selectIsForeground);
  const covered = useSyncExternalStore(overlays.subscribe, overlays.get) > 0;
  return focused && foreground && !covered;
}

/** Whether this screen is on top, and the app in front. */
export function useWatching(): boolean {
  const focused = useIsFocused();
  return useAppSelector(selectIsForeground) && focused;
}
