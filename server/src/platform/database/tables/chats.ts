import type { Role } from '@kith/protocol';
import type { Generated } from 'kysely';
import type { Flag } from './define';

/** Bits of `messages.contents`. */
export const CONTENTS = {
  media: 1,
  files: 2,
  links: 4,
  voice: 8,
  sealed: 16,
} as const;

/** A direct message from a blocked person is withheld for good. */
export const WITHHELD = { no: 0, secretly: 1, openly: 2 } as const;

/** The `expires_at` of a message that has disappeared, and has been erased. */
export const EXPIRED = 0;

/** A member who sees the group as it is. */
export const NOTHING_KEPT = {
  known_title: null,
  known_description: null,
  photo_changed: null,
} as const;

/** A member who has made no choice about the chat. */
export const NO_CHOICES = {
  ...NOTHING_KEPT,
  pinned: 0,
  archived: 0,
  marked_unread: 0,
  muted_until: null,
  shares_number: null,
} as const;

export interface MessageRow {
  chat_id: string;
  seq: number;
  rev: number;
  sender_id: string;
  created_at: number;
  /** The text as search compares it. */
  folded: string | null;
  withheld: number;
  client_id: string | null;
  text: string | null;
  /** JSON. */
  mentions: string | null;
  /** JSON. */
  notice: string | null;
  /** JSON: all the content of a sealed message. */
  envelope: string | null;
  quoted_seq: number | null;
  wish_id: string | null;
  /** JSON: a poll as its author wrote it. */
  poll: string | null;
  closed_at: number | null;
  /** The rev that pinned it. */
  pinned_rev: number | null;
  forwarded: Flag;
  contents: number;
  /** Changed since it was sent. Only such rows are indexed by rev, or have reactions or votes. */
  changed: Flag;
  edited_at: number | null;
  expires_at: number | null;
  deleted: 'message' | 'account' | null;
}

export interface ChatTables {
  chats: {
    id: string;
    type: 'direct' | 'group';
    /** A pair's two ids, or a group's creator and clientId. */
    unique_key: string | null;
    title: string | null;
    photo_id: string | null;
    description: string | null;
    only_admins_post: Generated<Flag>;
    only_admins_pin: Generated<Flag>;
    invite_code: string | null;
    created_by: string;
    created_at: number;
    last_seq: Generated<number>;
    rev: Generated<number>;
    /** JSON: runs of messages whose ticks stay below what the marks say. */
    tick_gaps: string | null;
    /** The last seq before it was sealed. */
    sealed_after: number | null;
    /** The roster whose key sends must use. Null while a sealed chat waits for the next. */
    key_id: string | null;
    /** Seconds. */
    disappear_after: number | null;
  };
  /** A row stays after its member has gone, to name them and to know that they left. */
  members: {
    chat_id: string;
    user_id: string;
    /** The other person in a direct chat. */
    peer_id: string | null;
    role: Role;
    departure: 'left' | 'removed' | null;
    request: Flag;
    /** When they left a group without having accepted it. */
    declined_at: number | null;
    /** A direct chat is listed for its receiver only once a message has arrived. */
    listed: Flag;
    added_by: string | null;
    joined_at: number;
    join_order: number;
    visible_after: Generated<number>;
    read_seq: Generated<number>;
    delivered_seq: Generated<number>;
    /** The lowest marks among the other members. They only rise. */
    others_read_seq: Generated<number>;
    others_delivered_seq: Generated<number>;
    pinned: Generated<Flag>;
    archived: Generated<Flag>;
    marked_unread: Generated<Flag>;
    muted_until: number | null;
    /** Null until they have answered. */
    shares_number: Flag | null;
    /** What they knew of the group, once an admin whom they block has changed it. */
    known_title: string | null;
    known_description: string | null;
    photo_changed: 1 | null;
    rev: Generated<number>;
  };
  applicants: { chat_id: string; user_id: string; created_at: number };
  messages: MessageRow;
  hidden_messages: {
    user_id: string;
    chat_id: string;
    seq: number;
    member_rev: number;
  };
  reactions: {
    chat_id: string;
    seq: number;
    user_id: string;
    emoji: string;
    created_at: number;
  };
  /** `choice` is JSON, and only the protocol's `tally` counts it. */
  votes: { chat_id: string; seq: number; user_id: string; choice: string };
  saved_messages: {
    chat_id: string;
    seq: number;
    user_id: string;
    saved_at: number;
  };
  message_attachments: {
    chat_id: string;
    seq: number;
    position: number;
    attachment_id: string;
  };
}
