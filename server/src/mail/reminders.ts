// Each step is one statement that only one server can win, so no lock is held while mail is on its way.
import type { Selectable, Updateable } from 'kysely';
import type { Context } from '../platform/context';
import type { Tables } from '../platform/database/tables';
import { DAY_MS, every } from '../platform/time';
import type { Mailer } from './mailer';
import { stopPath } from './stopping';
import { waitingFor } from './waiting';
import { reminderMail } from './wording';

const POLL_MS = 1000;
const CHECKS_PER_POLL = 200;
const MAILS_AT_ONCE = 8;
const SEND_MS = 30_000;
/** After this, another server takes over from one that died with a mail on its way. */
const LEASE_MS = 2 * SEND_MS;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;

type Job = Selectable<Tables['emails']>;

interface Reminder extends Job {
  address: string;
  count: number;
  leasedAt: number;
}

const jobOf = ({ db }: Context, userId: string) =>
  db.updateTable('emails').where('user_id', '=', userId);

const dueJobs = ({ db, now }: Context) =>
  db
    .selectFrom('emails')
    .select('user_id')
    .where('check_at', '<=', now())
    .where(eb => eb('held_until', 'is', null).or('held_until', '<=', now()))
    .orderBy('check_at')
    .limit(CHECKS_PER_POLL)
    .execute();

/** It is cleared before messages are counted, so one that comes meanwhile plans the next check. */
const takeJob = (ctx: Context, userId: string): Promise<Job | undefined> =>
  jobOf(ctx, userId)
    .set({ check_at: null })
    .where('check_at', '<=', ctx.now())
    .returningAll()
    .executeTakeFirst();

const isSuspended = ({ db }: Context, userId: string) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspended_at', 'is not', null)
    .executeTakeFirst();

/** Answers the reminder that is due, which is then this server's to send. */
async function check(ctx: Context, job: Job): Promise<Reminder | null> {
  const { user_id, address, remind_after, told_until } = job;
  if (!address || remind_after === null) return null;
  if (await isSuspended(ctx, user_id)) return null;
  const now = ctx.now();
  const waitMs = remind_after * 1000;
  const { count, firstUntoldAt } = await waitingFor(
    ctx.db,
    user_id,
    told_until,
  );
  const unchanged = jobOf(ctx, user_id)
    .where('address', '=', address)
    .where('remind_after', '=', remind_after)
    .where('told_until', '=', told_until)
    .where(eb => eb('held_until', 'is', null).or('held_until', '<=', now));
  if (firstUntoldAt === null || firstUntoldAt + waitMs > now) {
    await unchanged
      .set({
        // What came in silence causes no mail once its chat is unmuted or accepted.
        told_until: Math.max(told_until, now - waitMs),
        check_at: firstUntoldAt === null ? undefined : firstUntoldAt + waitMs,
        held_until: null,
        failures: 0,
      })
      .execute();
    return null;
  }
  const until = now + LEASE_MS;
  const { numUpdatedRows } = await unchanged
    .set({ reminded_at: now, held_until: until, check_at: until })
    .executeTakeFirst();
  return numUpdatedRows > 0 ? { ...job, address, count, leasedAt: now } : null;
}

function afterFailure(
  { failures }: Job,
  now: number,
): Updateable<Tables['emails']> {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
  return { held_until: null, check_at: now + waitMs, failures: failures + 1 };
}

async function deliver(
  ctx: Context,
  mailer: Mailer,
  origin: string,
  reminder: Reminder,
): Promise<void> {
  const { user_id, address, language, count, leasedAt } = reminder;
  const mail = reminderMail(language, count, {
    app: `${origin}/app/`,
    stop: origin + stopPath(ctx, user_id, address),
  });
  const outcome = await mailer.send(address, mail, SEND_MS);
  const until = leasedAt + DAY_MS;
  await jobOf(ctx, user_id)
    .set(
      outcome === 'failed'
        ? afterFailure(reminder, ctx.now())
        : {
            told_until: leasedAt,
            held_until: until,
            check_at: until,
            failures: 0,
          },
    )
    .where('held_until', '=', leasedAt + LEASE_MS)
    .execute();
}

export async function sendReminders(
  ctx: Context,
  mailer: Mailer,
  origin: () => string,
): Promise<void> {
  // A server that runs alone knows that no mail is on its way.
  if (!ctx.redis) {
    await ctx.db
      .updateTable('emails')
      .set({ held_until: null, check_at: 0 })
      .where(eb => eb('held_until', '=', eb('reminded_at', '+', LEASE_MS)))
      .execute();
  }

  const underWay = new Set<Promise<unknown>>();
  let closing = false;
  ctx.onClose(() => Promise.all(underWay));
  every(ctx, POLL_MS, async () => {
    for (const { user_id } of await dueJobs(ctx)) {
      if (underWay.size >= MAILS_AT_ONCE) await Promise.race(underWay);
      if (closing) return;
      const job = await takeJob(ctx, user_id);
      const reminder = job && (await check(ctx, job));
      if (!reminder || closing) continue;
      const sending: Promise<unknown> = deliver(ctx, mailer, origin(), reminder)
        .catch((err: unknown) => ctx.log.error({ err }, 'A reminder failed'))
        .finally(() => underWay.delete(sending));
      underWay.add(sending);
    }
  });
  ctx.onClose(() => {
    closing = true;
    mailer.close();
  });
}
