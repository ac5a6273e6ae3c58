import { routes } from '@kith/protocol';
import { api, mutation, query } from '../../api';
import { keptValue } from '../kept/keptSlice';

export const invitationsApi = api.injectEndpoints({
  endpoints: build => ({
    listInvitations: query(build, routes.listInvitations, ['invitations']),
    createInvitation: mutation(build, routes.createInvitation, ['invitations']),
    revokeInvitation: mutation(build, routes.revokeInvitation, [
      'invitations',
      'host',
    ]),
    acceptInvitation: mutation(build, routes.acceptInvitation, [
      'chats',
      'circle',
    ]),
    previewLink: query(build, routes.previewLink),
    requestInvitedCode: mutation(build, routes.requestInvitedCode),
    askHost: mutation(build, routes.askHost),
    getNews: query(build, routes.getNews, ['news']),
  }),
});

/** Each device is told for itself, so that no other can hide what a host did. */
export const seenNews = keptValue<string[]>('seenNews', []);
