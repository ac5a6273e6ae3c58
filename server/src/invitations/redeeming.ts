import type { RouteRequest, routes } from '@kith/protocol';
import { relationsOf } from '../access/consent';
import { admissionProblem } from '../accounts/admission';
import { redeemCode } from '../accounts/codes';
import { setHost } from '../accounts/standing';
import { type Grant, startSession, unusedGrant } from '../accounts/sessions';
import { findOrRegister, loadUser, updateProfile } from '../accounts/users';
import { followInvite, letIn } from '../chats/invites';
import { lockChat, memberOf } from '../chats/lock';
import { connect } from '../circle/entry';
import { lockNumber } from '../circle/numbers';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { amend, requireNoAccount } from './inviting';
import {
  findLink,
  groupsOf,
  isFull,
  isRepeat,
  isUnvouched,
  isWaiting,
  type Link,
  requireLive,
  requireUnvouched,
} from './links';
import { retryHashOf } from './tokens';

type Attempt = RouteRequest<typeof routes.redeemInvitation>['body'] & {
  address: string;
};

/** Straight in where the inviter, or the host who approved, runs the group. Otherwise they apply. */
async function enterGroups(
  tx: Transaction,
  link: Link,
  userId: string,
): Promise<void> {
  const sponsor =
    link.kind === 'group' ? null : (link.inviter_id ?? link.approver_id);
  for (const { id } of await groupsOf(tx, link)) {
    const chat = await lockChat(tx, id);
    if (memberOf(chat, userId)) continue;
    if (isFull({ memberCount: chat.members.length })) continue;
    if (sponsor && memberOf(chat, sponsor)?.role === 'admin') {
      await letIn(tx, chat, sponsor, userId);
    } else if (link.group_code) {
      await followInvite(tx, link.group_code, userId, { apply: true });
    }
  }
}

async function grantWhatItOffers(
  tx: Transaction,
  link: Link,
  userId: string,
): Promise<void> {
  if (link.kind === 'signIn') return;
  if (link.kind === 'host') await setHost(tx, userId, true);
  if (link.kind !== 'group' && link.inviter_id && link.inviter_id !== userId) {
    const relations = await relationsOf(tx.db, userId, [link.inviter_id]);
    const inviter = relations.get(link.inviter_id);
    // A link can be passed on, also to someone whom its maker blocks.
    if (inviter?.theirs.blocks) return;
    if (inviter && !inviter.mine.blocks) {
      await connect(tx, userId, [link.inviter_id]);
    }
  }
  await enterGroups(tx, link, userId);
}

async function joinedBy(
  tx: Transaction,
  link: Link,
  userId: string,
): Promise<string[]> {
  const ids = (await groupsOf(tx, link)).map(group => group.id);
  const rows = await tx.db
    .selectFrom('members')
    .select('chat_id')
    .where('user_id', '=', userId)
    .where('chat_id', 'in', ids)
    .where('departure', 'is', null)
    .execute();
  return ids.filter(id => rows.some(row => row.chat_id === id));
}

/** Only a code, or a sign-in link, leads into an account that exists. */
async function accountFor(
  tx: Transaction,
  link: Link,
  { phone: typed, code, address }: Attempt,
): Promise<string | Refusal> {
  if (link.kind === 'signIn' && link.user_id) return link.user_id;
  if (isUnvouched(link)) {
    await requireUnvouched(tx, link);
    if (!typed || !code) throw new Refusal('proof_needed');
    const refusal = await redeemCode(tx, { phone: typed, code, address });
    if (refusal) return refusal;
    const problem = await admissionProblem(tx, typed, { invited: true });
    if (problem) throw problem;
    return findOrRegister(tx, typed);
  }
  if (isWaiting(link)) throw new Refusal('invitation_waits');
  const phone = (link.kind !== 'group' && link.phone) || typed;
  if (!phone) {
    throw new Refusal('invalid', { field: 'phone', issue: 'invalid.required' });
  }
  await lockNumber(tx, phone);
  await requireNoAccount(tx, phone);
  return findOrRegister(tx, phone);
}

/** A wrong code is answered and not thrown, as its count must be committed. */
export async function redeem(
  tx: Transaction,
  attempt: Attempt,
): Promise<{ grant: Grant; userId: string; chatIds: string[] } | Refusal> {
  const link = await findLink(tx, attempt.token);
  const row = link.kind === 'group' ? null : link;
  if (row?.user_id && isRepeat(tx, row, attempt.retryKey)) {
    const grant = await unusedGrant(tx, row.session_id ?? '');
    const chatIds = await joinedBy(tx, row, row.user_id);
    if (grant) return { grant, userId: row.user_id, chatIds };
  }
  await requireLive(tx, link);
  const userId = await accountFor(tx, link, attempt);
  if (userId instanceof Refusal) return userId;
  if (!(await loadUser(tx.db, userId)).displayName) {
    const displayName = attempt.displayName ?? row?.name ?? undefined;
    await updateProfile(tx, userId, { displayName });
  }
  const grant = await startSession(tx, userId, attempt.deviceName ?? '');
  await grantWhatItOffers(tx, link, userId);
  if (row) {
    await amend(tx, row, {
      ending: 'used',
      user_id: userId,
      session_id: grant.sessionId,
      retry_hash: retryHashOf(tx, attempt.retryKey),
    });
  }
  return { grant, userId, chatIds: await joinedBy(tx, link, userId) };
}

/** For someone who is signed in. Answers the groups that they are then in. */
export async function accept(
  tx: Transaction,
  userId: string,
  token: string,
): Promise<string[]> {
  const link = await findLink(tx, token);
  if (link.kind === 'group') throw new Refusal('invitation_unknown');
  if (link.ending !== 'used' || link.user_id !== userId) {
    await requireLive(tx, link);
    const { phone } = await loadUser(tx.db, userId);
    const theirs =
      link.kind === 'host' ||
      (link.kind === 'open' && link.inviter_id !== userId) ||
      (link.kind === 'number' && link.phone === phone);
    if (!theirs) throw new Refusal('invitation_not_yours');
    await grantWhatItOffers(tx, link, userId);
    await amend(tx, link, { ending: 'used', user_id: userId });
  }
  return joinedBy(tx, link, userId);
}
