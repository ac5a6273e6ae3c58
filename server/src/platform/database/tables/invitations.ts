import type { LinkPreview, NewsItem } from '@kith/protocol';

/** A link that works once. Its token is derived from the id, and not stored. */
export interface InvitationRow {
  id: string;
  kind: Exclude<LinkPreview['kind'], 'group'>;
  inviter_id: string | null;
  phone: string | null;
  name: string | null;
  /** JSON: the groups that the inviter lets its holder into. */
  chat_ids: string;
  /** For `asked`: the group's link that brought them, and the host who vouched. */
  group_code: string | null;
  approver_id: string | null;
  /** Who used it, or the account that a sign-in link is for. */
  user_id: string | null;
  /** The sign-in that it started, which a repeat with the same key is given again. */
  session_id: string | null;
  retry_hash: string | null;
  ending: 'used' | 'revoked' | 'declined' | null;
  created_at: number;
  expires_at: number;
}

export interface InvitationTables {
  invitations: InvitationRow;
  news: {
    id: string;
    user_id: string;
    kind: NewsItem['kind'];
    host_id: string | null;
    /** Of the group that answered. */
    title: string | null;
    created_at: number;
  };
}
