import type { ContactGroup } from '@kith/protocol';
import { useGetCircleQuery } from '../../redux/features/circle/circleApi';
import {
  selectNamedContacts,
  type NamedContact,
} from '../../redux/features/circle/circleSelectors';
import { useAppSelector } from '../redux';

interface ContactsQuery {
  currentData?: NamedContact[];
  groups: ContactGroup[];
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** The whole Circle in alphabetical order, archived and blocked people included. It suits <Loaded>. */
export function useContacts(): ContactsQuery {
  const { currentData, error, isFetching, refetch } = useGetCircleQuery();
  const contacts = useAppSelector(selectNamedContacts);
  const groups = currentData?.groups ?? [];
  return {
    currentData: currentData && contacts,
    groups,
    error,
    isFetching,
    refetch,
  };
}
