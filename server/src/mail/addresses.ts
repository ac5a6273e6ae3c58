import {
  type EmailSettings,
  LIMITS,
  type MailLanguage,
  REMINDER_SECONDS,
} from '@kith/protocol';
import type { Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { randomCode } from '../accounts/codes';
import { refund, spend, type Spending } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import type { Db, Tables } from '../platform/database/tables';
import { Refusal } from '../platform/refusal';
import { transact, type Transaction } from '../platform/transaction';
import type { Mailer } from './mailer';
import { codeMail } from './wording';

/** Less than a client waits for its answer. */
const VERIFY_MAIL_MS = 10_000;
const SIGN_IN_MAIL_MS = 30_000;

const NO_CODE = { pending_address: null, code_hash: null };

export async function emailSettings(
  { db, now }: Context,
  userId: string,
): Promise<EmailSettings> {
  const row = await db
    .selectFrom('emails')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return {
    email: row?.address ?? null,
    pendingEmail:
      row && row.code_expires_at > now() ? row.pending_address : null,
    afterSeconds: row ? row.remind_after : REMINDER_SECONDS.usual,
  };
}

async function save(
  tx: Transaction,
  userId: string,
  change: Updateable<Tables['emails']>,
): Promise<void> {
  await tx.db
    .insertInto('emails')
    .values({
      remind_after: REMINDER_SECONDS.usual,
      ...change,
      user_id: userId,
    })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(change))
    .execute();
  await touchUsers(tx, [userId], ['me']);
}

/** A code that the mail server could not take costs nothing, and leaves the last one good. */
export async function offerAddress(
  ctx: Context,
  mailer: Mailer | null,
  userId: string,
  { email, language = 'en' }: { email: string; language?: MailLanguage },
): Promise<void> {
  if (!mailer) throw new Refusal('mail_off');
  const tag = randomUUID();
  const mailbox = ctx.secrets.sign('mailbox', email.toLowerCase());
  const costs: Spending[] = [
    { limit: 'emailCodes', key: userId, tag },
    { limit: 'emailCodes', key: mailbox, tag },
  ];
  await transact(ctx, async tx => {
    for (const cost of costs) await spend(tx, cost);
  });
  const code = randomCode();
  const mail = codeMail('verify', language, code);
  const outcome = await mailer.send(email, mail, VERIFY_MAIL_MS);
  if (outcome === 'refused') {
    throw new Refusal('address_refused', { field: 'email' });
  }
  if (outcome === 'failed') {
    for (const cost of costs) await refund(ctx, cost);
    throw new Refusal('mail_unavailable');
  }
  await transact(ctx, tx =>
    save(tx, userId, {
      language,
      pending_address: email,
      code_hash: ctx.secrets.sign('code', userId + code),
      code_tries: 0,
      code_expires_at: ctx.now() + LIMITS.codeLifetimeMs,
    }),
  );
}

/** Counts the try. It answers a refusal, to be thrown once that is committed. */
export async function verifyAddress(
  tx: Transaction,
  userId: string,
  code: string,
): Promise<Refusal | null> {
  const row = await tx.db
    .updateTable('emails')
    .set(eb => ({ code_tries: eb('code_tries', '+', 1) }))
    .where('user_id', '=', userId)
    .where('code_hash', 'is not', null)
    .returningAll()
    .executeTakeFirst();
  if (
    !row?.code_hash ||
    row.code_tries > LIMITS.codeTries ||
    row.code_expires_at <= tx.now()
  ) {
    return new Refusal('email_code_expired');
  }
  if (!tx.secrets.verify('code', userId + code, row.code_hash)) {
    return new Refusal('incorrect_email_code');
  }
  await save(tx, userId, {
    ...NO_CODE,
    address: row.pending_address,
    told_until: tx.now(),
    check_at: null,
    held_until: null,
    failures: 0,
  });
  return null;
}

export const removeAddress = (tx: Transaction, userId: string): Promise<void> =>
  save(tx, userId, { ...NO_CODE, address: null, check_at: null });

export async function chooseReminders(
  tx: Transaction,
  userId: string,
  choice: { afterSeconds: number | null; language?: MailLanguage },
): Promise<void> {
  const wereOff = (await emailSettings(tx, userId)).afterSeconds === null;
  await save(tx, userId, {
    remind_after: choice.afterSeconds,
    language: choice.language,
    told_until: wereOff ? tx.now() : undefined,
    check_at: tx.now(),
  });
}

export async function mailSignInCode(
  ctx: Context,
  mailer: Mailer,
  { phone, code }: { phone: string; code: string },
): Promise<void> {
  const row = await ctx.db
    .selectFrom('emails')
    .innerJoin('users', 'users.id', 'emails.user_id')
    .select(['address', 'emails.language'])
    .where('users.phone', '=', phone)
    .executeTakeFirst();
  if (!row?.address) return;
  const mail = codeMail('signIn', row.language, code);
  await mailer.send(row.address, mail, SIGN_IN_MAIL_MS);
}

export async function eraseAddress(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('emails').where('user_id', '=', userId).execute();
}

/** An address that was never verified may be a stranger's. */
export async function eraseUnverified({ db, now }: Context): Promise<void> {
  await db
    .updateTable('emails')
    .set(NO_CODE)
    .where('code_hash', 'is not', null)
    .where('code_expires_at', '<', now())
    .execute();
}
