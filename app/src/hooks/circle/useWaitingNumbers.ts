import { circleApi } from '../../redux/features/circle/circleApi';
import { forgetWaiting, ownBook } from '../../redux/features/circle/ownBook';
import { succeeds } from '../prompts';
import { useAppDispatch, useAppSelector } from '../redux';

interface Waiting {
  typed: { phone: string; name: string | null; remove(): unknown }[];
  /** Only this device has these, and only as hashes. */
  imported: { count: number; remove(): void };
}

/** Numbers whose owners have not joined. */
export function useWaitingNumbers(): Waiting {
  const dispatch = useAppDispatch();
  const inAccount = circleApi.useGetCircleQuery().data?.waiting ?? [];
  const onDevice = Object.entries(useAppSelector(ownBook.select));
  const [remove] = circleApi.useRemoveWaitingNumberMutation();
  const forgetting = (hashes: string[]) => () =>
    dispatch(forgetWaiting(hashes));
  const imported = onDevice.flatMap(([hash, { phone }]) => (phone ? [] : hash));
  return {
    typed: [
      ...inAccount.map(({ id, phone, localName }) => ({
        phone,
        name: localName,
        remove: () => succeeds(remove({ params: { id } })),
      })),
      ...onDevice.flatMap(([hash, { phone, name }]) =>
        phone ? { phone, name, remove: forgetting([hash]) } : [],
      ),
    ],
    imported: { count: imported.length, remove: forgetting(imported) },
  };
}
