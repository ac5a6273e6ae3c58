// Turns what the server announces into reminder jobs, apart from any send.
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { listQuery } from '../platform/database/builtOnce';
import type { Db } from '../platform/database/tables';
import { every, HOUR_MS } from '../platform/time';

const STORE_MS = 1000;
const CHATS_AT_ONCE = 500;

const idleJobs = (db: Db) =>
  db
    .updateTable('emails')
    .where('address', 'is not', null)
    .where('remind_after', 'is not', null)
    .where('check_at', 'is', null);

/** However busy their chats are, a user costs one check for each wait that they chose. */
async function planChecks(
  db: Db,
  chatIds: string[],
  since: number,
): Promise<void> {
  await idleJobs(db)
    .set({ check_at: sql`cast(${since} as bigint) + remind_after * 1000` })
    .where('user_id', 'in', eb =>
      eb
        .selectFrom('members')
        .select('members.user_id')
        .where('chat_id', 'in', chatIds),
    )
    .execute();
}

const remindedAmong = listQuery((db, userIds) =>
  db
    .selectFrom('emails')
    .select('user_id')
    .where('held_until', 'is not', null)
    .where('user_id', 'in', userIds),
);

/** They have seen what waits, so the next reminder is for what comes after. */
async function endHolds(db: Db, backAt: Map<string, number>): Promise<void> {
  for (const { user_id } of await remindedAmong(db, [...backAt.keys()])) {
    const at = backAt.get(user_id) as number;
    await db
      .updateTable('emails')
      .set({ held_until: null, told_until: at, check_at: at })
      .where('user_id', '=', user_id)
      .where('reminded_at', '<=', at)
      .execute();
  }
}

export async function followActivity(ctx: Context): Promise<void> {
  let chatIds = new Set<string>();
  let backAt = new Map<string, number>();
  let storedAt = ctx.now();
  const noteBack = (userId: string): void => {
    if (!backAt.has(userId)) backAt.set(userId, ctx.now());
  };

  ctx.effects.on('posted', posted => {
    for (const id of posted.chatIds) chatIds.add(id);
  });
  ctx.effects.on('emit', ({ event, userIds }) => {
    if (event === 'read.own') userIds.forEach(noteBack);
  });
  ctx.realtime.io.on('connection', ({ handshake, data }) => {
    if (!handshake.auth.unattended) noteBack(data.userId);
  });

  async function store(): Promise<void> {
    const [chats, people, since] = [[...chatIds], backAt, storedAt];
    [chatIds, backAt, storedAt] = [new Set(), new Map(), ctx.now()];
    if (people.size > 0) await endHolds(ctx.db, people);
    for (let at = 0; at < chats.length; at += CHATS_AT_ONCE) {
      await planChecks(ctx.db, chats.slice(at, at + CHATS_AT_ONCE), since);
    }
  }
  ctx.onClose(store);
  every(ctx, STORE_MS, store);

  // For what a server had not stored yet when it died.
  const checkAll = () => idleJobs(ctx.db).set({ check_at: 0 }).execute();
  await checkAll();
  every(ctx, HOUR_MS, checkAll);
}
