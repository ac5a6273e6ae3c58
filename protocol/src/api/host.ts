import * as v from 'valibot';
import { ById, ByUserId, Id, Timestamp } from '../fields';
import type { RouteTable } from '../route';
import { Phone } from './accounts';
import { Invitation, OneTimeLink } from './invitations';

export const hostErrors = {
  hosts_only: [403, 'Only a host can do this'],
  not_on_yourself: [409, 'A host cannot do this to their own account'],
} as const;

/** An account, as a host sees it. */
export const Resident = v.object({
  id: Id,
  phone: v.string(),
  displayName: v.nullable(v.string()),
  host: v.boolean(),
  suspended: v.boolean(),
  /** Days in UTC, as `YYYY-MM-DD`. With no signed-in device, the second may be null. */
  joinedOn: v.string(),
  lastSeenOn: v.nullable(v.string()),
  storedBytes: v.number(),
});
export type Resident = v.InferOutput<typeof Resident>;

/** Someone who waits for a host to vouch for their number. */
export const Newcomer = v.object({
  id: Id,
  phone: v.string(),
  name: v.string(),
  askedAt: Timestamp,
  /** Whose invitation, or which group's link, brought them. */
  inviterName: v.nullable(v.string()),
  groupTitle: v.nullable(v.string()),
});
export type Newcomer = v.InferOutput<typeof Newcomer>;

/** How the last try went. */
export const Health = v.picklist(['off', 'untried', 'working', 'failing']);
export type Health = v.InferOutput<typeof Health>;

export const HostStatus = v.object({
  version: v.string(),
  freeBytes: v.number(),
  /** So little is free that uploads are refused. */
  diskLow: v.boolean(),
  lastBackupAt: v.nullable(Timestamp),
  mail: Health,
  sms: Health,
  /** Who registers without a link. `listed`: the numbers of `--allowed-numbers`. */
  registration: v.picklist(['open', 'closed', 'listed']),
});
export type HostStatus = v.InferOutput<typeof HostStatus>;

export const hostRoutes = {
  getHostStatus: {
    method: 'GET',
    path: '/host/status',
    summary: 'For hosts: how the server is doing',
    response: HostStatus,
  },
  setRegistration: {
    method: 'PUT',
    path: '/host/registration',
    summary: 'For hosts: whether strangers may register',
    body: v.object({ open: v.boolean() }),
  },
  listResidents: {
    method: 'GET',
    path: '/host/people',
    summary: 'For hosts: every account',
    response: v.object({ people: v.array(Resident) }),
  },
  setSuspension: {
    method: 'PUT',
    path: '/host/people/:userId/suspension',
    summary: 'For hosts: suspend an account, or lift that',
    params: ByUserId,
    body: v.object({ suspended: v.boolean() }),
  },
  createSignInLink: {
    method: 'POST',
    path: '/host/people/:userId/sign-in-link',
    summary:
      'For hosts: a link that signs in to this account once, within a day',
    params: ByUserId,
    response: OneTimeLink,
  },
  setResidentNumber: {
    method: 'PUT',
    path: '/host/people/:userId/phone',
    summary: "For hosts: change an account's number",
    params: ByUserId,
    body: v.object({ phone: Phone }),
  },
  listOpenInvitations: {
    method: 'GET',
    path: '/host/invitations',
    summary: "For hosts: others' invitations that can still be used",
    response: v.object({
      invitations: v.array(
        v.object({
          ...v.omit(Invitation, ['token']).entries,
          inviterName: v.nullable(v.string()),
        }),
      ),
    }),
  },
  listNewcomers: {
    method: 'GET',
    path: '/host/waiting',
    summary: 'For hosts: those who wait to be let in',
    response: v.object({ newcomers: v.array(Newcomer) }),
  },
  approveNewcomer: {
    method: 'POST',
    path: '/host/waiting/:id',
    summary: "For hosts: vouch for a newcomer's number",
    params: ById,
  },
  declineNewcomer: {
    method: 'DELETE',
    path: '/host/waiting/:id',
    summary: 'For hosts: turn a newcomer away',
    params: ById,
  },
} as const satisfies RouteTable;
