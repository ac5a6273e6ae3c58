import {
  chatStamp,
  type Heartbeat,
  type RouteRequest,
  type RouteResponse,
  type routes,
} from '@kith/protocol';
import { memberships } from '../access/chats';
import { blockedIdsOf } from '../access/consent';
import type { Context } from '../platform/context';
import { chatViews } from './chatView';

/** The user's rev is read first, so that a change in between shows as one still to come. */
async function standing(
  ctx: Context,
  userId: string,
): Promise<{ userRev: number; stamps: Map<string, number> }> {
  const { rev } = await ctx.db
    .selectFrom('users')
    .select('rev')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const rows = await memberships(ctx.db, userId)
    .innerJoin('chats', 'chats.id', 'me.chat_id')
    .select([
      'chats.id',
      'chats.rev',
      'me.rev as memberRev',
      'me.read_seq as lastReadSeq',
      'me.others_read_seq as readSeq',
      'me.others_delivered_seq as deliveredSeq',
    ])
    .where('me.listed', '=', 1)
    .execute();
  const stamps = new Map(rows.map(row => [row.id, chatStamp(row)]));
  return { userRev: rev, stamps };
}

export async function heartbeat(
  ctx: Context,
  userId: string,
): Promise<Heartbeat> {
  const { userRev, stamps } = await standing(ctx, userId);
  const stamp = [...stamps.values()].reduce((sum, one) => sum + one, 0);
  return { epoch: ctx.epoch, userRev, stamp };
}

export async function sync(
  ctx: Context,
  userId: string,
  device: RouteRequest<typeof routes.sync>['body'],
): Promise<RouteResponse<typeof routes.sync>> {
  const held = device.epoch === ctx.epoch ? device.stamps : {};
  const { userRev, stamps } = await standing(ctx, userId);
  const stale = [...stamps.keys()].filter(id => held[id] !== stamps.get(id));
  return {
    epoch: ctx.epoch,
    userRev,
    chats: await chatViews(ctx.db, userId, stale),
    removedChatIds: Object.keys(held).filter(id => !stamps.has(id)),
    blockedIds: await blockedIdsOf(ctx.db, userId),
  };
}
