import type { World } from '../world';
import { hidden, open } from './kinds';

export function deviceLinksCalls({ deviceLink }: World) {
  const guessed = { secret: `${deviceLink.id}.guessed` };
  return {
    startLink: open({ deviceName: 'Pad', commitment: 'hash' }),
    pollLink: open({ ...guessed, reveal: 'key' }),
    finishLink: open(guessed),
    claimLink: { kind: 'hidden', input: { body: { code: 'AAAA-AAAA' } } },
    getLink: hidden(deviceLink),
    confirmLink: hidden(deviceLink, { body: { box: 'keys' } }),
    declineLink: hidden(deviceLink),
  };
}
