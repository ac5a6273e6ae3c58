import * as v from 'valibot';
import { ById, ByUserId, Id, Timestamp } from '../fields';
import type { RouteTable } from '../route';
import { Person } from './accounts';
import { Chat } from './chats';
import { Contact } from './circle';

export const connectionErrors = {
  unknown_code: [
    404,
    'There is no such code on this server. Check it, and try again',
  ],
  spent_code: [410, 'This code has been used. A new one is needed'],
  lapsed_code: [410, 'This code has expired. A new one is needed'],
  own_code: [400, 'That is your own code'],
} as const;

/** Someone who asks to exchange numbers. */
export const ConnectionRequest = v.object({
  person: Person,
  /** A group that both are in. */
  groupTitle: v.nullable(v.string()),
});
export type ConnectionRequest = v.InferOutput<typeof ConnectionRequest>;

const WithCode = v.object({ code: v.pipe(v.string(), v.maxLength(64)) });

export const connectionRoutes = {
  setSharing: {
    method: 'PUT',
    path: '/chats/:id/sharing',
    summary:
      "Share one's number in a group, or stop. Members who both share join each other's Circles, and stay there",
    params: ById,
    body: v.object({ share: v.boolean() }),
    response: Chat,
  },
  getConnections: {
    method: 'GET',
    path: '/connections',
    summary:
      'Who asks to connect, whom the caller has asked, and whom they removed from their Circle',
    response: v.object({
      requests: v.array(ConnectionRequest),
      askedIds: v.array(Id),
      removedIds: v.array(Id),
    }),
  },
  askToConnect: {
    method: 'PUT',
    path: '/connections/:userId',
    summary:
      "Ask a member of one of the caller's groups to exchange numbers. If they have asked too, that is done at once",
    params: ByUserId,
  },
  acceptConnection: {
    method: 'POST',
    path: '/connection-requests/:userId',
    summary: "Accept: each joins the other's Circle",
    params: ByUserId,
  },
  declineConnection: {
    method: 'DELETE',
    path: '/connection-requests/:userId',
    summary: 'Decline. The asker is not told, and cannot ask again for 30 days',
    params: ByUserId,
  },
  showConnectCode: {
    method: 'POST',
    path: '/connect-codes',
    summary:
      "The code for the caller's QR code, whose link is /app/connect#CODE. It works once, and is replaced when used or nearly expired",
    response: v.object({ code: v.string(), expiresAt: Timestamp }),
  },
  previewConnectCode: {
    method: 'POST',
    path: '/connect-codes/preview',
    summary: 'Whose code this is',
    body: WithCode,
    response: v.object({ userId: Id, displayName: v.nullable(v.string()) }),
  },
  redeemConnectCode: {
    method: 'POST',
    path: '/connect-codes/redeem',
    summary: "Use someone's code: each joins the other's Circle",
    body: WithCode,
    response: Contact,
  },
} as const satisfies RouteTable;
