import * as v from 'valibot';
import { ById, Count, Id, Timestamp } from '../fields';
import type { RouteTable } from '../route';
import { Person } from './accounts';
import { Chat, MemberIds, Role } from './chats';

export const Member = v.object({
  ...Person.entries,
  role: Role,
  /** They have yet to accept the group. */
  invited: v.optional(v.literal(true)),
  joinedAt: Timestamp,
});
export type Member = v.InferOutput<typeof Member>;

const ByMember = v.object({ id: Id, userId: Id });
const ByCode = v.object({
  code: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
});

export const Applicant = v.object({
  ...Person.entries,
  /** These tell two of one name apart. The first is their number's last three digits. */
  numberEnding: v.optional(v.string()),
  askedAt: v.optional(Timestamp),
});
export type Applicant = v.InferOutput<typeof Applicant>;

const Invite = v.object({
  /** The link is `/app/join/CODE` on this server. */
  code: v.nullable(v.string()),
  applicants: v.array(Applicant),
});

const InvitePreview = v.object({
  title: v.string(),
  memberCount: Count,
  state: v.picklist(['open', 'pending', 'member']),
  /** Only for a member. */
  chatId: v.nullable(Id),
});

export const groupRoutes = {
  listMembers: {
    method: 'GET',
    path: '/chats/:id/members',
    summary: 'Members, oldest first',
    params: ById,
    response: v.object({ members: v.array(Member) }),
  },
  addMembers: {
    method: 'POST',
    path: '/chats/:id/members',
    summary: "For admins: add people from one's Circle, all or none",
    params: ById,
    body: v.object({ userIds: MemberIds }),
    response: Chat,
  },
  setRole: {
    method: 'PATCH',
    path: '/chats/:id/members/:userId',
    summary: 'For admins: promote or demote',
    params: ByMember,
    body: v.object({ role: Role }),
    response: Chat,
  },
  removeMember: {
    method: 'DELETE',
    path: '/chats/:id/members/:userId',
    summary: "Remove a member, or leave with one's own id",
    params: ByMember,
  },
  getInvite: {
    method: 'GET',
    path: '/chats/:id/invite',
    summary: 'For admins: the invite link and who waits for approval',
    params: ById,
    response: Invite,
  },
  createInvite: {
    method: 'POST',
    path: '/chats/:id/invite',
    summary: 'For admins: create the invite link, if there is none',
    params: ById,
    response: Invite,
  },
  revokeInvite: {
    method: 'DELETE',
    path: '/chats/:id/invite',
    summary: 'For admins: revoke the link, and turn away those who wait',
    params: ById,
  },
  approveApplicant: {
    method: 'POST',
    path: '/chats/:id/applicants/:userId',
    summary: 'For admins: let an applicant in',
    params: ByMember,
    response: Chat,
  },
  declineApplicant: {
    method: 'DELETE',
    path: '/chats/:id/applicants/:userId',
    summary: 'For admins: turn an applicant away',
    params: ByMember,
  },
  previewInvite: {
    method: 'GET',
    path: '/invites/:code',
    summary: 'The title and size of the group behind a link',
    params: ByCode,
    response: InvitePreview,
  },
  applyToJoin: {
    method: 'POST',
    path: '/invites/:code',
    summary: 'Ask to join the group behind a link',
    params: ByCode,
    response: InvitePreview,
  },
} as const satisfies RouteTable;
