import { LIMITS } from '@kith/protocol';
import { randomInt, randomUUID } from 'node:crypto';
import {
  checkAllowance,
  refund,
  spend,
  type Spending,
} from '../platform/allowance';
import type { Context } from '../platform/context';
import { writeMeta } from '../platform/database/meta';
import { networkOf } from '../platform/http/network';
import { Refusal } from '../platform/refusal';
import { actForNoOne } from '../platform/signedIn';
import { requireAllowedCountry, STAND_IN_CODE } from '../platform/sms';
import { transact, type Transaction } from '../platform/transaction';
import { admissionProblem } from './admission';

type Origin = 'asked' | 'host';

export const phoneKey = (ctx: Context, phone: string): string =>
  ctx.secrets.sign('phone', phone);

export const addressKey = (ctx: Context, address: string): string =>
  ctx.secrets.sign('address', networkOf(address));

export function byAddress(
  ctx: Context,
  limit: Spending['limit'],
  address: string,
): Spending[] {
  if (ctx.config.standIn) return [];
  return [{ limit, key: addressKey(ctx, address) }];
}

export function randomCode(): string {
  const { codeDigits } = LIMITS;
  return String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
}

const newCode = (ctx: Context): string =>
  ctx.config.standIn ? STAND_IN_CODE : randomCode();

/**
 * A number has one code that was asked for and one that its host handed out,
 * so that asking, which anyone can do, never spoils the host's.
 */
function codeKeys(ctx: Context, phone: string): Record<Origin, string> {
  return { asked: phoneKey(ctx, phone), host: phoneKey(ctx, `host ${phone}`) };
}

async function storeCode(
  ctx: Context,
  origin: Origin,
  phone: string,
  code: string,
): Promise<void> {
  const fresh = {
    hash: ctx.secrets.sign('code', phone + code),
    tries: 0,
    expires_at: ctx.now() + LIMITS.codeLifetimeMs,
  };
  await ctx.db
    .insertInto('codes')
    .values({ phone_key: codeKeys(ctx, phone)[origin], ...fresh })
    .onConflict(conflict => conflict.column('phone_key').doUpdateSet(fresh))
    .execute();
}

/** For the host to hand out. It also frees a number that someone's guesses have locked. */
export async function issueCode(ctx: Context, phone: string): Promise<string> {
  const code = newCode(ctx);
  await storeCode(ctx, 'host', phone, code);
  const key = phoneKey(ctx, phone);
  await refund(ctx, { limit: 'wrongCodesPerNumber', key });
  return code;
}

/** A code that could not be sent costs nothing, and leaves the last one good. */
export async function sendCode(
  ctx: Context,
  phone: string,
  address: string,
  admission: { invited?: boolean } = {},
): Promise<void> {
  const key = phoneKey(ctx, phone);
  requireAllowedCountry(ctx.config, phone);
  // A number that is shut out gets the same answer as any, but no code.
  const shutOut = await admissionProblem(ctx, phone, admission);
  const tag = randomUUID();
  const costs: Spending[] = [
    { limit: 'codeResend', key },
    { limit: 'codesPerNumber', key },
    ...byAddress(ctx, 'codesPerAddress', address),
  ];
  if (ctx.courier.delivery === 'sms' && !shutOut) {
    costs.push({ limit: 'smsPerDay', key: '' });
  }
  await transact(ctx, async tx => {
    for (const cost of costs) await spend(tx, { ...cost, tag });
  });
  if (shutOut) return;
  const code = newCode(ctx);
  try {
    await ctx.courier.send(phone, code);
  } catch (error) {
    for (const cost of costs) await refund(ctx, { ...cost, tag });
    await writeMeta(ctx.db, 'sms', 'failing');
    throw error;
  }
  await storeCode(ctx, 'asked', phone, code);
  actForNoOne(() => ctx.effects.carryOut([{ kind: 'codeSent', phone, code }]));
  if (ctx.courier.delivery === 'sms') await writeMeta(ctx.db, 'sms', 'working');
}

/**
 * Uses the code up if it is good. If not, it counts the try and answers the
 * refusal, to be thrown once that is committed. Wrong tries count by number
 * across codes, so that asking for new ones buys no more guesses. Only the
 * right digits hear that a code has expired, so a guess learns nothing of the number.
 */
export async function redeemCode(
  tx: Transaction,
  attempt: { phone: string; code: string; address: string },
): Promise<Refusal | null> {
  const { phone, code, address } = attempt;
  const key = phoneKey(tx, phone);
  const penalties: Spending[] = [
    { limit: 'wrongCodesPerNumber', key },
    ...byAddress(tx, 'wrongCodesPerAddress', address),
  ];
  for (const penalty of penalties) await checkAllowance(tx, penalty);
  const keys = Object.values(codeKeys(tx, phone));
  const stored = await tx.db
    .updateTable('codes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('phone_key', 'in', keys)
    .returningAll()
    .execute();
  const matches = stored.filter(({ hash }) =>
    tx.secrets.verify('code', phone + code, hash),
  );
  const good =
    stored.length > 0
      ? matches.some(
          one => one.tries <= LIMITS.codeTries && one.expires_at > tx.now(),
        )
      : tx.config.standIn && code === STAND_IN_CODE;
  if (good) {
    await tx.db.deleteFrom('codes').where('phone_key', 'in', keys).execute();
    return null;
  }
  for (const penalty of penalties) await spend(tx, penalty);
  return new Refusal(matches.length > 0 ? 'code_expired' : 'incorrect_code');
}
