import type { Message, MessagePage } from '@kith/protocol';
import {
  dropMessages,
  keepNewest,
  keepOldest,
  putMessages,
  windowOf,
  type MessageWindow,
} from './messageWindow';

/** How many of a chat's latest messages stay on the device. */
export const LATEST_SIZE = 60;
/** How many an open chat holds in memory, however far one scrolls. */
export const VIEW_SIZE = 600;

export interface Revs {
  rev: number;
  memberRev: number;
}

/** A chat's cached messages. All of them hold every change up to its revs. */
export interface History extends Revs {
  visibleAfter: number;
  latest: MessageWindow;
  /** What the open chat shows. */
  view?: MessageWindow;
  /** Quoted and pinned messages from outside the windows; null where unavailable. */
  quoted: Record<string, Message | null>;
}

export interface Changes extends Partial<Revs> {
  messages: Message[];
  /** False to update only the messages that are held already. */
  insert: boolean;
  hiddenIds?: string[];
}

export type PagePlace =
  { kind: 'around' } | { kind: 'older' | 'newer'; edge: number };

export function applyChanges(history: History, changes: Changes): History {
  const { messages, hiddenIds = [] } = changes;
  const update = (window: MessageWindow) => {
    const next = putMessages(window, messages, changes);
    return hiddenIds.length > 0 ? dropMessages(next, hiddenIds) : next;
  };
  let { quoted } = history;
  for (const message of messages) {
    const held = quoted[message.id];
    if (held && held.rev < message.rev) {
      quoted = { ...quoted, [message.id]: message };
    }
  }
  for (const id of hiddenIds) {
    if (quoted[id]) quoted = { ...quoted, [id]: null };
  }
  return {
    ...history,
    rev: Math.max(history.rev, changes.rev ?? 0),
    memberRev: Math.max(history.memberRev, changes.memberRev ?? 0),
    latest: keepNewest(update(history.latest), LATEST_SIZE),
    view: history.view && update(history.view),
    quoted,
  };
}

/** An answer can be older than the events applied meanwhile, which must then be applied to it too. */
export const rewind = (history: History, to: Revs): History => ({
  ...history,
  rev: Math.min(history.rev, to.rev),
  memberRev: Math.min(history.memberRev, to.memberRev),
});

export function addPage(
  history: History,
  page: MessagePage,
  place: PagePlace,
): History {
  const held = history.view;
  if (!held) return history;
  let view = windowOf(page);
  if (place.kind !== 'around') {
    const older = place.kind === 'older';
    // The view has moved since the page was asked for.
    if (place.edge !== (older ? held.from : held.to)) return history;
    const [first, second] = older ? [view, held] : [held, view];
    view = (older ? keepOldest : keepNewest)(
      {
        messages: [...first.messages, ...second.messages],
        from: first.from,
        to: second.to,
      },
      VIEW_SIZE,
    );
  }
  return rewind({ ...history, view }, page);
}

/** What is worth keeping once the chat is closed. */
export function withoutView({ view: _, ...history }: History): History {
  const quoted: History['quoted'] = {};
  for (const { quotedMessageId: id } of history.latest.messages) {
    if (id && id in history.quoted) quoted[id] = history.quoted[id]!;
  }
  for (const message of Object.values(history.quoted)) {
    if (message?.pinned) quoted[message.id] = message;
  }
  return { ...history, quoted };
}
