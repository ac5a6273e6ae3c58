// Only the user's own acts, and signed rosters, change who may read a sealed chat. This notes the acts.
import { type Chat, type Route, routes } from '@kith/protocol';
import { FailureError, reportIfFault } from '../../../services/failure';
import type { SyncContext } from '../../context';
import type { Sealer } from './sealer';
import {
  selectChatTrust,
  selectIsSealed,
  selectOwnKeys,
  selectSealsNewChats,
} from './sealingSelectors';
import { chatTrusted } from './sealingSlice';
import {
  type ChatTrust,
  requireKeysOf,
  withNewcomers,
  withoutMember,
} from './trust';

export interface Call {
  route: Route;
  input?: {
    params?: { id?: string; userId?: string };
    body?: unknown;
    /** For a new chat, in place of the user's setting. */
    seal?: boolean;
  };
}

interface People {
  type?: string;
  userId?: string;
  userIds?: string[];
  memberIds?: string[];
}

/** Before anything changes, so that no one is added who could read nothing. */
async function requireKeys(
  { http, getState }: SyncContext,
  ids: string[],
): Promise<void> {
  if (!selectOwnKeys(getState())) throw new FailureError('keys_locked');
  const { people } = await http.call(routes.lookUpKeys, { body: { ids } });
  requireKeysOf(people);
}

/** Records a change of the readers, and makes their key. If that cannot be done now, the next send or heartbeat does it. */
export async function changeReaders(
  context: SyncContext,
  sealer: Sealer,
  chatId: string,
  change: (trust: ChatTrust) => ChatTrust,
): Promise<void> {
  const trust = change(selectChatTrust(context.getState(), chatId));
  context.dispatch(chatTrusted({ chatId, trust }));
  await context.save();
  await sealer.keyrings.rotate(chatId).catch(reportIfFault);
}

/** Makes a call, with what it means for a sealed chat. */
export async function withMembership(
  context: SyncContext,
  loadSealer: () => Promise<Sealer>,
  { route, input }: Call,
  ask: () => Promise<unknown>,
): Promise<unknown> {
  const params = input?.params ?? {};
  const body = (input?.body ?? {}) as People;
  const state = context.getState();
  const adds = route === routes.addMembers || route === routes.approveApplicant;

  if (
    route === routes.createChat &&
    (input?.seal ?? selectSealsNewChats(state))
  ) {
    const sealer = await loadSealer();
    if (body.type === 'group') await requireKeys(context, body.memberIds ?? []);
    const chat = (await ask()) as Chat;
    if (chat.peer && chat.lastSeq > 0) return chat;
    const userIds = [
      context.userId,
      ...(body.memberIds ?? [body.userId as string]),
    ];
    await changeReaders(context, sealer, chat.id, trust =>
      withNewcomers(trust, userIds),
    );
    return chat;
  }

  const chatId = params.id ?? '';
  if (
    !(adds || route === routes.removeMember) ||
    !selectIsSealed(state, chatId)
  ) {
    return ask();
  }
  const userIds = body.userIds ?? [params.userId as string];
  if (userIds.join() === context.userId) return ask();
  const sealer = await loadSealer();
  if (adds) await requireKeys(context, userIds);
  const answer = await ask();
  await changeReaders(context, sealer, chatId, trust =>
    adds ? withNewcomers(trust, userIds) : userIds.reduce(withoutMember, trust),
  );
  return answer;
}
