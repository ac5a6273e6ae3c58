import { upload } from '../../server/src/media/testing/uploads';
import type { Person } from '../../server/src/testing/client';

const MINUTE = 60_000;

export interface Clock {
  behindMs: number;
}

type Chat = { id: string };
/** Who writes, what, and the emoji that others give it. */
type Line = [Person, string | object, ...[Person, string][]];

/** Plays scenes on the server, in the order of time. */
export class Story {
  private readonly members = new Map<string, Person[]>();

  constructor(
    private readonly clock: Clock,
    private readonly people: Person[],
  ) {}

  minutesAgo(minutes: number): void {
    // Their sockets' tokens have run out meanwhile.
    for (const one of this.people) one.close();
    this.clock.behindMs = minutes * MINUTE;
  }

  daysAgo(days: number, hour: number, minute: number): void {
    const then = new Date();
    then.setDate(then.getDate() - days);
    this.minutesAgo((Date.now() - then.setHours(hour, minute)) / MINUTE);
  }

  async direct(one: Person, other: Person): Promise<Chat> {
    const chat = await one.direct(other);
    this.members.set(chat.id, [one, other]);
    return chat;
  }

  async group(
    title: string,
    members: Person[],
    picture?: Promise<Buffer>,
  ): Promise<Chat> {
    const [founder, ...others] = members;
    const memberIds = others.map(one => one.id);
    const photoId = picture && (await uploadPhoto(founder, picture));
    const chat = await founder.call('createChat', {
      body: { type: 'group', title, memberIds, photoId },
    });
    for (const one of members) {
      await one.call('setSharing', { params: chat, body: { share: true } });
    }
    this.members.set(chat.id, members);
    return chat;
  }

  /** A minute passes with each line. Answers the messages, which nobody has read. */
  async write(chat: Chat, ...lines: Line[]) {
    const messages = [];
    for (const [who, content, ...reactions] of lines) {
      this.clock.behindMs -= MINUTE;
      const message = await who.say(chat, content);
      for (const [other, emoji] of reactions) {
        await other.call('react', { params: message, body: { emoji } });
      }
      messages.push(message);
    }
    return messages;
  }

  /** The same, and everyone reads them. */
  async talk(chat: Chat, ...lines: Line[]) {
    const messages = await this.write(chat, ...lines);
    const last = messages.at(-1);
    const readers = this.members.get(chat.id)!;
    await Promise.all(readers.map(one => one.read(last)));
    return messages;
  }
}

export const uploadPhoto = async (
  who: Person,
  picture: Promise<Buffer>,
): Promise<string> =>
  (await upload(who, 'photo', await picture, 'photo.jpg')).id;

/** A message's content. */
export async function photos(
  who: Person,
  pictures: Promise<Buffer>[],
  text?: string,
) {
  const attachmentIds = [];
  for (const one of pictures) attachmentIds.push(await uploadPhoto(who, one));
  return { attachmentIds, text };
}
