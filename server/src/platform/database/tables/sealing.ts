import type { MarkPurpose } from '@kith/protocol';
import type { Generated } from 'kysely';

export interface SealingTables {
  account_keys: {
    user_id: string;
    identity: string;
    backup: string | null;
    vault: string | null;
    vault_rev: Generated<number>;
  };
  /** `roster` is JSON. */
  rosters: { chat_id: string; position: number; id: string; roster: string };
  /** A roster's key, wrapped for one of its members. */
  key_boxes: {
    chat_id: string;
    user_id: string;
    position: number;
    box: string;
  };
  /** Reactions, votes and closings of sealed messages. */
  sealed_marks: {
    chat_id: string;
    seq: number;
    user_id: string;
    purpose: MarkPurpose;
    /** JSON. */
    envelope: string;
    /** The chat's rev before it came, which keeps their order. */
    rev: number;
  };
}
