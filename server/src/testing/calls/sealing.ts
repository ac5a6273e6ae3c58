import { identityOf } from '../../sealing/testing/pretend';
import type { World } from '../world';
import { hidden, own } from './kinds';

export function sealingCalls({ ana, group, message }: World) {
  const identity = identityOf('a');
  const roster = {
    id: 'id',
    previousId: null,
    sealedAfter: 0,
    signerId: ana.id,
    members: [{ userId: ana.id, identity }],
    addedIds: [],
    keyCommitment: 'key',
    signature: 'signature',
  };
  const envelope = { keyId: 'id', box: 'box' };
  return {
    getOwnKeys: own(),
    registerKeys: own({ body: { identity, replaces: null } }),
    updateOwnKeys: own({ body: { identity, backup: 'backup' } }),
    lookUpKeys: own({ body: { ids: [ana.id] } }),
    listRosters: hidden(group),
    addRoster: hidden(group, { body: { roster, boxes: ['box'] } }),
    changeSealed: hidden(message, { body: { purpose: 'reaction', envelope } }),
  };
}
