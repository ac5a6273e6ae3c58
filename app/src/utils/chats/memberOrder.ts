import type { Member } from '@kith/protocol';

/** Oneself, then the admins, then the others, each in the order in which they joined. */
export function inListOrder(members: Member[], myId: string | null): Member[] {
  const rank = ({ id, role }: Member): number =>
    id === myId ? 0 : role === 'admin' ? 1 : 2;
  return [...members].sort((a, b) => rank(a) - rank(b));
}
