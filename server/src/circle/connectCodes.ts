import {
  type Contact,
  LIMITS,
  type RouteResponse,
  type routes,
} from '@kith/protocol';
import { randomBytes } from 'node:crypto';
import { relationsOf } from '../access/consent';
import { profileColumns } from '../access/people';
import { tryCode } from '../platform/allowance';
import { touchUsers } from '../platform/announce';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { findContact } from './contacts';
import { connect } from './entry';

type Owner = RouteResponse<typeof routes.previewConnectCode>;

/** Showing it is its owner's consent, so a photo of it must soon be worthless. */
export async function showConnectCode(
  tx: Transaction,
  owner_id: string,
): Promise<RouteResponse<typeof routes.showConnectCode>> {
  const shown = await tx.db
    .selectFrom('connect_codes')
    .select(['code', 'expires_at'])
    .where('owner_id', '=', owner_id)
    .where('user_id', 'is', null)
    .where('expires_at', '>', tx.now() + LIMITS.codeLifetimeMs / 2)
    .executeTakeFirst();
  const { code, expires_at } = shown ?? {
    code: randomBytes(16).toString('base64url'),
    expires_at: tx.now() + LIMITS.codeLifetimeMs,
  };
  if (!shown) {
    await tx.db
      .insertInto('connect_codes')
      .values({ code, owner_id, expires_at })
      .execute();
  }
  return { code, expiresAt: isoTime(expires_at) };
}

/** Whoever used a code may send it again, as its answer may have been lost. */
const withCode = <T>(
  ctx: Context,
  userId: string,
  code: string,
  job: (tx: Transaction, owner: Owner, unused: boolean) => Promise<T>,
): Promise<T> =>
  tryCode(ctx, [{ limit: 'wrongCodesPerUser', key: userId }], async tx => {
    const row = await tx.db
      .selectFrom('connect_codes')
      .innerJoin('users', 'users.id', 'owner_id')
      .select(['owner_id', 'user_id', 'expires_at', ...profileColumns(userId)])
      .where('code', '=', code)
      .forUpdate('connect_codes')
      .executeTakeFirst();
    const relation =
      row &&
      (await relationsOf(tx.db, userId, [row.owner_id])).get(row.owner_id);
    if (!row || !relation || relation.theirs.blocks) {
      return new Refusal('unknown_code');
    }
    if (row.owner_id === userId) throw new Refusal('own_code');
    if (row.user_id && row.user_id !== userId) return new Refusal('spent_code');
    if (row.expires_at <= tx.now()) return new Refusal('lapsed_code');
    if (relation.mine.blocks) throw new Refusal('you_blocked');
    const owner = { userId: row.owner_id, displayName: row.display_name };
    return job(tx, owner, !row.user_id);
  });

export const previewConnectCode = (
  ctx: Context,
  userId: string,
  code: string,
): Promise<Owner> => withCode(ctx, userId, code, async (_, owner) => owner);

export const redeemConnectCode = (
  ctx: Context,
  userId: string,
  code: string,
): Promise<Contact> =>
  withCode(ctx, userId, code, async (tx, owner, unused) => {
    if (unused) {
      await tx.db
        .updateTable('connect_codes')
        .set({ user_id: userId })
        .where('code', '=', code)
        .execute();
      await connect(tx, userId, [owner.userId]);
      // Their screen needs its next code, even if their Circle is as it was.
      await touchUsers(tx, [owner.userId], ['circle']);
    }
    return found(await findContact(tx.db, userId, owner.userId));
  });
