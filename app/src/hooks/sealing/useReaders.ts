import type { Member } from '@kith/protocol';
import { selectStanding } from '../../redux/features/sealing/sealingSelectors';
import { useNames } from '../circle/useShownName';
import { useAppSelector } from '../redux';

/** A group's members. In a sealed one the signed roster says who reads, whomever the server lists. */
export function useReaders(
  chatId: string,
  listed: Member[] | undefined,
): { members: Member[]; isOutsider(userId: string): boolean } {
  const readerIds = useAppSelector(
    state => selectStanding(state, chatId)?.readerIds,
  );
  const unlistedIds = (readerIds ?? []).filter(id =>
    listed?.every(one => one.id !== id),
  );
  const nameOf = useNames(unlistedIds);
  const unlisted = unlistedIds.map((id): Member => ({
    id,
    displayName: nameOf(id),
    avatarUrl: null,
    deleted: false,
    role: 'member',
    joinedAt: '',
  }));
  return {
    members: [...(listed ?? []), ...unlisted],
    isOutsider: id => readerIds !== undefined && !readerIds.includes(id),
  };
}
