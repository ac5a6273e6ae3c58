import { SESSION_IDLE_MS } from '../accounts/sessions';
import { eraseOldInvitations } from '../invitations/erase';
import { eraseUnverified } from '../mail/addresses';
import { eraseExpiredMessages } from '../messages/expiry';
import { sweepMedia } from '../media/sweep';
import type { Context } from '../platform/context';
import { clearSnapshots, SNAPSHOT_DAYS } from '../platform/database/snapshot';
import { DAY_MS, HOUR_MS } from '../platform/time';
import { eraseAbandonedChats, eraseAccount } from './erase';
import { scrubFiles } from './scrub';

async function eraseDeletedAccounts(ctx: Context): Promise<void> {
  const users = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('deletion_requested_at', 'is not', null)
    .where(({ or, eb, exists, selectFrom }) =>
      or([
        eb('purged_at', 'is', null),
        // What a call that raced the deletion may have left.
        eb('display_name', 'is not', null),
        eb('avatar_id', 'is not', null),
        exists(
          selectFrom('members')
            .select('chat_id')
            .whereRef('user_id', '=', 'users.id')
            .where('departure', 'is', null),
        ),
      ]),
    )
    .execute();
  // One that keeps failing must not hold up the others past their 30 days.
  for (const { id } of users) {
    await eraseAccount(ctx, id).catch((err: unknown) =>
      ctx.log.error({ err, userId: id }, 'The purge of an account failed'),
    );
  }
}

async function eraseExpired({ db, now }: Context): Promise<void> {
  await db.deleteFrom('spending').where('expires_at', '<', now()).execute();
  for (const table of [
    'codes',
    'connect_codes',
    'device_links',
    'connection_requests',
  ] as const) {
    await db
      .deleteFrom(table)
      // Whoever comes late is told that theirs has expired.
      .where('expires_at', '<', now() - DAY_MS)
      .execute();
  }
  // Their devices are told why, however late they come back.
  const suspended = db
    .selectFrom('users')
    .select('id')
    .where('suspended_at', 'is not', null);
  await db
    .deleteFrom('sessions')
    // Other servers learn from a lately ended one to cut its sockets.
    .where(eb =>
      eb.or([
        eb('ended_at', '<', now() - HOUR_MS).and(
          'user_id',
          'not in',
          suspended,
        ),
        eb('last_used_at', '<', now() - SESSION_IDLE_MS - DAY_MS),
      ]),
    )
    .execute();
}

const eraseOldSnapshots = ({ config, now }: Context): Promise<void> =>
  clearSnapshots(config.dataDir, now() - SNAPSHOT_DAYS * DAY_MS);

const STEPS: ((ctx: Context, stop?: AbortSignal) => Promise<void>)[] = [
  eraseOldSnapshots,
  eraseDeletedAccounts,
  eraseAbandonedChats,
  eraseExpired,
  eraseExpiredMessages,
  eraseUnverified,
  eraseOldInvitations,
  sweepMedia,
  scrubFiles,
];

/** Erases all that is due. A step that fails is logged, and tried again next time. */
export async function purge(ctx: Context, stop?: AbortSignal): Promise<void> {
  for (const step of STEPS) {
    try {
      await step(ctx, stop);
    } catch (err) {
      ctx.log.error({ err, step: step.name }, 'A step of the purge failed');
    }
  }
}
