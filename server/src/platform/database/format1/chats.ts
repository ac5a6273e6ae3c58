import { type AnyDb, define } from '../tables/define';

export const createChatTables = (db: AnyDb): Promise<void> =>
  define(
    db,
    `create table chats (
      id text primary key,
      type text not null,
      unique_key text unique,
      title text,
      photo_id text,
      invite_code text unique,
      created_by text not null,
      created_at bigint not null,
      last_seq integer not null default 0,
      rev integer not null default 0
    ) without rowid;
    create index chats_by_photo on chats (photo_id) where photo_id is not null;

    create table members (
      chat_id text not null references chats (id),
      user_id text not null references users (id),
      peer_id text,
      role text not null,
      departure text,
      request smallint not null,
      listed smallint not null,
      added_by text,
      joined_at bigint not null,
      join_order integer not null,
      visible_after integer not null default 0,
      read_seq integer not null default 0,
      delivered_seq integer not null default 0,
      others_read_seq integer not null default 0,
      others_delivered_seq integer not null default 0,
      pinned smallint not null default 0,
      muted_until bigint,
      rev integer not null default 1,
      primary key (chat_id, user_id)
    ) without rowid;
    create index members_by_user on members (user_id);
    create index members_by_peer on members (peer_id) where peer_id is not null;

    create table applicants (
      chat_id text not null references chats (id),
      user_id text not null references users (id),
      created_at bigint not null,
      primary key (chat_id, user_id)
    ) without rowid;

    create table messages (
      chat_id text not null,
      seq integer not null,
      rev integer not null,
      sender_id text not null,
      created_at bigint not null,
      folded text,
      withheld smallint not null,
      client_id text,
      text text,
      mentions text,
      notice text,
      quoted_seq integer,
      wish_id text,
      forwarded smallint not null,
      contents smallint not null,
      changed smallint not null,
      edited_at bigint,
      deleted text,
      primary key (chat_id, seq)
    ) without rowid;
    create unique index messages_by_client on messages (client_id, sender_id);
    create index messages_changed on messages (chat_id, rev) where changed = 1;
    create index messages_shared on messages (chat_id, seq, contents) where contents > 0;

    create table hidden_messages (
      user_id text not null,
      chat_id text not null,
      seq integer not null,
      member_rev integer not null,
      primary key (user_id, chat_id, seq)
    ) without rowid;

    create table reactions (
      chat_id text not null,
      seq integer not null,
      user_id text not null,
      emoji text not null,
      created_at bigint not null,
      primary key (chat_id, seq, user_id)
    ) without rowid;
    create index reactions_by_user on reactions (user_id);

    create table message_attachments (
      chat_id text not null,
      seq integer not null,
      position integer not null,
      attachment_id text not null references attachments (id),
      primary key (chat_id, seq, position)
    ) without rowid;
    create index message_attachments_by_file on message_attachments (attachment_id);`,
  );
