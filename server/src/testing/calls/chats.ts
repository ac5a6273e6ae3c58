import type { World } from '../world';
import { hidden, own } from './kinds';

export function chatsCalls(world: World) {
  const { ben, group } = world;
  const onBen = { userId: ben.id };
  const byCode = { params: { code: world.invite.code } };
  return {
    listChats: own(),
    sync: own({ body: { epoch: null, stamps: { [group.id]: 0 } } }),
    createChat: own({ body: { type: 'group', title: 'Mine', memberIds: [] } }),
    getChat: hidden(group),
    updateGroup: hidden(group, {
      body: { title: 'Mine', photoId: null, disappearAfter: 60 },
    }),
    updateChatSettings: hidden(group, {
      body: { pinned: true, mute: 'week', archived: true, markedUnread: true },
    }),
    acceptRequest: hidden(group),
    deleteRequest: hidden(group),
    listMembers: hidden(group),
    addMembers: hidden(group, { body: { userIds: [ben.id] } }),
    setRole: hidden(group, { body: { role: 'admin' } }, onBen),
    getInvite: hidden(group),
    createInvite: hidden(group),
    revokeInvite: hidden(group),
    approveApplicant: hidden(group, {}, onBen),
    declineApplicant: hidden(group, {}, onBen),
    removeMember: hidden(group, {}, onBen),
    previewInvite: own(byCode),
    applyToJoin: own(byCode),
  };
}
