import type { Wish } from '@kith/protocol';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { useAppSelector } from '../redux';

export const useIsMine = (wish: Wish | null | undefined): boolean =>
  useAppSelector(selectUserId) === wish?.ownerId;
