import type { Person } from '@kith/protocol';
import { useCallback, useEffect } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import {
  selectContactsById,
  shownName,
} from '../../redux/features/circle/circleSelectors';
import { selectPeople } from '../../redux/features/people/peopleSlice';
import { needPeople } from '../../redux/features/people/peopleThunks';
import { useAppDispatch, useAppSelector } from '../redux';
import { usePerson } from '../usePerson';

/** What to call someone. Pass `known` where a payload holds them, to spare a look-up. */
export function useShownName(
  userId: string | null | undefined,
  known?: Person | null,
): string {
  const t = useTranslate();
  const person = usePerson(known ? null : userId);
  return useAppSelector(state =>
    shownName(selectContactsById(state).get(userId ?? ''), known ?? person, t),
  );
}

/** The same for many people. It looks no one up: dispatch needPeople for that. */
export function useNameOf(): (userId: string, known?: Person | null) => string {
  const t = useTranslate();
  const contacts = useAppSelector(selectContactsById);
  const people = useAppSelector(selectPeople);
  return useCallback(
    (userId, known) =>
      shownName(contacts.get(userId), known ?? people[userId], t),
    [contacts, people, t],
  );
}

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
