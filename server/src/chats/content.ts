import {
  type Attachment,
  type Content,
  type Envelope,
  findLinks,
  isBlank,
  type Mention,
  kindFieldsOf,
  type Message,
  type NewPoll,
  type Sealed,
  tally,
  textOf,
  type Vote,
  searchedText,
} from '@kith/protocol';
import { CONTENTS, type MessageRow } from '../platform/database/tables/chats';

const BIT_OF: Record<Attachment['kind'], number> = {
  photo: CONTENTS.media,
  video: CONTENTS.media,
  file: CONTENTS.files,
  voice: CONTENTS.voice,
};

export type StoredContent = Content<Attachment> & { envelope?: Envelope };

/** For apps that know no sealed chats. */
const SEALED_TEXT = '🔒 Sealed message';

type ContentColumns = Pick<
  MessageRow,
  'text' | 'folded' | 'mentions' | 'contents' | 'wish_id' | 'poll' | 'envelope'
>;

/** The columns that follow from what a message says and carries. */
export function contentColumns(content: StoredContent): ContentColumns {
  const { mentions, attachments = [], envelope } = content;
  const { wishId, poll } = kindFieldsOf(content);
  const given = textOf(content);
  const text = given && !isBlank(given) ? given : null;
  const links = text && findLinks(text).length > 0 ? CONTENTS.links : 0;
  return {
    text,
    folded: envelope ? null : searchedText({ text, attachments }),
    mentions: mentions?.length ? JSON.stringify(mentions) : null,
    contents: attachments.reduce(
      (bits, { kind }) => bits | (envelope ? CONTENTS.sealed : BIT_OF[kind]),
      links,
    ),
    wish_id: wishId,
    envelope: envelope ? JSON.stringify(envelope) : null,
    poll: poll ? JSON.stringify(poll) : null,
  };
}

type ContentView = Pick<
  Message,
  'text' | 'mentions' | 'wishId' | 'kind' | 'poll' | 'sealed'
>;

/** The way back, from those columns to a message's fields. */
export function contentView(
  row: MessageRow,
  votes: Vote[],
  marks: Sealed['marks'],
): ContentView {
  const view: ContentView = { text: row.text, wishId: row.wish_id };
  if (row.mentions) view.mentions = JSON.parse(row.mentions) as Mention[];
  if (row.poll) {
    view.kind = 'poll';
    view.poll = tally(
      JSON.parse(row.poll) as NewPoll,
      votes,
      row.closed_at !== null,
    );
  }
  if (row.envelope) {
    view.kind = 'sealed';
    view.text = SEALED_TEXT;
    view.sealed = { envelope: JSON.parse(row.envelope) as Envelope, marks };
  }
  return view;
}

/** The tables whose rows go when a message's content does. */
export const MESSAGE_PARTS = [
  'reactions',
  'votes',
  'sealed_marks',
  'message_attachments',
] as const;

/** What is left of a message that was deleted, alone or with its sender's account. */
export const erasedColumns = (
  deleted: NonNullable<MessageRow['deleted']>,
): Partial<MessageRow> => ({
  ...contentColumns({}),
  quoted_seq: null,
  closed_at: null,
  pinned_rev: null,
  forwarded: 0,
  edited_at: null,
  deleted,
});
