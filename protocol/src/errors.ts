import * as v from 'valibot';
import { cardErrors, cardIssueTexts } from './api/cards';
import { circleErrors, circleIssueTexts } from './api/circle';
import { connectionErrors } from './api/connections';
import { emailErrors, emailIssueTexts } from './api/email';
import { deviceLinkErrors, deviceLinkIssueTexts } from './api/deviceLinks';
import { goalErrors, goalIssueTexts } from './api/goals';
import { hostErrors } from './api/host';
import { invitationErrors } from './api/invitations';
import { mediaErrors } from './api/media';
import { pollErrors, pollIssueTexts } from './api/polls';
import { sealingErrors } from './api/sealing';
import { wishErrors, wishIssueTexts } from './api/wishes';
import { commonIssueTexts } from './fields';

/** Every refusal: its HTTP status and English wording. Clients match on the code. */
export const ERRORS = {
  invalid: [400, 'The request is not valid'],
  unauthorized: [401, 'Sign in again'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many attempts'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server is busy. Try again shortly'],
  storage_full: [507, 'The server has run out of disk space'],

  incorrect_code: [401, 'Incorrect code'],
  code_expired: [401, 'This code has expired, or was tried too often'],
  registration_closed: [403, 'This server is by invitation. Ask its host'],
  suspended: [403, 'The host has suspended this account'],
  wrong_number_code: [403, 'Incorrect code'],
  number_taken: [409, 'This number belongs to another account'],
  country_not_allowed: [400, 'This server sends no codes to that country'],
  sms_unavailable: [503, 'The code could not be sent. Try again shortly'],

  not_in_circle: [403, 'You can only message people in your Circle'],
  you_blocked: [403, 'Unblock this person to message them'],
  account_deleted: [403, 'This account was deleted'],
  timer_unavailable: [
    403,
    'Disappearing messages cannot be changed in this chat now',
  ],
  request_pending: [
    403,
    'You can send 10 messages until they accept your request',
  ],
  too_many_contact_groups: [409, 'You can have up to 100 contact groups'],

  not_a_member: [404, 'You are not a member of this chat'],
  admins_only: [403, 'Only an admin can do this'],
  only_admins_post: [403, 'Only admins can post in this group'],
  only_admins_pin: [403, 'Only admins can pin in this group'],
  group_full: [409, 'Group is full (100)'],
  last_admin: [409, 'Make someone else an admin first'],
  cannot_add: [403, 'This person cannot be added'],

  empty_message: [400, 'A message cannot be empty'],
  message_too_long: [400, 'A message can have up to 4,000 characters'],
  message_unavailable: [404, 'Message unavailable'],
  attachment_unavailable: [404, 'The attachment is no longer available'],
  wish_unavailable: [404, 'Wish unavailable'],
  not_your_message: [403, 'Only its sender can do this'],
  edit_too_late: [403, 'A message can be edited for 24 hours'],
  too_many_pins: [
    409,
    'A chat can have up to 5 pinned messages. Unpin one first',
  ],
  too_many_saved: [409, 'You can save up to 1,000 messages'],
  cannot_change: [403, 'This message cannot be changed'],

  ...emailErrors,
  ...deviceLinkErrors,
  ...circleErrors,
  ...connectionErrors,
  ...mediaErrors,
  ...sealingErrors,
  ...pollErrors,
  ...wishErrors,
  ...goalErrors,
  ...cardErrors,
  ...invitationErrors,
  ...hostErrors,
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const issueTexts = {
  ...commonIssueTexts,
  ...emailIssueTexts,
  ...deviceLinkIssueTexts,
  ...circleIssueTexts,
  ...pollIssueTexts,
  ...wishIssueTexts,
  ...goalIssueTexts,
  ...cardIssueTexts,
} as const;

export const ApiError = v.object({
  code: v.picklist(Object.keys(ERRORS) as ErrorCode[]),
  message: v.string(),
  /** For `invalid`: the field at fault, and a key of `issueTexts` if one fits. */
  field: v.optional(v.string()),
  issue: v.optional(v.string()),
  /** For `rate_limited`: which limit, and the seconds to wait. */
  limit: v.optional(v.string()),
  retryAfter: v.optional(v.number()),
  /** For `unauthorized` from a refresh: the sign-in ended with its account. */
  accountDeleted: v.optional(v.literal(true)),
  /** Likewise: a host suspended the account. */
  accountSuspended: v.optional(v.literal(true)),
});
export type ApiError = v.InferOutput<typeof ApiError>;
