import {
  chatStamp,
  type HeldState,
  type RouteResponse,
  type routes,
} from '@kith/protocol';
import { memberships } from '../access/chats';
import { blockedIdsOf } from '../access/consent';
import type { Context } from '../platform/context';
import { idQuery } from '../platform/database/builtOnce';
import { inPages, type WithPages } from '../platform/pages';
import { found } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { chatViews } from './chatView';
import { contradictsHistory } from './rollback';

const userRevOf = idQuery((db, userId) =>
  db.selectFrom('users').select('rev').where('id', '=', userId),
);

const countersOf = idQuery((db, userId) =>
  memberships(db, userId)
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select([
      'chats.id',
      'chats.rev',
      'me.peer_id',
      'me.rev as memberRev',
      'me.read_seq as lastReadSeq',
      'me.others_read_seq as readSeq',
      'me.others_delivered_seq as deliveredSeq',
    ])
    .where('me.listed', '=', 1),
);

interface Standing {
  userRev: number;
  stamps: Map<string, number>;
  peerIds: Set<string | null>;
}

/** The user's rev is read first, so that a change in between shows as one still to come. */
export async function standing(
  ctx: Context,
  userId: string,
): Promise<Standing> {
  const { rev } = found((await userRevOf(ctx.db, userId))[0]);
  const rows = await countersOf(ctx.db, userId);
  const stamps = new Map(rows.map(row => [row.id, chatStamp(row)]));
  return {
    userRev: rev,
    stamps,
    peerIds: new Set(rows.map(row => row.peer_id)),
  };
}

/** Whether a sync would have nothing new for this device. */
export const isCurrent = async (
  ctx: Context,
  userId: string,
  { userRev, stamps }: Standing,
  device: HeldState,
): Promise<boolean> =>
  device.epoch === ctx.epoch &&
  device.userRev === userRev &&
  Object.keys(device.stamps).length === stamps.size &&
  [...stamps].every(([id, stamp]) => device.stamps[id] === stamp) &&
  !(await contradictsHistory(ctx.db, userId, device.heads ?? []));

export async function sync(
  ctx: Context,
  userId: string,
  device: HeldState,
): Promise<WithPages<RouteResponse<typeof routes.sync>>> {
  const { userRev, stamps } = await standing(ctx, userId);
  const sameEpoch = device.epoch === ctx.epoch;
  // Counters only rise, so a device that is ahead knows what the data has lost.
  const rolledBack =
    sameEpoch &&
    ((device.userRev ?? 0) > userRev ||
      [...stamps].some(([id, stamp]) => (device.stamps[id] ?? 0) > stamp) ||
      (await contradictsHistory(ctx.db, userId, device.heads ?? [])));
  const held = sameEpoch && !rolledBack ? device.stamps : {};
  const stale = [...stamps.keys()].filter(id => held[id] !== stamps.get(id));
  return {
    epoch: ctx.epoch,
    ...(rolledBack && { rolledBack }),
    userRev,
    chats: await inPages(
      stale.map(id => ({ id })),
      ids => chatViews(ctx.db, userId, ids),
    ),
    removedChatIds: Object.keys(sameEpoch ? device.stamps : {}).filter(
      id => !stamps.has(id),
    ),
    blockedIds: await blockedIdsOf(ctx.db, userId),
    now: isoTime(ctx.now()),
  };
}
