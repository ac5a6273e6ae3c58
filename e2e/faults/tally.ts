import {
  allMessages,
  assertAgrees,
  eventually,
} from '../sync/testing/agreement';
import type { Member } from './clients';

const SETTLE_MS = 120_000;

/** Compares what each client wrote with what the server holds, and each device with the server. */
export async function tally(members: Member[]) {
  const counts = { acked: 0, lost: 0, doubled: 0, outOfOrder: 0, unequal: 0 };
  const deadline = Date.now() + SETTLE_MS;
  const patiently = (check: () => unknown) =>
    eventually(check, { timeout: deadline - Date.now(), interval: 250 });

  await patiently(() => {
    if (members.some(({ device }) => device.outbox.length > 0)) {
      throw new Error();
    }
  }).catch(() => {});

  for (const { person, device, chats, written } of members) {
    await patiently(() => assertAgrees(device, person)).catch(error => {
      counts.unequal += 1;
      console.error(error.message.slice(0, 2000));
    });
    // A message leaves the outbox only on the server's word that it is stored.
    const unsent = new Set(device.outbox.map(item => item.id));
    for (const chat of chats) {
      const acked = written
        .filter(one => one.chatId === chat.id && !unsent.has(one.clientId))
        .map(one => one.clientId);
      const stored = (await allMessages(person, chat))
        .filter(message => message.senderId === person.id && message.clientId)
        .map(message => message.clientId);
      const places = stored.map(clientId => acked.indexOf(clientId));
      const distinct = new Set(stored);
      counts.acked += acked.length;
      counts.lost += acked.filter(clientId => !distinct.has(clientId)).length;
      counts.doubled += stored.length - distinct.size;
      counts.outOfOrder += places.filter((at, n) => at < places[n - 1]).length;
    }
  }
  return counts;
}
