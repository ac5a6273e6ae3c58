import * as v from 'valibot';
import { ById, Count, Id, idList, Timestamp } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { Code, DisplayName, Phone, SignedIn, signingIn } from './accounts';

export const invitationErrors = {
  invitation_unknown: [404, 'This link is incomplete, or for another server'],
  invitation_used: [410, 'This link has been used'],
  invitation_expired: [410, 'This link has expired'],
  invitation_revoked: [410, 'This link was revoked'],
  invitation_declined: [403, 'The host did not let you in'],
  invitation_waits: [409, 'A host has yet to approve this'],
  invitation_not_yours: [403, 'This link is for someone else'],
  proof_needed: [403, 'Prove your number with a code, or ask a host'],
  no_host: [409, 'This server has no host who could let you in'],
  has_account: [409, 'This number already has an account'],
} as const;

/** An invitation's token, or the code of a group's link. */
const Token = v.pipe(v.string(), v.maxLength(512));

/** A secret of the device's choosing. With the same one, a call whose answer was lost is answered again. */
const RetryKey = v.pipe(v.string(), v.minLength(22), v.maxLength(128));

/** A link that works once. It is `/app/invitation#TOKEN` on this server. */
export const OneTimeLink = v.object({
  id: Id,
  token: v.string(),
  expiresAt: Timestamp,
});

export const Invitation = v.object({
  ...OneTimeLink.entries,
  phone: v.nullable(v.string()),
  name: v.nullable(v.string()),
  createdAt: Timestamp,
  state: v.picklist(['open', 'used', 'expired', 'revoked']),
});
export type Invitation = v.InferOutput<typeof Invitation>;

export const LinkPreview = v.object({
  /**
   * `host`: makes the first host. `number`: a host vouches for its number.
   * `open`: a member's, for any one person. `group`: a group's link.
   * `asked`: that of someone who asked a host. `signIn`: into an account.
   */
  kind: v.picklist(['host', 'number', 'open', 'group', 'asked', 'signIn']),
  /** What a newcomer's number still needs: a code, or a host's approval. */
  needs: v.nullable(v.picklist(['code', 'approval'])),
  inviter: v.nullable(v.object({ id: Id, name: v.nullable(v.string()) })),
  phone: v.nullable(v.string()),
  name: v.nullable(v.string()),
  groups: v.array(
    v.object({ title: v.string(), memberCount: Count, full: v.boolean() }),
  ),
});
export type LinkPreview = v.InferOutput<typeof LinkPreview>;

/** The groups that the link has put the caller in. */
const joined = { chatIds: v.array(Id) };

export const invitationRoutes = {
  createInvitation: {
    method: 'POST',
    path: '/invitations',
    summary:
      'Invite one person, also to groups that the caller runs. Only a host may name their number',
    body: v.object({
      phone: v.optional(Phone),
      name: v.optional(DisplayName),
      chatIds: v.optional(idList(LIMITS.invitationGroups), []),
    }),
    response: Invitation,
  },
  listInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: "The caller's invitations, newest first",
    response: v.object({ invitations: v.array(Invitation) }),
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: "Revoke an invitation: one's own, or as a host anyone's",
    params: ById,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/accept',
    summary: 'Use an invitation with the account that one has',
    body: v.object({ token: Token }),
    response: v.object(joined),
  },
  previewLink: {
    method: 'POST',
    path: '/auth/invitation/preview',
    summary: "What an invitation or a group's link is for. It spends nothing",
    auth: 'public',
    body: v.object({ token: Token, retryKey: v.optional(RetryKey) }),
    response: LinkPreview,
  },
  requestInvitedCode: {
    method: 'POST',
    path: '/auth/invitation/code',
    sendsCode: true,
    summary:
      'Send a code to someone who holds a link, also where strangers may not register',
    auth: 'public',
    body: v.object({ token: Token, phone: Phone }),
    response: v.object({ resendAfter: v.number() }),
  },
  askHost: {
    method: 'POST',
    path: '/auth/invitation/ask',
    summary:
      'Ask a host to vouch for a number. The token that comes back works once they have',
    auth: 'public',
    body: v.object({
      token: Token,
      phone: Phone,
      displayName: DisplayName,
      retryKey: v.optional(RetryKey),
    }),
    response: v.object({ token: v.string() }),
  },
  redeemInvitation: {
    method: 'POST',
    path: '/auth/invitation',
    summary: 'Sign in by a link, and spend it',
    auth: 'public',
    body: v.object({
      token: Token,
      /** Where the link names no number. All but the first host prove it with `code`. */
      phone: v.optional(Phone),
      code: v.optional(Code),
      displayName: v.optional(DisplayName),
      retryKey: v.optional(RetryKey),
      ...signingIn,
    }),
    response: v.object({ ...SignedIn.entries, ...joined }),
  },
} as const satisfies RouteTable;
