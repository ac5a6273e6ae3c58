import { countsAsUnread, type Message } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import type { PendingSend } from '../outbox/outboxItem';

/** What a bubble shows: a stored message, or one still in the outbox. */
export type ThreadMessage = Message | PendingSend;

export const isStored = (item: ThreadMessage): item is Message => 'seq' in item;

export type Row = { key: string } & (
  | { type: 'intro' }
  | { type: 'day'; at: string }
  | { type: 'unread' }
  | { type: 'notice'; seq: number; message: Message }
  | { type: 'folded'; seq: number; messageIds: string[] }
  | { type: 'own'; seq: number | null; item: ThreadMessage; startsRun: boolean }
  | { type: 'incoming'; seq: number; item: Message; startsRun: boolean }
);

export interface RowSource {
  messages: readonly Message[];
  pending: readonly PendingSend[];
  hasOlder: boolean;
  hasNewer: boolean;
  myId: string;
  /** The divider goes above the first unread message after this seq. */
  unreadAfter: number | null;
  /** People whose messages are folded away, but for `unfoldedIds`. */
  foldedSenderIds: readonly string[];
  unfoldedIds: ReadonlySet<string>;
}

// Rows are rebuilt for each arrival, and parsing dates would be most of that work.
const days = new WeakMap<ThreadMessage, number>();

function dayOf(item: ThreadMessage): number {
  let day = days.get(item);
  if (day === undefined) {
    day = new Date(item.createdAt).setHours(0, 0, 0, 0);
    days.set(item, day);
  }
  return day;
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
  const { messages, myId, hasOlder, foldedSenderIds } = source;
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
  const addOwn = (
    item: ThreadMessage,
    key: string,
    seq: number | null,
  ): void => {
    const startsRun = rows.at(-1)?.type !== 'own';
    rows.push({ type: 'own', key, seq, item, startsRun });
  };

  for (const message of messages) {
    const { id: key, seq, senderId } = message;
    addDayLine(message);
    if (
      unreadAfter !== null &&
      seq > unreadAfter &&
      countsAsUnread(message, myId, foldedSenderIds)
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
      addOwn(message, message.clientId ?? key, seq);
    } else if (
      foldedSenderIds.includes(senderId) &&
      !source.unfoldedIds.has(key)
    ) {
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
      const startsRun =
        last?.type !== 'incoming' || last.item.senderId !== senderId;
      rows.push({ type: 'incoming', key, seq, item: message, startsRun });
    }
  }

  for (const send of source.hasNewer ? [] : source.pending) {
    addDayLine(send);
    addOwn(send, send.id, null);
  }
  return rows.map(reused);
}

const seqOf = (row: Row | undefined): number | null =>
  row && 'seq' in row ? row.seq : null;

/** The row that holds `seq` or, if that message is gone, the next one. */
export const indexOfSeq = (rows: readonly Row[], seq: number): number =>
  rows.findIndex(row => (seqOf(row) ?? -1) >= seq);

/** The newest stored message in the rows up to `index`; 0 if there is none. */
export function newestSeqUpTo(rows: readonly Row[], index: number): number {
  for (let at = index; at >= 0; at--) {
    const seq = seqOf(rows[at]);
    if (seq !== null) return seq;
  }
  return 0;
}
