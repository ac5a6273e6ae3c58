import { type Chat, routes } from '@kith/protocol';
import { block } from '../circle/blocks';
import type { Api } from '../platform/http/handle';
import { transact, type Transaction } from '../platform/transaction';
import { chatView, listChats } from './chatView';
import { removeMember } from './departure';
import { openDirectChat } from './direct';
import { updateGroup } from './groupProfile';
import { addMembers, createGroup, listMembers, setRole } from './groups';
import { answerHeartbeats } from './heartbeat';
import {
  createInvite,
  decideOnApplicant,
  followInvite,
  readInvite,
  revokeInvite,
} from './invites';
import { updateSettings } from './membership';
import { acceptRequest, deleteRequest, deleteRequestsFrom } from './requests';
import { setSharing } from './sharing';
import { sync } from './sync';
import { setTimer } from './timer';

interface InChat {
  userId: string;
  params: { id: string };
}

export function registerChats({ ctx, handle }: Api): void {
  /** Runs a job on the chat in the path, as the caller. */
  const inChat = <T, A extends unknown[]>(
    { userId, params }: InChat,
    job: (
      tx: Transaction,
      chatId: string,
      userId: string,
      ...rest: A
    ) => Promise<T>,
    ...rest: A
  ): Promise<T> => transact(ctx, tx => job(tx, params.id, userId, ...rest));

  const viewOf = ({ userId, params }: InChat): Promise<Chat> =>
    chatView(ctx.db, userId, params.id);

  handle(routes.listChats, async ({ userId }) => ({
    chats: await listChats(ctx.db, userId),
  }));

  handle(routes.sync, ({ userId, body }) => sync(ctx, userId, body));

  answerHeartbeats(ctx);

  handle(routes.createChat, async ({ userId, body }) => {
    const id = await transact(ctx, tx =>
      body.type === 'direct'
        ? openDirectChat(tx, userId, body.userId)
        : createGroup(tx, userId, body),
    );
    return chatView(ctx.db, userId, id);
  });

  handle(routes.getChat, viewOf);

  handle(routes.updateGroup, async call => {
    const { disappearAfter, ...group } = call.body;
    await inChat(call, async (tx, chatId, userId) => {
      if (disappearAfter !== undefined) {
        await setTimer(tx, chatId, userId, disappearAfter);
        if (Object.keys(group).length === 0) return;
      }
      await updateGroup(tx, chatId, userId, group);
    });
    return viewOf(call);
  });

  handle(routes.updateChatSettings, async call => {
    await inChat(call, updateSettings, call.body);
    return viewOf(call);
  });

  handle(routes.setSharing, async call => {
    await inChat(call, setSharing, call.body.share);
    return viewOf(call);
  });

  handle(routes.acceptRequest, async call => {
    await inChat(call, acceptRequest);
    return viewOf(call);
  });

  handle(routes.deleteRequest, call => inChat(call, deleteRequest));

  handle(routes.block, ({ userId, params }) =>
    transact(ctx, async tx => {
      await deleteRequestsFrom(tx, userId, params.userId);
      await block(tx, userId, params.userId);
    }),
  );

  handle(routes.listMembers, async ({ userId, params }) => ({
    members: await listMembers(ctx.db, userId, params.id),
  }));

  handle(routes.addMembers, async call => {
    await inChat(call, addMembers, call.body.userIds);
    return viewOf(call);
  });

  handle(routes.setRole, async call => {
    await inChat(call, setRole, { ...call.params, ...call.body });
    return viewOf(call);
  });

  handle(routes.removeMember, call =>
    inChat(call, removeMember, call.params.userId),
  );

  handle(routes.getInvite, call => inChat(call, readInvite));
  handle(routes.createInvite, call => inChat(call, createInvite));
  handle(routes.revokeInvite, call => inChat(call, revokeInvite));

  handle(routes.approveApplicant, async call => {
    await inChat(call, decideOnApplicant, { ...call.params, approved: true });
    return viewOf(call);
  });

  handle(routes.declineApplicant, call =>
    inChat(call, decideOnApplicant, { ...call.params, approved: false }),
  );

  handle(routes.previewInvite, ({ userId, params: { code } }) =>
    transact(ctx, tx => followInvite(tx, code, userId, { apply: false })),
  );

  handle(routes.applyToJoin, ({ userId, params: { code } }) =>
    transact(ctx, tx => followInvite(tx, code, userId, { apply: true })),
  );
}
