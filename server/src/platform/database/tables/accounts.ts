import type { Generated } from 'kysely';
import type { Flag } from './define';

export interface AccountTables {
  meta: { name: string; value: string };
  /** A row exists only once its number is verified. A deleted user's stays, emptied. */
  users: {
    id: string;
    phone: string | null;
    /** The plain SHA-256 that address books are matched by. */
    phone_hash: string | null;
    /** A keyed hash of the number, which blocks and limits go by. */
    phone_key: string | null;
    display_name: string | null;
    avatar_id: string | null;
    rev: Generated<number>;
    created_at: number;
    host: Generated<Flag>;
    suspended_at: number | null;
    deletion_requested_at: number | null;
    purged_at: number | null;
  };
  codes: { phone_key: string; hash: string; tries: number; expires_at: number };
  sessions: {
    id: string;
    user_id: string;
    device_name: string;
    /** How many times its refresh token has been replaced. */
    generation: number;
    created_at: number;
    last_used_at: number;
    ended_at: number | null;
    holds_keys: Generated<0 | 1>;
  };
  spending: {
    name: string;
    key: string;
    points: number;
    tag: string | null;
    expires_at: number;
  };
  contacts: {
    owner_id: string;
    user_id: string;
    local_name: string | null;
    archived: Generated<Flag>;
    /** The number that the owner was given, if it has changed and they were not told. */
    known_phone: string | null;
  };
  /** Typed numbers that have no account. */
  waiting_numbers: {
    id: string;
    owner_id: string;
    phone: string;
    local_name: string | null;
    created_at: number;
  };
  contact_groups: {
    id: string;
    owner_id: string;
    name: string;
    sort_order: number;
  };
  contact_group_members: { group_id: string; user_id: string };
  blocks: {
    owner_id: string;
    user_id: string;
    phone_key: string | null;
    /** The name that the owner knew them by, once they have changed it. */
    known_name: string | null;
    photo_changed: Generated<Flag>;
    created_at: number;
  };
}
