import { deepStrictEqual } from 'node:assert';
import { setTimeout as pause } from 'node:timers/promises';
import { parseMessageId } from '@kith/protocol';
import type { Person } from '../../../server/src/testing/client';
import type { Device } from './device';

/** Tries until the check passes, and throws its last complaint if it never does. */
export async function eventually<T>(
  check: () => T | Promise<T>,
  { timeout = 30_000, interval = 25 } = {},
) {
  for (const end = Date.now() + timeout; ; await pause(interval)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > end) throw error;
    }
  }
}

/** Every message that a person can see in a chat, oldest first. */
export async function allMessages(person: Person, chat: { id: string }) {
  const messages = [];
  for (let more = true; more;) {
    const page = await person.call('listMessages', {
      params: { id: chat.id },
      query: { after: messages.at(-1)?.seq ?? 0, limit: 200 },
    });
    messages.push(...page.messages);
    more = page.hasNewer;
  }
  return messages;
}

/** As it would travel: with no undefined fields. */
const plain = (value: unknown) => JSON.parse(JSON.stringify(value));

/** A device does not hear when its own delivered mark is stored. */
const summaries = (chats: any[]) =>
  Object.fromEntries(
    chats.map(({ lastDeliveredSeq: _, ...chat }) => [chat.id, plain(chat)]),
  );

/** Throws unless all that the device holds equals a fresh fetch, with nothing left to send. */
export async function assertAgrees(device: Device, person: Person) {
  const { chats, messages } = device.state;
  deepStrictEqual(
    device.outbox.filter(item => !item.error),
    [],
  );
  deepStrictEqual(
    summaries(Object.values(chats.byId)),
    summaries(await person.chats()),
  );
  for (const [id, history] of Object.entries(messages.byChat)) {
    const fresh = await allMessages(person, { id });
    for (const window of [history.latest, history.view ?? history.latest]) {
      deepStrictEqual(
        plain(window.messages),
        fresh.filter(
          ({ seq }) => seq >= window.from && seq <= (window.to ?? Infinity),
        ),
      );
    }
    for (const [quotedId, quoted] of Object.entries(history.quoted)) {
      const { seq } = parseMessageId(quotedId);
      deepStrictEqual(
        plain(quoted),
        fresh.find(one => one.seq === seq) ?? null,
      );
    }
  }
}
