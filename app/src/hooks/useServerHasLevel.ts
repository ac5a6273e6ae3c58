import type { Level } from '@kith/protocol';
import {
  selectServerHasLevel,
  useGetSettingsQuery,
} from '../redux/features/account/accountApi';
import { useAppSelector } from './redux';

/** Ask before offering anything that an older server would refuse, or drop in silence. */
export function useServerHasLevel(level: Level): boolean {
  useGetSettingsQuery();
  return useAppSelector(state => selectServerHasLevel(state, level));
}
