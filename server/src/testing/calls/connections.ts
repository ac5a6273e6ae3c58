import type { World } from '../world';
import { hidden, own } from './kinds';

export function connectionsCalls({ ana, group }: World) {
  const onAna = { params: { userId: ana.id } };
  const guessed = { kind: 'hidden', input: { body: { code: 'guessed' } } };
  return {
    setSharing: hidden(group, { body: { share: true } }),
    getConnections: own(),
    askToConnect: { kind: 'hidden', input: onAna },
    acceptConnection: { kind: 'hidden', input: onAna },
    declineConnection: own(onAna),
    showConnectCode: own(),
    previewConnectCode: guessed,
    redeemConnectCode: guessed,
    removeContact: own(onAna),
    restoreContact: own(onAna),
  };
}
