import type { Person } from '@kith/protocol';
import { useEffect } from 'react';
import { selectPerson } from '../redux/features/people/peopleSlice';
import { needPeople } from '../redux/features/people/peopleThunks';
import { useAppDispatch, useAppSelector } from './redux';

/** Undefined until known; null for someone whom the user may not see. */
export function usePerson(
  id: string | null | undefined,
): Person | null | undefined {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (id) dispatch(needPeople([id]));
  }, [dispatch, id]);
  return useAppSelector(state => (id ? selectPerson(state, id) : undefined));
}
