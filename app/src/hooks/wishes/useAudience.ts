import type { Wish } from '@kith/protocol';
import { selectContactsById } from '../../redux/features/circle/circleSelectors';
import { useAppSelector } from '../redux';

type Sharing = Pick<Wish, 'visibility' | 'visibleTo'>;

/**
 * Answers a function that says whether one of the user's own wishes is shared
 * with someone. Whether that person blocks the user is theirs to know.
 */
export function useAudience(): (wish: Sharing, userId: string) => boolean {
  const contacts = useAppSelector(selectContactsById);
  return ({ visibility, visibleTo }, userId) =>
    contacts.get(userId)?.blocked === false &&
    (visibility === 'circle' || visibleTo.includes(userId));
}
