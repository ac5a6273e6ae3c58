import { countsAsUnread, type Message } from '@kith/protocol';
import { shallowEqual } from 'react-redux';
import type { PendingSend } from '../outbox/outboxItem';

/** What a bubble shows: a stored message, or one still in the outbox. */
export type Said = Message | PendingSend;

export const isStored = (said: Said): said is Message => 'seq' in said;

export type Row = { key: string } & (
  | { type: 'intro' }
  | { type: 'day'; at: string }
  | { type: 'unread' }
  | { type: 'notice'; seq: number; message: Message }
  | { type: 'folded'; seq: number; messageIds: string[] }
  | { type: 'own'; seq: number | null; said: Said; startsRun: boolean }
  | { type: 'incoming'; seq: number; said: Message; startsRun: boolean }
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
const days = new WeakMap<Said, number>();

function dayOf(said: Said): number {
  let day = days.get(said);
  if (day === undefined) {
    day = new Date(said.createdAt).setHours(0, 0, 0, 0);
    days.set(said, day);
  }
  return day;
}

const built = new WeakMap<Said, Row>();

/** The list skips a row that keeps its identity. */
function reused(row: Row): Row {
  if (!('said' in row)) return row;
  const before = built.get(row.said);
  if (before && shallowEqual(before, row)) return before;
  built.set(row.said, row);
  return row;
}

export function buildRows(source: RowSource): Row[] {
  const { messages, myId, hasOlder, foldedSenderIds } = source;
  const rows: Row[] = hasOlder ? [] : [{ type: 'intro', key: 'intro' }];
  // Mid-history the top row is a message: the list holds its place by that row
  // while an older page arrives, and a day line would move away.
  let day = hasOlder && messages[0] ? dayOf(messages[0]) : -Infinity;
  let { unreadAfter } = source;

  const addDayLine = (said: Said): void => {
    // A slow device clock must not date a queued message before the last one.
    if (dayOf(said) <= day) return;
    day = dayOf(said);
    rows.push({ type: 'day', key: `day ${day}`, at: said.createdAt });
  };
  const addOwn = (said: Said, key: string, seq: number | null): void => {
    const startsRun = rows.at(-1)?.type !== 'own';
    rows.push({ type: 'own', key, seq, said, startsRun });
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
        last?.type !== 'incoming' || last.said.senderId !== senderId;
      rows.push({ type: 'incoming', key, seq, said: message, startsRun });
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
