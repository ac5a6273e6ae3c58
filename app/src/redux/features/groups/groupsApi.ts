import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const CHATS: Topic[] = ['chats'];

/** Creating and changing chats: their settings, requests, members and invites. */
export const groupsApi = api.injectEndpoints({
  endpoints: build => ({
    createChat: mutation(build, routes.createChat),
    updateGroup: mutation(build, routes.updateGroup),
    updateChatSettings: mutation(build, routes.updateChatSettings),
    acceptRequest: mutation(build, routes.acceptRequest, ['chats', 'circle']),
    deleteRequest: mutation(build, routes.deleteRequest, CHATS),
    listMembers: query(build, routes.listMembers, CHATS),
    addMembers: mutation(build, routes.addMembers, CHATS),
    setRole: mutation(build, routes.setRole, CHATS),
    removeMember: mutation(build, routes.removeMember, CHATS),
    getInvite: query(build, routes.getInvite, CHATS),
    createInvite: mutation(build, routes.createInvite, CHATS),
    revokeInvite: mutation(build, routes.revokeInvite, CHATS),
    approveApplicant: mutation(build, routes.approveApplicant, CHATS),
    declineApplicant: mutation(build, routes.declineApplicant, CHATS),
    previewInvite: query(build, routes.previewInvite, CHATS),
    applyToJoin: mutation(build, routes.applyToJoin, ['chats', 'news']),
  }),
});
