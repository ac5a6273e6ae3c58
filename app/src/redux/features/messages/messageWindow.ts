import type { Message, MessagePage } from '@kith/protocol';

/** Every visible message in a range of seqs, oldest first. */
export interface MessageWindow {
  messages: Message[];
  /** 0 when nothing older exists. */
  from: number;
  /** Null when the window follows the chat's end. */
  to: number | null;
}

export const windowOf = (page: MessagePage): MessageWindow => ({
  messages: page.messages,
  from: page.hasOlder ? (page.messages[0]?.seq ?? 0) : 0,
  to: page.hasNewer ? (page.messages.at(-1)?.seq ?? null) : null,
});

export const covers = ({ from, to }: MessageWindow, seq: number): boolean =>
  seq >= from && seq <= (to ?? Infinity);

/** Where the message with this seq stands, or would stand. */
function positionOf(messages: Message[], seq: number): number {
  let [low, high] = [0, messages.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (messages[middle]!.seq < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function findMessage(
  { messages }: MessageWindow,
  seq: number,
): Message | undefined {
  const message = messages[positionOf(messages, seq)];
  return message?.seq === seq ? message : undefined;
}

/** The copy with the higher rev wins. What is untouched keeps its identity. */
export function putMessages(
  window: MessageWindow,
  incoming: Message[],
  { insert }: { insert: boolean },
): MessageWindow {
  let { messages } = window;
  for (const message of incoming) {
    const index = positionOf(messages, message.seq);
    const held = messages[index];
    const replaces = held?.seq === message.seq;
    if (
      replaces ? message.rev > held.rev : insert && covers(window, message.seq)
    ) {
      if (messages === window.messages) messages = [...messages];
      messages.splice(index, replaces ? 1 : 0, message);
    }
  }
  return messages === window.messages ? window : { ...window, messages };
}

export function dropMessages(
  window: MessageWindow,
  ids: string[],
): MessageWindow {
  const messages = window.messages.filter(({ id }) => !ids.includes(id));
  return messages.length < window.messages.length
    ? { ...window, messages }
    : window;
}

export function keepNewest(
  window: MessageWindow,
  count: number,
): MessageWindow {
  if (window.messages.length <= count) return window;
  const messages = window.messages.slice(-count);
  return { ...window, messages, from: messages[0]!.seq };
}

export function keepOldest(
  window: MessageWindow,
  count: number,
): MessageWindow {
  if (window.messages.length <= count) return window;
  const messages = window.messages.slice(0, count);
  return { ...window, messages, to: messages.at(-1)!.seq };
}
