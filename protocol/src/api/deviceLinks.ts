import * as v from 'valibot';
import { ById, Id, Timestamp } from '../fields';
import type { RouteTable } from '../route';
import {
  LINK_CODE_LENGTH,
  LINK_VALUE_LENGTH,
  tidyLinkCode,
} from '../rules/linkCodes';
import { SignedIn, signingIn } from './accounts';

export const deviceLinkErrors = {
  link_declined: [403, 'The other device declined'],
  link_unconfirmed: [409, 'The other device has not confirmed yet'],
} as const;

export const deviceLinkIssueTexts = {
  'invalid.linkCode': 'A code has 8 letters',
} as const;

export const LinkCode = v.pipe(
  v.string(),
  v.maxLength(64, 'invalid.linkCode'),
  v.transform(tidyLinkCode),
  v.regex(new RegExp(`^[A-Z]{${LINK_CODE_LENGTH}}$`), 'invalid.linkCode'),
);

/**
 * What one device hands the other, in base64url. The server keeps the first
 * value of each, in this order: the new device's `commitment`, the signed-in
 * one's `challenge`, the new one's `reveal`, and the `box` on confirming.
 */
const Opaque = v.optional(
  v.pipe(v.string(), v.maxLength(LINK_VALUE_LENGTH), v.regex(/^[\w-]+$/)),
);
const Passed = v.nullable(v.string());
const secret = v.pipe(v.string(), v.maxLength(128));

/** A new device, as the one that took its code sees it. */
export const DeviceLink = v.object({
  id: Id,
  /** As that device gives it. */
  deviceName: v.string(),
  /** Whether both devices reach the server from one address. */
  sameNetwork: v.boolean(),
  commitment: Passed,
  reveal: Passed,
});
export type DeviceLink = v.InferOutput<typeof DeviceLink>;

export const LinkProgress = v.object({
  state: v.picklist(['waiting', 'claimed', 'confirmed']),
  /** Whose device took the code. */
  displayName: v.nullable(v.string()),
  challenge: Passed,
  box: Passed,
});
export type LinkProgress = v.InferOutput<typeof LinkProgress>;

export const deviceLinkRoutes = {
  startLink: {
    method: 'POST',
    path: '/auth/link/start',
    summary:
      'For a new device: a code to show, good for 10 minutes, and a secret to keep',
    auth: 'public',
    body: v.object({
      deviceName: signingIn.deviceName,
      commitment: Opaque,
    }),
    response: v.object({
      code: v.string(),
      secret: v.string(),
      expiresAt: Timestamp,
    }),
  },
  pollLink: {
    method: 'POST',
    path: '/auth/link/poll',
    summary:
      'For a new device: how far its link is. A `reveal` is taken once the code has been claimed',
    auth: 'public',
    body: v.object({ secret, reveal: Opaque }),
    response: LinkProgress,
  },
  finishLink: {
    method: 'POST',
    path: '/auth/link',
    summary: 'For a new device: sign in, once its link is confirmed',
    auth: 'public',
    body: v.object({ secret, cookie: signingIn.cookie }),
    response: SignedIn,
  },
  claimLink: {
    method: 'POST',
    path: '/device-links',
    summary:
      "Take a new device's code, to see what it is. From then on only this sign-in can answer it",
    body: v.object({ code: LinkCode, challenge: Opaque }),
    response: DeviceLink,
  },
  getLink: {
    method: 'GET',
    path: '/device-links/:id',
    summary: 'A claimed link, with what the new device has revealed',
    params: ById,
    response: DeviceLink,
  },
  confirmLink: {
    method: 'POST',
    path: '/device-links/:id',
    summary: "Let the new device into the caller's account",
    params: ById,
    body: v.object({ box: Opaque }),
  },
  declineLink: {
    method: 'DELETE',
    path: '/device-links/:id',
    summary: 'Turn the new device away',
    params: ById,
  },
} as const satisfies RouteTable;
