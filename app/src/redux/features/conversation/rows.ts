import { type Attachment, countsAsUnread, type Message } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import type { ShownMessage } from '../messages/shown';
import type { PendingSend } from '../outbox/outboxItem';

/** What a bubble shows: a stored message, or one still in the outbox. */
export type ThreadMessage = Message | PendingSend;

export const isStored = (item: ThreadMessage): item is Message => 'seq' in item;

/** What a message carries, whether that is on the server or still on this device. */
export const attachmentsOf = (
  item: ThreadMessage,
): Pick<Attachment, 'kind' | 'fileName'>[] =>
  isStored(item)
    ? item.attachments
    : [...item.attachments, ...item.forwardedAttachments];

/** A run is one sender's messages in a row, with no long pause between them. */
export interface RunPlace {
  startsRun: boolean;
  endsRun: boolean;
}

const RUN_PAUSE_MS = 5 * 60_000;
const ALONE: RunPlace = { startsRun: true, endsRun: true };

export type Row = { key: string } & (
  | { type: 'intro' }
  | { type: 'day'; at: string }
  | { type: 'unread' }
  | { type: 'notice'; seq: number; message: Message }
  | { type: 'folded'; seq: number; messageIds: string[] }
  | ({ type: 'own'; seq: number | null; item: ThreadMessage } & RunPlace)
  | ({ type: 'incoming'; seq: number; item: Message } & RunPlace)
);

export interface RowSource {
  messages: readonly ShownMessage[];
  pending: readonly PendingSend[];
  hasOlder: boolean;
  hasNewer: boolean;
  myId: string;
  /** The divider goes above the first unread message after this seq. */
  unreadAfter: number | null;
}

// Rows are rebuilt for each arrival, and parsing dates would be most of that work.
const dates = new WeakMap<ThreadMessage, { time: number; day: number }>();

function dateOf(item: ThreadMessage): { time: number; day: number } {
  let known = dates.get(item);
  if (!known) {
    const date = new Date(item.createdAt);
    known = { time: date.getTime(), day: date.setHours(0, 0, 0, 0) };
    dates.set(item, known);
  }
  return known;
}

const dayOf = (item: ThreadMessage): number => dateOf(item).day;

function joinRuns(rows: Row[]): void {
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    if (!above || !('item' in above) || !('item' in row)) return;
    const sameSender =
      above.type === 'incoming' && row.type === 'incoming'
        ? above.item.senderId === row.item.senderId
        : above.type === row.type;
    const pause = dateOf(row.item).time - dateOf(above.item).time;
    if (sameSender && pause <= RUN_PAUSE_MS) {
      above.endsRun = false;
      row.startsRun = false;
    }
  });
}

const built = new WeakMap<ThreadMessage, Row>();

/** The list skips a row that keeps its identity. */
function reused(row: Row): Row {
  if (!('item' in row)) return row;
  const before = built.get(row.item);
  if (before && shallowEqual(before, row)) return before;
  built.set(row.item, row);
  return row;
}

export function buildRows(source: RowSource): Row[] {
  const { messages, myId, hasOlder } = source;
  const rows: Row[] = hasOlder ? [] : [{ type: 'intro', key: 'intro' }];
  // Mid-history the top row is a message: the list holds its place by that row
  // while an older page arrives, and a day line would move away.
  let day = hasOlder && messages[0] ? dayOf(messages[0]) : -Infinity;
  let { unreadAfter } = source;

  const addDayLine = (item: ThreadMessage): void => {
    // A slow device clock must not date a queued message before the last one.
    if (dayOf(item) <= day) return;
    day = dayOf(item);
    rows.push({ type: 'day', key: `day ${day}`, at: item.createdAt });
  };

  for (const message of messages) {
    const { id: key, seq, senderId } = message;
    addDayLine(message);
    if (
      unreadAfter !== null &&
      seq > unreadAfter &&
      !message.folded &&
      countsAsUnread(message, myId, [])
    ) {
      // With the read mark in an older page, this is not where unread begins.
      if (!hasOlder || (messages[0]?.seq ?? 0) <= unreadAfter + 1) {
        rows.push({ type: 'unread', key: 'unread' });
      }
      unreadAfter = null;
    }

    const last = rows.at(-1);
    if (message.notice) {
      rows.push({ type: 'notice', key, seq, message });
    } else if (senderId === myId) {
      // Keyed as it was in the outbox, so that the bubble stays when it is sent.
      rows.push({
        type: 'own',
        key: message.clientId ?? key,
        seq,
        item: message,
        ...ALONE,
      });
    } else if (message.folded) {
      if (last?.type === 'folded') {
        last.messageIds.push(key);
        last.seq = seq;
      } else {
        rows.push({
          type: 'folded',
          key: `folded ${key}`,
          seq,
          messageIds: [key],
        });
      }
    } else {
      rows.push({ type: 'incoming', key, seq, item: message, ...ALONE });
    }
  }

  for (const send of source.hasNewer ? [] : source.pending) {
    addDayLine(send);
    rows.push({ type: 'own', key: send.id, seq: null, item: send, ...ALONE });
  }
  joinRuns(rows);
  return rows.map(reused);
}

const seqOf = (row: Row | undefined): number | null =>
  row && 'seq' in row ? row.seq : null;

/** The row that holds `seq` or, if that message is gone, the next one. */
export const indexOfSeq = (rows: readonly Row[], seq: number): number =>
  rows.findIndex(row => (seqOf(row) ?? -1) >= seq);

/** The oldest stored message in the rows from `index` on; Infinity if there is none. */
export const oldestSeqFrom = (rows: readonly Row[], index: number): number =>
  seqOf(rows.find((row, at) => at >= index && seqOf(row) !== null)) ?? Infinity;

/** The newest stored message in the rows up to `index`; 0 if there is none. */
export function newestSeqUpTo(rows: readonly Row[], index: number): number {
  for (let at = index; at >= 0; at--) {
    const seq = seqOf(rows[at]);
    if (seq !== null) return seq;
  }
  return 0;
}
