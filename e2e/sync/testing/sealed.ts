import { routes } from '@kith/protocol';
import { expect } from 'vitest';
import {
  selectOwnKeys,
  selectStanding,
} from '../../../app/src/redux/features/sealing/sealingSelectors';
import { sealChat } from '../../../app/src/redux/features/sealing/sealingThunks';
import type { Person } from '../../../server/src/testing/client';
import { eventually } from './agreement';
import type { Device } from './device';
import { useWorld } from './world';

type Chat = { id: string };

export const standingOf = (phone: Device, chat: Chat) =>
  selectStanding(phone.state, chat.id);

export const messagesOn = (phone: Device, chat: Chat) =>
  phone.thread(chat).messages.filter(one => one.clientId);

/** Each message's text, or why it does not open. */
export const expectSeen = (
  phone: Device,
  chat: Chat,
  seen: (string | null)[],
) =>
  eventually(() =>
    expect(
      messagesOn(phone, chat).map(one => one.seal?.problem ?? one.text),
    ).toEqual(seen),
  );

export const unlocked = (phone: Device) =>
  eventually(() => expect(selectOwnKeys(phone.state)).toBeDefined());

/** Makes a call as a screen would. */
export const callOn = (
  phone: Device,
  name: keyof typeof routes,
  input?: object,
) => phone.engine.call(routes[name], input, ['chats']) as Promise<any>;

export function useSealedWorld() {
  const world = useWorld();
  async function keyedPhoneOf(person: Person) {
    const phone = await world.phoneOf(person);
    await unlocked(phone);
    return phone;
  }
  return {
    ...world,
    keyedPhoneOf,
    /** Ana, Ben and Cy in a sealed group, open on their phones; and Max, who is not in it. */
    async sealedGroup() {
      const [ana, ben, cy, max] = await world.server.family(
        'Ana',
        'Ben',
        'Cy',
        'Max',
      );
      const [anas, bens, cys, maxs] = await Promise.all(
        [ana, ben, cy, max].map(keyedPhoneOf),
      );
      const chat = await callOn(anas, 'createChat', {
        body: { type: 'group', title: 'Family', memberIds: [ben.id, cy.id] },
      });
      await anas.dispatch(sealChat(chat.id));
      for (const phone of [anas, bens, cys]) {
        await eventually(() =>
          expect(standingOf(phone, chat)?.readerIds).toHaveLength(3),
        );
        await phone.open(chat);
      }
      return { chat, ana, ben, cy, max, anas, bens, cys, maxs };
    },
  };
}
