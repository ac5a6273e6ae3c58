import { useEffect } from 'react';
import { needPeople } from '../../redux/features/people/peopleThunks';
import { useNameOf } from '../circle/useShownName';
import { useAppDispatch } from '../redux';

/** Looks these people up, and names them as the user knows them. */
export function useNames(ids: string[]): (userId: string) => string {
  const dispatch = useAppDispatch();
  const nameOf = useNameOf();
  const key = ids.join();
  useEffect(() => {
    if (key) dispatch(needPeople(key.split(',')));
  }, [dispatch, key]);
  return userId => nameOf(userId);
}
