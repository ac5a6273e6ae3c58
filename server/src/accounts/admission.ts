import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';

/** Refuses a number that the host has shut out. Asked only once its code is proven. */
export async function requireAdmitted(
  ctx: Context,
  phone: string,
): Promise<void> {
  const user = await ctx.db
    .selectFrom('users')
    .select('suspended_at')
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (user?.suspended_at) throw new Refusal('suspended');
}
