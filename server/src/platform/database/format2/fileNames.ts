import { searchedText } from '@kith/protocol';
import { sql } from 'kysely';
import { groupBy } from '../../collections';
import { rowsOf } from '../rows';
import type { AnyDb } from '../tables/define';

const BATCH = 1000;

interface Carried {
  chat_id: string;
  seq: number;
  text: string | null;
  file_name: string;
}

/** Lets search find stored messages by the names of their files. */
export async function foldFileNames(db: AnyDb): Promise<void> {
  const { rows } = await sql<Carried>`
    select m.chat_id, m.seq, m.text, file.file_name
    from message_attachments carried
    join attachments file on file.id = carried.attachment_id
    join messages m on m.chat_id = carried.chat_id and m.seq = carried.seq
    where file.kind = 'file' order by carried.position
  `.execute(db);
  const byMessage = groupBy(rows, row => `${row.chat_id} ${row.seq}`);
  const changes = [...byMessage.values()].map(files => {
    const { chat_id, seq, text } = files[0] as Carried;
    const attachments = files.map(file => ({
      kind: 'file' as const,
      fileName: file.file_name,
    }));
    return { chat_id, seq, folded: searchedText({ text, attachments }) };
  });
  while (changes.length > 0) {
    const fresh = rowsOf(changes.splice(0, BATCH), {
      chat_id: 'text',
      seq: 'integer',
      folded: 'text',
    });
    await sql`
      update messages set folded = fresh.folded from ${fresh} as fresh
      where messages.chat_id = fresh.chat_id and messages.seq = fresh.seq
    `.execute(db);
  }
}
