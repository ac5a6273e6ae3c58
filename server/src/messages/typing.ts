import { sql } from 'kysely';
import { memberships } from '../access/chats';
import { hasBlocked } from '../access/consent';
import type { Context } from '../platform/context';
import { onEvent } from '../platform/sockets';

/** Passes on who is typing, never across a request or a block, and stores nothing. */
export function relayTyping(ctx: Context): void {
  onEvent(ctx, 'typing', async ({ chatId }, { data: { userId } }) => {
    if (await ctx.throttle.wait('typing', userId + chatId)) return;
    const them = sql.ref('them.user_id');
    const query = memberships(ctx.db, userId)
      .innerJoin('members as them', 'them.chat_id', 'me.chat_id')
      .select('them.user_id')
      .where('me.chat_id', '=', chatId)
      .where('me.request', '=', 0)
      .where('them.user_id', '!=', userId)
      .where('them.departure', 'is', null)
      .where('them.request', '=', 0)
      .where('them.listed', '=', 1)
      .where(eb => eb.not(hasBlocked(userId, them)))
      .where(eb => eb.not(hasBlocked(them, userId)));
    const watchers = await ctx.shares.work.run(userId, () => query.execute());
    const userIds = watchers.map(watcher => watcher.user_id);
    ctx.realtime.emit(userIds, 'typing', { chatId, userId });
  });
}
