import { useIsFocused } from '@react-navigation/native';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import { useAppSelector } from '../redux';

/** Whether this screen is on top, and the app in front. */
export function useWatching(): boolean {
  const focused = useIsFocused();
  return useAppSelector(selectIsForeground) && focused;
}
