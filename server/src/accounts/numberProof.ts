import { spend } from '../platform/allowance';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { phoneKey, redeemCode, sendCode } from './codes';
import { changeNumber, requireFreeNumber } from './numberChange';
import { loadUser } from './users';

const hasNumber = async (
  ctx: Context,
  userId: string,
  phone: string,
): Promise<boolean> => (await loadUser(ctx.db, userId)).phone === phone;

/** A member's new number gets its code also where strangers cannot register. */
export async function sendNumberCode(
  ctx: Context,
  userId: string,
  phone: string,
  address: string,
): Promise<void> {
  if (await hasNumber(ctx, userId, phone)) throw new Refusal('own_number');
  const tag = phoneKey(ctx, phone);
  await transact(ctx, tx =>
    spend(tx, { limit: 'newNumbers', key: userId, tag }),
  );
  await requireFreeNumber(ctx.db, phone);
  await sendCode(ctx, phone, address, { invited: true });
}

/** Repeating it is fine, as its answer may have been lost. */
export async function proveNumber(
  ctx: Context,
  userId: string,
  attempt: { phone: string; code: string; address: string },
): Promise<void> {
  const refusal = await transact(ctx, async tx => {
    if (await hasNumber(tx, userId, attempt.phone)) return null;
    const wrong = await redeemCode(tx, attempt);
    if (!wrong) await changeNumber(tx, userId, attempt.phone);
    return wrong;
  });
  if (!refusal) return;
  // Sign-in's own refusals are 401s, which would tell a client that its sign-in has ended.
  const late = refusal.body.code === 'code_expired';
  throw new Refusal(late ? 'lapsed_code' : 'wrong_number_code');
}
