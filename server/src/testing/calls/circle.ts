import { hashOf } from '../client';
import type { World } from '../world';
import { hidden, own } from './kinds';

export function circleCalls(world: World) {
  const { ana, ben } = world;
  const onBen = { userId: ben.id };
  return {
    matchContacts: own({ body: { hashes: [hashOf(ana.phone)] } }),
    getCircle: own(),
    addNumber: own({ body: { phone: ben.phone, localName: 'Mine' } }),
    removeWaitingNumber: hidden(world.waitingNumber),
    updateContact: {
      kind: 'hidden',
      input: {
        params: { userId: ana.id },
        body: { groupIds: [world.contactGroup.id], archived: true },
      },
    },
    createContactGroup: own({ body: { name: 'Mine' } }),
    updateContactGroup: hidden(world.contactGroup, {
      body: { name: 'Mine', userIds: [ben.id] },
    }),
    deleteContactGroup: hidden(world.contactGroup),
    listBlocks: own(),
    block: own({ params: onBen }),
    unblock: own({ params: onBen }),
  };
}
