import { freshPhone } from '../server';
import type { World } from '../world';
import { forHosts, hidden, open, own } from './kinds';

export function hostCalls({ ben, invitation, newcomer }: World) {
  const onBen = { params: { userId: ben.id } };
  const guess = { token: 'x'.repeat(79), retryKey: 'k'.repeat(32) };
  const newPerson = { ...guess, phone: freshPhone(), displayName: 'New' };
  return {
    getNews: own(),
    createInvitation: own({ body: { name: 'New', chatIds: [] } }),
    listInvitations: own(),
    revokeInvitation: hidden(invitation),
    acceptInvitation: { kind: 'hidden', input: { body: guess } },
    previewLink: open(guess),
    requestInvitedCode: open(newPerson),
    askHost: open(newPerson),
    redeemInvitation: open({ ...newPerson, code: '000000' }),
    getHostStatus: forHosts(),
    setRegistration: forHosts({ body: { open: true } }),
    listResidents: forHosts(),
    setSuspension: forHosts({ ...onBen, body: { suspended: false } }),
    createSignInLink: forHosts(onBen),
    setResidentNumber: forHosts({ ...onBen, body: { phone: freshPhone() } }),
    listOpenInvitations: forHosts(),
    listNewcomers: forHosts(),
    approveNewcomer: forHosts({ params: { id: newcomer.id } }),
    declineNewcomer: forHosts({ params: { id: newcomer.id } }),
  };
}
