// Linking a device, as the new one does it.
import {
  LIMITS,
  LINK_CODE_LENGTH,
  LINK_CODE_LETTERS,
  type LinkProgress,
  type RouteResponse,
  type routes,
} from '@kith/protocol';
import { randomInt, randomUUID } from 'node:crypto';
import { spend, tryCode } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { isoTime } from '../../platform/time';
import {
  lockKey,
  transact,
  type Transaction,
} from '../../platform/transaction';
import { addressKey, byAddress } from '../codes';
import { type Grant, startSession, unusedGrant } from '../sessions';
import { codeHash } from './approver';

const newCode = (): string =>
  Array.from(
    { length: LINK_CODE_LENGTH },
    () => LINK_CODE_LETTERS[randomInt(LINK_CODE_LETTERS.length)],
  ).join('');

export async function startLink(
  tx: Transaction,
  address: string,
  { deviceName = '', commitment }: { deviceName?: string; commitment?: string },
): Promise<RouteResponse<typeof routes.startLink>> {
  for (const cost of byAddress(tx, 'deviceLinksPerAddress', address)) {
    await spend(tx, cost);
  }
  const id = randomUUID();
  const code = newCode();
  const expires_at = tx.now() + LIMITS.codeLifetimeMs;
  await tx.db
    .insertInto('device_links')
    .values({
      id,
      code_hash: codeHash(tx, code),
      device_name: deviceName,
      network: addressKey(tx, address),
      state: 'waiting',
      commitment,
      expires_at,
    })
    .execute();
  const secret = `${id}.${tx.secrets.sign('link', id)}`;
  return { code, secret, expiresAt: isoTime(expires_at) };
}

/** The link that a secret is for. Checking one needs no query, and only a wrong one counts. */
export async function linkIdOf(
  ctx: Context,
  secret: string,
  address: string,
): Promise<string> {
  const [id = '', signature = ''] = secret.split('.');
  if (ctx.secrets.verify('link', id, signature)) return id;
  const penalties = byAddress(ctx, 'wrongCodesPerAddress', address);
  return tryCode<never>(
    ctx,
    penalties,
    async () => new Refusal('unknown_code'),
  );
}

/** A link ends with the sign-in that claimed it. */
async function openLink(ctx: Context, id: string) {
  const link = await ctx.db
    .selectFrom('device_links')
    .leftJoin('sessions', 'sessions.id', 'approver_id')
    .leftJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('device_links')
    .select(['sessions.user_id', 'sessions.ended_at', 'users.display_name'])
    .where('device_links.id', '=', id)
    .executeTakeFirst();
  if (link?.state === 'declined') throw new Refusal('link_declined');
  if (!link || link.ended_at || link.expires_at <= ctx.now()) {
    throw new Refusal('lapsed_code');
  }
  return { ...link, state: link.state };
}

export async function pollLink(
  ctx: Context,
  id: string,
  reveal?: string,
): Promise<LinkProgress> {
  const link = await openLink(ctx, id);
  if (reveal && link.state === 'claimed' && link.reveal === null) {
    await transact(ctx, tx =>
      tx.db
        .updateTable('device_links')
        .set({ reveal })
        .where('id', '=', id)
        .where('reveal', 'is', null)
        .execute(),
    );
  }
  const { state, display_name, challenge, box } = link;
  return { state, displayName: display_name, challenge, box };
}

/** The sign-in takes the link's id, by which the device that confirmed it knows it. */
export async function finishLink(
  tx: Transaction,
  id: string,
): Promise<{ userId: string; grant: Grant }> {
  await lockKey(tx, `link:${id}`);
  const { state, user_id, device_name, session_id } = await openLink(tx, id);
  if (state !== 'confirmed' || !user_id) throw new Refusal('link_unconfirmed');
  const grant = await (session_id
    ? unusedGrant(tx, session_id)
    : startSession(tx, user_id, device_name, id));
  if (!grant) throw new Refusal('spent_code');
  await tx.db
    .updateTable('device_links')
    .set({ session_id: grant.sessionId })
    .where('id', '=', id)
    .execute();
  return { userId: user_id, grant };
}
