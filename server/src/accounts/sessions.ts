import type { Session } from '@kith/protocol';
import { randomUUID } from 'node:crypto';
import { spend } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/realtime';
import { Refusal, refusalFor } from '../platform/refusal';
import { DAY_MS, isoTime } from '../platform/time';
import { transact, type Transaction } from '../platform/transaction';
import { byAddress } from './codes';

/** A sign-in that is not used for this long has ended. */
export const SESSION_IDLE_MS = 180 * DAY_MS;

/**
 * A browser may hold a new cookie for half a minute before it saves it. Were
 * it replaced twice in that time, a crash would leave one that counts as stolen.
 */
const COOKIE_UNSAVED_MS = 60_000;

export interface Grant {
  sessionId: string;
  refreshToken: string;
}

// Derived and not stored, so that a lost reply can be given again.
function grantOf(ctx: Context, sessionId: string, generation: number): Grant {
  const claim = `${sessionId}.${generation}`;
  const refreshToken = `${claim}.${ctx.secrets.sign('refresh', claim)}`;
  return { sessionId, refreshToken };
}

export async function startSession(
  tx: Transaction,
  userId: string,
  deviceName: string,
  id: string = randomUUID(),
): Promise<Grant> {
  const now = tx.now();
  await tx.db
    .insertInto('sessions')
    .values({
      id,
      user_id: userId,
      device_name: deviceName,
      generation: 0,
      created_at: now,
      last_used_at: now,
    })
    .execute();
  await touchUsers(tx, [userId], ['sessions']);
  tx.emit([userId], 'session.started', { id, deviceName });
  return grantOf(tx, id, 0);
}

/** Ends one of a user's sign-ins, or all of them. Answers how many. */
export async function endSessions(
  tx: Transaction,
  userId: string,
  sessionId?: string,
): Promise<number> {
  const ended = await tx.db
    .updateTable('sessions')
    .set({ ended_at: tx.now() })
    .where(eb => eb.and({ user_id: userId, id: sessionId }))
    .where('ended_at', 'is', null)
    .returning('id')
    .execute();
  const sessionIds = ended.map(row => row.id);
  tx.afterCommit({ kind: 'sessionsEnded', sessionIds });
  await touchUsers(tx, [userId], ['sessions']);
  return ended.length;
}

/** For an answer that was lost: a sign-in's first tokens again, unless it has been renewed or ended. */
export async function unusedGrant(
  ctx: Context,
  id: string,
): Promise<Grant | undefined> {
  const session = await ctx.db
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb.and({ id, generation: 0 }))
    .where('ended_at', 'is', null)
    .executeTakeFirst();
  return session && grantOf(ctx, id, 0);
}

/** Until the purge has taken its sign-in, a device can learn that its account is gone or suspended. */
async function whyEnded(ctx: Context, sessionId: string): Promise<Refusal> {
  const user = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['deletion_requested_at', 'suspended_at'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return new Refusal('unauthorized', {
    accountDeleted: user?.deletion_requested_at ? true : undefined,
    accountSuspended: user?.suspended_at ? true : undefined,
  });
}

function claimOf(ctx: Context, token: string): { id: string; next: number } {
  const [id = '', generation = '', signature = ''] = token.split('.');
  if (!ctx.secrets.verify('refresh', `${id}.${generation}`, signature)) {
    throw new Refusal('unauthorized');
  }
  return { id, next: Number(generation) + 1 };
}

const standingSession = (tx: Transaction, id: string) =>
  tx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .where('ended_at', 'is', null)
    .forUpdate()
    .executeTakeFirst();

const isSpent = (
  tx: Transaction,
  session: { last_used_at: number; generation: number },
  next: number,
): boolean =>
  tx.now() - session.last_used_at > SESSION_IDLE_MS ||
  next < session.generation;

/**
 * A new sign-in, announced like any other, for a home-screen app that was given
 * a copy of Safari's cookie. Safari's stays as it is, even if the copy is too old.
 */
export function branchSession(
  ctx: Context,
  token: string,
  device: { name: string; address: string },
): Promise<Grant> {
  const { id, next } = claimOf(ctx, token);
  return transact(ctx, async tx => {
    const session = await standingSession(tx, id);
    if (!session || isSpent(tx, session, next)) {
      throw new Refusal('unauthorized');
    }
    for (const cost of byAddress(tx, 'deviceLinksPerAddress', device.address)) {
      await spend(tx, cost);
    }
    return startSession(tx, session.user_id, device.name);
  });
}

/**
 * The newest token gets its successor. The one before gets the same answer
 * again, as its reply may have been lost. An older one means that two parties
 * hold this sign-in, which ends it.
 */
export async function rotate(
  ctx: Context,
  token: string,
  { inCookie }: { inCookie: boolean },
): Promise<Grant> {
  const { id, next } = claimOf(ctx, token);
  let current: Grant | undefined;
  const grant = await transact(ctx, async tx => {
    const session = await standingSession(tx, id);
    if (!session) return null;
    const idleMs = tx.now() - session.last_used_at;
    if (isSpent(tx, session, next)) {
      await endSessions(tx, session.user_id, id);
      return null;
    }
    current = grantOf(tx, id, session.generation);
    if (inCookie && idleMs < COOKIE_UNSAVED_MS) return current;
    await tx.db
      .updateTable('sessions')
      .set({ generation: next, last_used_at: tx.now() })
      .where('id', '=', id)
      .execute();
    return grantOf(tx, id, next);
  }).catch((error: unknown) => {
    // People go on reading while the disk is full, with the token that they have.
    if (current && refusalFor(error).body.code === 'storage_full') {
      return current;
    }
    throw error;
  });
  if (!grant) throw await whyEnded(ctx, id);
  return grant;
}

export async function listSessions(
  ctx: Context,
  { userId, sessionId }: Caller,
): Promise<Session[]> {
  const rows = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', userId)
    .where('ended_at', 'is', null)
    .orderBy('last_used_at', 'desc')
    .execute();
  return rows.map(row => ({
    id: row.id,
    deviceName: row.device_name,
    createdAt: isoTime(row.created_at),
    lastUsedAt: isoTime(row.last_used_at),
    current: row.id === sessionId,
  }));
}
