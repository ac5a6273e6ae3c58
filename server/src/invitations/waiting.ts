// Where no code can prove a newcomer's number, a host vouches for it.
import type { Newcomer, RouteRequest, routes } from '@kith/protocol';
import { hostIds, touchHosts } from '../access/hosts';
import { byAddress } from '../accounts/codes';
import { spend } from '../platform/allowance';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import { lockKey, type Transaction } from '../platform/transaction';
import { amend, requireNoAccount } from './inviting';
import { findLink, requireUnvouched } from './links';
import { issue, LIFETIME_MS, retryHashOf, tokenOf } from './tokens';

/** Answers the token that the newcomer waits with. */
export async function askHost(
  tx: Transaction,
  body: RouteRequest<typeof routes.askHost>['body'],
  address: string,
): Promise<string> {
  const { token, phone, displayName: name } = body;
  const retry_hash = retryHashOf(tx, body.retryKey && body.retryKey + token);
  await lockKey(tx, `ask:${retry_hash}`);
  const earlier = await tx.db
    .selectFrom('invitations')
    .selectAll()
    .where('kind', '=', 'asked')
    .where('expires_at', '>', tx.now())
    .where('ending', 'is', null)
    .where('retry_hash', '=', retry_hash ?? '')
    .forUpdate()
    .executeTakeFirst();
  if (earlier?.phone === phone && earlier.name === name) {
    return tokenOf(tx, earlier.id);
  }

  const link = await findLink(tx, token);
  // A correction gets a new id, so that a host never approves a number they did not see.
  if (earlier) await amend(tx, earlier, { ending: 'revoked' });
  else await requireUnvouched(tx, link);
  const hosts = await hostIds(tx.db);
  if (hosts.length === 0) throw new Refusal('no_host');
  await requireNoAccount(tx, phone);
  for (const cost of byAddress(tx, 'asksPerAddress', address)) {
    await spend(tx, cost);
  }
  await spend(tx, {
    limit: 'asksPerLink',
    key: tx.secrets.sign('retry', token),
  });
  const source =
    link.kind === 'group'
      ? { group_code: link.group_code }
      : { inviter_id: link.inviter_id, chat_ids: link.chat_ids };
  const asked = { kind: 'asked', phone, name, retry_hash } as const;
  const { id } = await issue(tx, { ...source, ...asked });
  if (link.kind === 'group') await touchHosts(tx);
  else {
    const spentBy = retryHashOf(tx, body.retryKey);
    await amend(tx, link, { ending: 'used', retry_hash: spentBy });
  }
  tx.emit(hosts, 'joining', { kind: 'waits', name });
  return tokenOf(tx, id);
}

const waiting = ({ db, now }: Context) =>
  db
    .selectFrom('invitations')
    .where('kind', '=', 'asked')
    .where('expires_at', '>', now())
    .where('ending', 'is', null)
    .where('approver_id', 'is', null);

export async function listNewcomers(ctx: Context): Promise<Newcomer[]> {
  const rows = await waiting(ctx)
    .leftJoin('users', 'users.id', 'inviter_id')
    .leftJoin('chats', 'invite_code', 'group_code')
    .selectAll('invitations')
    .select(['display_name', 'title'])
    .orderBy('invitations.created_at')
    .execute();
  return rows.map(row => ({
    id: row.id,
    phone: row.phone ?? '',
    name: row.name ?? '',
    askedAt: isoTime(row.created_at),
    inviterName: row.display_name,
    groupTitle: row.title,
  }));
}

export async function decideOnNewcomer(
  tx: Transaction,
  hostId: string,
  { id, approved }: { id: string; approved: boolean },
): Promise<void> {
  const row = found(
    await waiting(tx)
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst(),
  );
  if (!approved) return amend(tx, row, { ending: 'declined' });
  await requireNoAccount(tx, row.phone ?? '');
  const expires_at = tx.now() + LIFETIME_MS.asked;
  await amend(tx, row, { approver_id: hostId, expires_at });
}
