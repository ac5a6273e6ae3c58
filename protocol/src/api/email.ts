import * as v from 'valibot';
import { plainLine } from '../fields';
import type { RouteTable } from '../route';
import { Code } from './accounts';

export const REMINDER_SECONDS = {
  least: 2,
  usual: 600,
  most: 7 * 86_400,
} as const;

export const emailErrors = {
  mail_off: [409, 'This server sends no email'],
  mail_unavailable: [503, 'The email could not be sent. Try again shortly'],
  address_refused: [400, 'The mail server refuses this address'],
  // Not 401, which would tell a client that its sign-in has ended.
  incorrect_email_code: [400, 'Incorrect code'],
  email_code_expired: [400, 'This code has expired, or was tried too often'],
} as const;

export const emailIssueTexts = {
  'invalid.email': 'This is not an email address',
} as const;

/** One mailbox, and nothing that a header could read as a name or a second address. */
const MAILBOX =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** Also as it is pasted: `Ana <ana@example.org>`, or with `mailto:`. */
export const EmailAddress = v.pipe(
  v.string(),
  v.maxLength(254, 'invalid.email'),
  v.transform(text =>
    plainLine(text)
      .replace(/\p{Cf}/gu, '')
      .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:/i, '')
      .replace(/@.*/, domain => domain.toLowerCase()),
  ),
  v.check(text => MAILBOX.test(text), 'invalid.email'),
);

const MailLanguage = v.picklist(['en', 'es']);
export type MailLanguage = v.InferOutput<typeof MailLanguage>;

export const EmailSettings = v.object({
  /** Verified. */
  email: v.nullable(v.string()),
  /** Waiting for its code. */
  pendingEmail: v.nullable(v.string()),
  /** How long a message stays unread before a reminder; null for none. */
  afterSeconds: v.nullable(v.number()),
});
export type EmailSettings = v.InferOutput<typeof EmailSettings>;

export const emailRoutes = {
  getEmail: {
    method: 'GET',
    path: '/me/email',
    summary: "The user's email address and reminders",
    response: EmailSettings,
  },
  setEmail: {
    method: 'PUT',
    path: '/me/email',
    sendsCode: true,
    summary:
      'Mail a code to an address. A verified one stays in use until this one is',
    body: v.object({ email: EmailAddress, language: v.optional(MailLanguage) }),
    response: EmailSettings,
  },
  verifyEmail: {
    method: 'POST',
    path: '/me/email/verify',
    summary: 'Verify the address with its code',
    body: v.object({ code: Code }),
    response: EmailSettings,
  },
  removeEmail: {
    method: 'DELETE',
    path: '/me/email',
    summary: 'Forget the address',
    response: EmailSettings,
  },
  updateReminders: {
    method: 'PATCH',
    path: '/me/reminders',
    summary: 'Choose how long messages stay unread before a reminder',
    body: v.object({
      afterSeconds: v.nullable(
        v.pipe(
          v.number(),
          v.integer(),
          v.minValue(REMINDER_SECONDS.least),
          v.maxValue(REMINDER_SECONDS.most),
        ),
      ),
      language: v.optional(MailLanguage),
    }),
    response: EmailSettings,
  },
} as const satisfies RouteTable;
