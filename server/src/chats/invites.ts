import { LIMITS, type RouteResponse, type routes } from '@kith/protocol';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { hasBlocked, relationsOf } from '../access/consent';
import { touchHosts } from '../access/hosts';
import { personColumns, personView } from '../access/people';
import { tell } from '../accounts/news';
import { loadUser } from '../accounts/users';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import { found, Refusal } from '../platform/refusal';
import { isoTime } from '../platform/time';
import type { Transaction } from '../platform/transaction';
import { admit } from './arrival';
import { lockAsAdmin, lockChat, type LockedChat, memberOf } from './lock';
import { postNotice } from './notices';

type Invite = RouteResponse<typeof routes.getInvite>;
type Preview = RouteResponse<typeof routes.previewInvite>;

const touchAdmins = (tx: Transaction, chatId: string): Promise<void> =>
  touchMemberships(tx, eb => eb.and({ chat_id: chatId, role: 'admin' }));

const linkOf = (tx: Transaction, chatId: string) =>
  tx.db
    .selectFrom('chats')
    .select(['title', 'invite_code'])
    .where('id', '=', chatId)
    .executeTakeFirstOrThrow();

/** Ends one application, or all of a group's, and tells those who waited. Answers how many. */
async function answerApplicants(
  tx: Transaction,
  chatId: string,
  kind: 'approved' | 'declined',
  userId?: string,
): Promise<number> {
  const rows = await tx.db
    .deleteFrom('applicants')
    .where(eb => eb.and({ chat_id: chatId, user_id: userId }))
    .returning('user_id')
    .execute();
  await touchAdmins(tx, chatId);
  if (rows.length === 0) return 0;
  const userIds = rows.map(row => row.user_id);
  const title = (await linkOf(tx, chatId)).title ?? '';
  await touchUsers(tx, userIds, ['chats']);
  await tell(tx, userIds, kind, { title });
  tx.emit(userIds, 'joining', { kind, chatId, title });
  return rows.length;
}

async function notifyAdmins(
  tx: Transaction,
  { id: chatId, members }: LockedChat,
  { userId, title }: { userId: string; title: string },
): Promise<void> {
  const adminIds = members.flatMap(({ role, request, user_id }) =>
    role === 'admin' && !request ? user_id : [],
  );
  const relations = await relationsOf(tx.db, userId, adminIds);
  const willing = adminIds.filter(id => !relations.get(id)?.theirs.blocks);
  const name = (await loadUser(tx.db, userId)).displayName ?? '';
  tx.emit(willing, 'joining', { kind: 'applied', name, chatId, title });
}

/** For someone who asked for it, or followed an admin's invitation. */
export async function letIn(
  tx: Transaction,
  chat: LockedChat,
  adminId: string,
  userId: string,
): Promise<void> {
  await admit(tx, chat, adminId, [{ userId, role: 'member', request: false }]);
  await postNotice(tx, chat.id, userId, { kind: 'joined' });
}

export async function readInvite(
  tx: Transaction,
  chatId: string,
  adminId: string,
): Promise<Invite> {
  await lockAsAdmin(tx, chatId, adminId);
  const { invite_code } = await linkOf(tx, chatId);
  const applicants = await tx.db
    .selectFrom('applicants')
    .innerJoin('users', 'users.id', 'applicants.user_id')
    .select([...personColumns(adminId), 'phone', 'applicants.created_at'])
    .where('chat_id', '=', chatId)
    .where(eb => eb.not(hasBlocked(adminId, sql.ref('users.id'))))
    .orderBy('applicants.created_at')
    .execute();
  return {
    code: invite_code,
    applicants: applicants.map(row => ({
      ...personView(row),
      numberEnding: row.phone?.slice(-3),
      askedAt: isoTime(row.created_at),
    })),
  };
}

export async function createInvite(
  tx: Transaction,
  chatId: string,
  adminId: string,
): Promise<Invite> {
  const invite = await readInvite(tx, chatId, adminId);
  if (invite.code) return invite;
  const code = randomBytes(16).toString('base64url');
  await tx.db
    .updateTable('chats')
    .set({ invite_code: code })
    .where('id', '=', chatId)
    .execute();
  await touchAdmins(tx, chatId);
  return { ...invite, code };
}

export async function revokeInvite(
  tx: Transaction,
  chatId: string,
  adminId: string,
): Promise<void> {
  await lockAsAdmin(tx, chatId, adminId);
  const { invite_code } = await linkOf(tx, chatId);
  // Those who came by it, and still wait for a host.
  await tx.db
    .updateTable('invitations')
    .set({ ending: 'revoked' })
    .where('group_code', '=', invite_code ?? '')
    .where('approver_id', 'is', null)
    .where('ending', 'is', null)
    .execute();
  await touchHosts(tx);
  await tx.db
    .updateTable('chats')
    .set({ invite_code: null })
    .where('id', '=', chatId)
    .execute();
  await answerApplicants(tx, chatId, 'declined');
}

export async function decideOnApplicant(
  tx: Transaction,
  chatId: string,
  adminId: string,
  { userId, approved }: { userId: string; approved: boolean },
): Promise<void> {
  const chat = await lockAsAdmin(tx, chatId, adminId);
  const answer = approved ? 'approved' : 'declined';
  if (!(await answerApplicants(tx, chatId, answer, userId))) {
    throw new Refusal('not_found');
  }
  if (approved) await letIn(tx, chat, adminId, userId);
}

/** All that a link shows until its holder is approved. With `apply`, it asks for that. */
export async function followInvite(
  tx: Transaction,
  code: string,
  userId: string,
  { apply }: { apply: boolean },
): Promise<Preview> {
  const { id, title } = found(
    await tx.db
      .selectFrom('chats')
      .select(['id', 'title'])
      .where('invite_code', '=', code)
      .forUpdate()
      .executeTakeFirst(),
  );
  const chat = await lockChat(tx, id);
  if (chat.members.length === 0) throw new Refusal('not_found');
  const group = { title: title ?? '', memberCount: chat.members.length };
  if (memberOf(chat, userId)) return { ...group, state: 'member', chatId: id };

  const key = { chat_id: id, user_id: userId };
  const waiting = await tx.db
    .selectFrom('applicants')
    .select('user_id')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  if (apply && !waiting) {
    if (group.memberCount >= LIMITS.groupMembers) {
      throw new Refusal('group_full');
    }
    await spend(tx, { limit: 'joinRequests', key: userId });
    await tx.db
      .insertInto('applicants')
      .values({ ...key, created_at: tx.now() })
      .execute();
    await touchAdmins(tx, id);
    await touchUsers(tx, [userId], ['news']);
    await notifyAdmins(tx, chat, { userId, title: group.title });
  }
  const state = apply || waiting ? 'pending' : 'open';
  return { ...group, state, chatId: null };
}
