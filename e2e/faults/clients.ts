import { setTimeout as pause } from 'node:timers/promises';
import { markSeen } from '../../app/src/redux/features/messages/messageThunks';
import { Client, Person } from '../../server/src/testing/client';
import type { Reachable } from '../../server/src/testing/command';
import { eventually } from '../sync/testing/agreement';
import { Device } from '../sync/testing/device';
import { Wire } from '../sync/testing/wire';

const GROUP_SIZE = 10;
/** A client writes on while so many of its messages are unsent. */
const BACKLOG = 4;

/** A user, their phone, and its link to one of the servers. */
export class Member {
  readonly chats: { id: string }[] = [];
  /** What they wrote, in order. */
  readonly written: { chatId: string; clientId: string }[] = [];

  constructor(
    readonly person: Person,
    readonly device: Device,
    readonly wire: Wire,
  ) {}

  restartDue = false;

  async chatter(count: number) {
    const { device, written, chats } = this;
    while (written.length < count) {
      if (this.restartDue) await device.restart();
      this.restartDue = false;
      if (device.outbox.length >= BACKLOG) {
        await pause(50);
        continue;
      }
      const chat = chats[written.length % chats.length];
      const storing = device.send(chat, `message ${written.length}`);
      written.push({ chatId: chat.id, clientId: device.outbox.at(-1).id });
      await storing;
      const seq = device.chat(chat)?.lastSeq ?? 0;
      device.dispatch(markSeen(chat.id, { seq, atBottom: false }));
    }
  }
}

/** With no SMS gateway, the server prints each code. */
async function codeFor(server: Reachable, phone: string) {
  const codes = () =>
    server.output.split('\n').filter(line => line.includes(phone));
  const before = codes().length;
  await new Client(server.url).call('requestCode', { body: { phone } });
  return eventually(() => codes()[before].match(/\b\d{6}\b/)[0]);
}

/** Everyone is in a group of ten and in a direct chat with their neighbour. */
export async function signUp(servers: Reachable[], count: number) {
  const members: Member[] = [];
  for (let at = 0; at < count; at++) {
    const server = servers[at % servers.length];
    const phone = `+1202${2_000_000 + at}`;
    const code = () => codeFor(server, phone);
    const person = await Person.signIn(
      server.url,
      `${at}`,
      phone,
      await code(),
    );
    const wire = await new Wire(server.url).open();
    const device = await new Device(wire.url, { timeScale: 0.3 }).start();
    await device.signIn(phone, await code());
    members.push(new Member(person, device, wire));
  }
  for (let at = 0; at < count; at += GROUP_SIZE) {
    const group = members.slice(at, at + GROUP_SIZE);
    const people = group.map(member => member.person);
    for (const person of people) await person.save(...people);
    const chat = await people[0].group('Family', people.slice(1));
    group.forEach(member => member.chats.push(chat));
  }
  for (let at = 0; at < count; at += 2) {
    const pair = members.slice(at, at + 2);
    const chat = await pair[0].person.direct(pair[1].person);
    pair.forEach(member => member.chats.push(chat));
  }
  return members;
}
