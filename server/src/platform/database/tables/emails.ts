import type { MailLanguage } from '@kith/protocol';
import type { Generated } from 'kysely';

export interface EmailTables {
  /** A user's address, and their one reminder job. */
  emails: {
    user_id: string;
    /** Verified. */
    address: string | null;
    language: Generated<MailLanguage>;
    pending_address: string | null;
    code_hash: string | null;
    code_tries: Generated<number>;
    code_expires_at: Generated<number>;
    /** Seconds. */
    remind_after: number | null;
    /** A message from before this time is counted in a reminder, but causes none. */
    told_until: Generated<number>;
    /** The earliest that a reminder can be due. */
    check_at: number | null;
    reminded_at: number | null;
    /** No reminder leaves before this: one is on its way, or has gone and the user is not back. */
    held_until: number | null;
    /** Tries in a row that the mail server did not take. */
    failures: Generated<number>;
  };
}
