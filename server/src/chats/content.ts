import {
  type Attachment,
  findLinks,
  foldText,
  isBlank,
  type Mention,
} from '@kith/protocol';
import { CONTENTS, type MessageRow } from '../platform/database/tables/chats';

const BIT_OF: Record<Attachment['kind'], number> = {
  photo: CONTENTS.media,
  video: CONTENTS.media,
  file: CONTENTS.files,
  voice: CONTENTS.voice,
};

export interface Content {
  text?: string | null;
  mentions?: Mention[];
  attachments?: Attachment[];
}

/** The columns that follow from what a message says and carries. */
export function contentColumns({
  text: given,
  mentions,
  attachments = [],
}: Content): Pick<MessageRow, 'text' | 'folded' | 'mentions' | 'contents'> {
  const text = given && !isBlank(given) ? given : null;
  const links = text && findLinks(text).length > 0 ? CONTENTS.links : 0;
  return {
    text,
    folded: text && foldText(text),
    mentions: mentions?.length ? JSON.stringify(mentions) : null,
    contents: attachments.reduce(
      (bits, { kind }) => bits | BIT_OF[kind],
      links,
    ),
  };
}

/** What is left of a message that was deleted, alone or with its sender's account. */
export const erasedColumns = (
  deleted: NonNullable<MessageRow['deleted']>,
): Partial<MessageRow> => ({
  ...contentColumns({}),
  quoted_seq: null,
  wish_id: null,
  forwarded: 0,
  edited_at: null,
  deleted,
});
