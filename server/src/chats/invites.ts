import type { RouteResponse, routes } from '@kith/protocol';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { hasBlocked } from '../access/consent';
import { personColumns, personView } from '../access/people';
import { spend } from '../platform/allowance';
import { touchMemberships, touchUsers } from '../platform/announce';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { admit } from './arrival';
import { lockAsAdmin, lockChat, memberOf } from './lock';
import { postNotice } from './notices';

type Invite = RouteResponse<typeof routes.getInvite>;
type Preview = RouteResponse<typeof routes.previewInvite>;

const touchAdmins = (tx: Transaction, chatId: string): Promise<void> =>
  touchMemberships(tx, eb => eb.and({ chat_id: chatId, role: 'admin' }));

/** Ends one application, or all of a group's. Answers how many. */
async function turnAway(
  tx: Transaction,
  chatId: string,
  userId?: string,
): Promise<number> {
  const rows = await tx.db
    .deleteFrom('applicants')
    .where(eb => eb.and({ chat_id: chatId, user_id: userId }))
    .returning('user_id')
    .execute();
  const userIds = rows.map(row => row.user_id);
  await touchUsers(tx, userIds, ['chats']);
  await touchAdmins(tx, chatId);
  return rows.length;
}

export async function readInvite(
  tx: Transaction,
  chatId: string,
  adminId: string,
): Promise<Invite> {
  await lockAsAdmin(tx, chatId, adminId);
  const { invite_code } = await tx.db
    .selectFrom('chats')
    .select('invite_code')
    .where('id', '=', chatId)
    .executeTakeFirstOrThrow();
  const applicants = await tx.db
    .selectFrom('applicants')
    .innerJoin('users', 'users.id', 'applicants.user_id')
    .select(personColumns(adminId))
    .where('chat_id', '=', chatId)
    .where(eb => eb.not(hasBlocked(adminId, sql.ref('users.id'))))
    .orderBy('applicants.created_at')
    .execute();
  return { code: invite_code, applicants: applicants.map(personView) };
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
  await tx.db
    .updateTable('chats')
    .set({ invite_code: null })
    .where('id', '=', chatId)
    .execute();
  await turnAway(tx, chatId);
}

export async function decideOnApplicant(
  tx: Transaction,
  chatId: string,
  adminId: string,
  { userId, approved }: { userId: string; approved: boolean },
): Promise<void> {
  const chat = await lockAsAdmin(tx, chatId, adminId);
  if (!(await turnAway(tx, chatId, userId))) throw new Refusal('not_found');
  if (!approved) return;
  await admit(tx, chat, adminId, [{ userId, role: 'member', request: false }]);
  await postNotice(tx, chatId, userId, { kind: 'joined' });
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
    await spend(tx, { limit: 'joinRequests', key: userId });
    await tx.db
      .insertInto('applicants')
      .values({ ...key, created_at: tx.now() })
      .execute();
    await touchAdmins(tx, id);
  }
  const state = apply || waiting ? 'pending' : 'open';
  return { ...group, state, chatId: null };
}
