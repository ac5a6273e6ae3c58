// What a token stands for, and whether it still holds.
import { LIMITS, type LinkPreview } from '@kith/protocol';
import { hostIds, isHost } from '../access/hosts';
import type { Context } from '../platform/context';
import type { InvitationRow } from '../platform/database/tables/invitations';
import { Refusal } from '../platform/refusal';
import { idIn, retryHashOf } from './tokens';

/** A group's link has no row, since it works for many. */
export type Link = InvitationRow | { kind: 'group'; group_code: string };

const GROUP_CODE = /^[\w-]{22}$/;

const chatIdsOf = (link: Link): string[] =>
  link.kind === 'group' ? [] : JSON.parse(link.chat_ids);

/** Those that its holder can still get into, if they have room. */
export async function groupsOf(
  { db }: Context,
  link: Link,
): Promise<{ id: string; title: string; memberCount: number }[]> {
  const present = db.selectFrom('members').where('departure', 'is', null);
  const chats = db.selectFrom('chats').select(['id', 'title']);
  const inviterId = link.kind === 'group' ? null : link.inviter_id;
  const rows = await (
    link.group_code
      ? chats.where('invite_code', '=', link.group_code)
      : chats.where('id', 'in', chatIdsOf(link)).where(
          'id',
          'in',
          present
            .select('chat_id')
            .where('user_id', '=', inviterId ?? '')
            .where('role', '=', 'admin'),
        )
  )
    .select(eb =>
      eb
        .selectFrom('members')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('chat_id', '=', 'chats.id')
        .where('departure', 'is', null)
        .as('count'),
    )
    .orderBy('created_at')
    .execute();
  return rows.flatMap(({ id, title, count }) =>
    count ? { id, title: title ?? '', memberCount: count } : [],
  );
}

export const isFull = (group: { memberCount: number }): boolean =>
  group.memberCount >= LIMITS.groupMembers;

/** In a transaction, an invitation is then locked until its end. */
export async function findLink(ctx: Context, token: string): Promise<Link> {
  if (GROUP_CODE.test(token)) {
    const link = { kind: 'group', group_code: token } as const;
    if ((await groupsOf(ctx, link)).length > 0) return link;
    throw new Refusal('invitation_unknown');
  }
  const id = idIn(ctx, token);
  if (!id) throw new Refusal('invitation_unknown');
  const row = await ctx.db
    .selectFrom('invitations')
    .selectAll()
    .where('id', '=', id)
    .$if(ctx.db.isTransaction, query => query.forUpdate())
    .executeTakeFirst();
  // The purge has taken it.
  if (!row) throw new Refusal('invitation_expired');
  return row;
}

const activeUser = ({ db }: Context, id: string | null) =>
  db
    .selectFrom('users')
    .select(['id', 'display_name as name'])
    .where('id', '=', id ?? '')
    .where('suspended_at', 'is', null)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();

/** A link is worth only as much as the people behind it still are. */
async function isBacked(ctx: Context, row: InvitationRow): Promise<boolean> {
  if (row.kind === 'host') return (await hostIds(ctx.db)).length === 0;
  if (row.kind === 'asked') return true;
  if (row.kind === 'open') return !!(await activeUser(ctx, row.inviter_id));
  if (row.user_id && !(await activeUser(ctx, row.user_id))) return false;
  return isHost(ctx.db, row.inviter_id ?? '');
}

/** Whether this device spent it, and may not have heard so. */
export const isRepeat = (ctx: Context, link: Link, key?: string): boolean =>
  link.kind !== 'group' &&
  link.ending === 'used' &&
  key !== undefined &&
  link.retry_hash === retryHashOf(ctx, key);

export async function requireLive(ctx: Context, link: Link): Promise<void> {
  if (link.kind === 'group') return;
  if (link.ending) throw new Refusal(`invitation_${link.ending}`);
  if (link.expires_at <= ctx.now()) throw new Refusal('invitation_expired');
  if (!(await isBacked(ctx, link))) throw new Refusal('invitation_revoked');
}

/** No one vouches for the number of whoever holds such a link. */
export const isUnvouched = ({ kind }: Link): boolean =>
  kind === 'open' || kind === 'group';

export async function requireUnvouched(
  ctx: Context,
  link: Link,
): Promise<void> {
  await requireLive(ctx, link);
  if (!isUnvouched(link)) throw new Refusal('invitation_not_yours');
  if (link.kind === 'group' && (await groupsOf(ctx, link)).some(isFull)) {
    throw new Refusal('group_full');
  }
}

export const isWaiting = (link: Link): boolean =>
  link.kind === 'asked' && !link.approver_id;

async function needsOf(
  ctx: Context,
  link: Link,
): Promise<LinkPreview['needs']> {
  if (!isUnvouched(link)) return isWaiting(link) ? 'approval' : null;
  const codeWillDo =
    ctx.courier.delivery !== 'host' && !ctx.config.allowedNumbers;
  const noHost = (await hostIds(ctx.db)).length === 0;
  return codeWillDo || noHost ? 'code' : 'approval';
}

export async function previewLink(
  ctx: Context,
  { token, retryKey }: { token: string; retryKey?: string },
): Promise<LinkPreview> {
  const link = await findLink(ctx, token);
  if (!isRepeat(ctx, link, retryKey)) await requireLive(ctx, link);
  const row = link.kind === 'group' ? null : link;
  const groups = await groupsOf(ctx, link);
  const account =
    link.kind === 'signIn' && (await activeUser(ctx, link.user_id));
  return {
    kind: link.kind,
    needs: await needsOf(ctx, link),
    inviter: (await activeUser(ctx, row?.inviter_id ?? null)) ?? null,
    phone: row?.phone ?? null,
    name: account ? account.name : (row?.name ?? null),
    groups: groups.map(({ title, memberCount }) => ({
      title,
      memberCount,
      full: isFull({ memberCount }),
    })),
  };
}
