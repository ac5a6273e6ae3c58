import {
  type Attachment,
  type Content,
  findLinks,
  isBlank,
  type Mention,
  kindFieldsOf,
  type Message,
  type NewPoll,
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

type ContentColumns = Pick<
  MessageRow,
  'text' | 'folded' | 'mentions' | 'contents' | 'wish_id' | 'poll'
>;

/** The columns that follow from what a message says and carries. */
export function contentColumns(content: Content<Attachment>): ContentColumns {
  const { mentions, attachments = [] } = content;
  const { wishId, poll } = kindFieldsOf(content);
  const given = textOf(content);
  const text = given && !isBlank(given) ? given : null;
  const links = text && findLinks(text).length > 0 ? CONTENTS.links : 0;
  return {
    text,
    folded: searchedText({ text, attachments }),
    mentions: mentions?.length ? JSON.stringify(mentions) : null,
    contents: attachments.reduce(
      (bits, { kind }) => bits | BIT_OF[kind],
      links,
    ),
    wish_id: wishId,
    poll: poll ? JSON.stringify(poll) : null,
  };
}

type ContentView = Pick<
  Message,
  'text' | 'mentions' | 'wishId' | 'kind' | 'poll'
>;

/** The way back, from those columns to a message's fields. */
export function contentView(row: MessageRow, votes: Vote[]): ContentView {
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
  return view;
}

/** The tables whose rows go when a message's content does. */
export const MESSAGE_PARTS = [
  'reactions',
  'votes',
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
