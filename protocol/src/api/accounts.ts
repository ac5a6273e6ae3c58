import * as v from 'valibot';
import { ById, Id, idList, lineText, nameText, Timestamp } from '../fields';
import { LIMITS } from '../limits';
import type { RouteTable } from '../route';
import { TimeZone } from '../rules/calendar';
import { normaliseDigits, normalisePhone } from '../rules/phone';

export const DELETED_ACCOUNT = 'Deleted account';

/** An international number in any spelling; its output is the canonical E.164. */
export const Phone = v.pipe(
  v.string(),
  v.maxLength(64, 'invalid.phone'),
  v.transform(text => normalisePhone(text) ?? ''),
  v.nonEmpty('invalid.phone'),
);

export const Code = v.pipe(
  v.string(),
  v.maxLength(64, 'invalid.code'),
  v.transform(normaliseDigits),
  v.length(LIMITS.codeDigits, 'invalid.code'),
);

export const DisplayName = nameText(LIMITS.displayName);

/** The signed-in user. `displayName` is null until profile setup. */
export const User = v.object({
  id: Id,
  phone: v.string(),
  displayName: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  createdAt: Timestamp,
  /** They run this server. */
  host: v.optional(v.literal(true)),
});
export type User = v.InferOutput<typeof User>;

/** What one user may know of another. */
export const Person = v.object({
  id: Id,
  displayName: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  deleted: v.boolean(),
});
export type Person = v.InferOutput<typeof Person>;

/** A signed-in device. */
export const Session = v.object({
  id: Id,
  deviceName: v.string(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp,
  current: v.boolean(),
});
export type Session = v.InferOutput<typeof Session>;

const tokens = {
  accessToken: v.string(),
  /** Absent when it travels as a cookie. */
  refreshToken: v.optional(v.string()),
};

/** What every way of signing in takes. */
export const signingIn = {
  deviceName: v.optional(lineText(100)),
  /** Browsers set this to get the refresh token as an HttpOnly cookie. */
  cookie: v.optional(v.boolean()),
};

export const SignedIn = v.object({ ...tokens, user: User });

export const accountRoutes = {
  getSettings: {
    method: 'GET',
    path: '/settings',
    summary: 'What the app needs to know of this server before sign-in',
    auth: 'public',
    response: v.object({
      /** The release's name. Like `level`, it is missing from release 0.1. */
      version: v.optional(v.string()),
      /** Rises with each release that adds to the API. */
      level: v.optional(v.number()),
      /** How a code reaches its user: by SMS, from the host, or it is the stand-in's. */
      codeDelivery: v.picklist(['sms', 'host', 'fixed']),
      /** Whether users can add an email address, for reminders and sign-in codes. */
      mail: v.optional(v.boolean()),
      sentryDsn: v.nullable(v.string()),
      /** What links to this server start with, if its host has said. */
      publicUrl: v.nullish(v.string()),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    sendsCode: true,
    summary: 'Send a one-time code to a number',
    auth: 'public',
    body: v.object({ phone: Phone }),
    response: v.object({ resendAfter: v.number() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in, and register a new number',
    auth: 'public',
    body: v.object({
      phone: Phone,
      code: Code,
      ...signingIn,
    }),
    response: SignedIn,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary:
      'Trade a refresh token, from the body or the cookie, for new tokens',
    auth: 'public',
    body: v.object({
      refreshToken: v.optional(v.pipe(v.string(), v.maxLength(512))),
      /** Names an app that has a copy of a browser's cookie, and wants a sign-in of its own. */
      copiedTo: signingIn.deviceName,
    }),
    response: v.object(tokens),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    response: User,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change name or avatar (the id of an uploaded photo)',
    body: v.object({
      displayName: v.optional(DisplayName),
      avatarId: v.optional(v.nullable(Id)),
    }),
    response: User,
  },
  requestNumberCode: {
    method: 'POST',
    path: '/me/phone/code',
    sendsCode: true,
    summary: "Send a one-time code to the caller's new number",
    body: v.object({ phone: Phone }),
    response: v.object({ resendAfter: v.number() }),
  },
  changeNumber: {
    method: 'PUT',
    path: '/me/phone',
    summary:
      'Move the account, and the blocks on it, to a number that its code proves',
    body: v.object({ phone: Phone, code: Code }),
    response: User,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and sign out every device',
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: "Download all of the user's data as a zip",
    auth: 'download',
    query: v.object({
      language: v.optional(v.picklist(['en', 'es']), 'en'),
      timeZone: v.optional(TimeZone, 'UTC'),
    }),
  },
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'Signed-in devices',
    response: v.object({ sessions: v.array(Session) }),
  },
  endSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Sign a device out',
    params: ById,
  },
  lookUpPeople: {
    method: 'POST',
    path: '/people/lookup',
    summary: 'Names and avatars; people the caller has no tie to are left out',
    body: v.object({ ids: idList(LIMITS.page) }),
    response: v.object({ people: v.array(Person) }),
  },
} as const satisfies RouteTable;
