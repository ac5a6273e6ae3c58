import { routes } from '@kith/protocol';
import { FailureError } from './failure';
import { request } from './request';

// React Native's URL accepts most junk, so the address is matched by hand.
const ADDRESS =
  /^(?:(https?):\/\/)?([^\s/\\@?#:[\]]+|\[[\da-f:.]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

/** The origin in an address as people type or paste it. */
export function parseServerAddress(
  text: string,
  allowsPlainHttp: boolean,
): string {
  const match = ADDRESS.exec(text.trim().toLowerCase());
  if (!match) throw new FailureError('invalid_address');
  const [, scheme = 'https', host, port = ''] = match;
  if (scheme === 'http' && !allowsPlainHttp) {
    throw new FailureError('insecure_address');
  }
  return `${scheme}://${host}${port}`;
}

export async function requireKithAt(address: string): Promise<void> {
  const answer = await request(routes.getSettings, {}, { address }).catch(
    () => null,
  );
  if (!answer?.codeDelivery) throw new FailureError('invalid_address');
}
