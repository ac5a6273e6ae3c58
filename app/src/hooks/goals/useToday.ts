import { useEffect, useReducer } from 'react';
import { selectIsForeground } from '../../redux/features/connection/connectionSlice';
import { localToday, msUntilTomorrow } from '../../utils/goals/deadlines';
import { useAppSelector } from '../redux';

/** The device's date, so that days left follow its owner's travels and need no network. */
export function useToday(): string {
  const [turn, redraw] = useReducer((count: number) => count + 1, 0);
  // A sleeping phone runs no timers.
  const isForeground = useAppSelector(selectIsForeground);
  useEffect(() => {
    const timer = setTimeout(redraw, msUntilTomorrow());
    return () => clearTimeout(timer);
  }, [turn, isForeground]);
  return localToday();
}
