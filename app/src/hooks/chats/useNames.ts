import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectPerson } from '../../redux/features/people/peopleSlice';
import { needPeople } from '../../redux/features/people/peopleThunks';
import { useAppDispatch, useAppSelector } from '../redux';

/** The names under which the user knows these people. Only a change to one of them renders again. */
export function useNames(ids: string[]): (userId: string) => string {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const key = ids.join();
  useEffect(() => {
    if (key) dispatch(needPeople(key.split(',')));
  }, [dispatch, key]);
  const people = useAppSelector(
    state => ids.map(id => selectPerson(state, id)),
    shallowEqual,
  );
  return userId => {
    const person = people[ids.indexOf(userId)];
    if (person?.deleted) return t('common.deletedAccount');
    return person?.displayName ?? t('common.someone');
  };
}
