// Linking a device, as the signed-in one does it.
import type { DeviceLink } from '@kith/protocol';
import type { Selectable } from 'kysely';
import { tryCode } from '../../platform/allowance';
import type { Context } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import type { Caller } from '../../platform/realtime';
import { found, Refusal } from '../../platform/refusal';
import type { Transaction } from '../../platform/transaction';
import { addressKey } from '../codes';

type Link = Selectable<Tables['device_links']>;

export const codeHash = (ctx: Context, code: string): string =>
  ctx.secrets.sign('link', `code ${code}`);

export const linkView = (
  ctx: Context,
  link: Link,
  address: string,
): DeviceLink => ({
  id: link.id,
  deviceName: link.device_name,
  sameNetwork: link.network === addressKey(ctx, address),
  commitment: link.commitment,
  reveal: link.reveal,
});

/** The sign-in that has claimed a code may do so again, until it answers: with its first challenge, or to give one. */
export const claimLink = (
  ctx: Context,
  { userId, sessionId }: Caller,
  { code, challenge }: { code: string; challenge?: string },
): Promise<Link> =>
  tryCode(ctx, [{ limit: 'wrongCodesPerUser', key: userId }], async tx => {
    const link = await tx.db
      .selectFrom('device_links')
      .selectAll()
      .where('code_hash', '=', codeHash(tx, code))
      .forUpdate()
      .executeTakeFirst();
    if (!link) return new Refusal('unknown_code');
    const again =
      link.state === 'claimed' &&
      link.approver_id === sessionId &&
      (link.challenge === null || link.challenge === challenge);
    if (link.state !== 'waiting' && !again) return new Refusal('spent_code');
    if (link.expires_at <= tx.now()) return new Refusal('lapsed_code');
    await tx.db
      .updateTable('device_links')
      .set({ state: 'claimed', approver_id: sessionId, challenge })
      .where('id', '=', link.id)
      .execute();
    return link;
  });

export async function claimedLink(
  tx: Transaction,
  approver_id: string,
  id: string,
): Promise<Link> {
  const link = found(
    await tx.db
      .selectFrom('device_links')
      .selectAll()
      .where(eb => eb.and({ id, approver_id }))
      .forUpdate()
      .executeTakeFirst(),
  );
  if (link.expires_at <= tx.now()) throw new Refusal('lapsed_code');
  return link;
}

/** The first answer holds, and may be repeated. */
export async function answerLink(
  tx: Transaction,
  sessionId: string,
  id: string,
  answer: { state: 'confirmed' | 'declined'; box?: string },
): Promise<void> {
  const { state } = await claimedLink(tx, sessionId, id);
  if (state === answer.state) return;
  if (state !== 'claimed') throw new Refusal('spent_code');
  await tx.db
    .updateTable('device_links')
    .set(answer)
    .where('id', '=', id)
    .execute();
}
