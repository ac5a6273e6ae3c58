import type { RouteName } from '@kith/protocol';
import { once } from 'node:events';
import { request } from 'node:http';
import { Client } from './client';

/** Stands in for the network, to get a call as it would be sent. */
class Recorder extends Client {
  override fetch(path: string, init: RequestInit = {}) {
    const body = init.method === 'GET' ? undefined : (init.body ?? '{}');
    return new Request(this.url + path, { ...init, body }) as any;
  }
}

/**
 * Sends a call's headers, does `meanwhile` once the server has them, and only
 * then sends the body. `early` says that the answer did not wait for it.
 */
export async function callWithBodyHeld(
  client: Client,
  name: RouteName,
  input: object,
  meanwhile: () => Promise<unknown>,
) {
  const call: any = new Recorder(client.url).request(name, input);
  const body = Buffer.from(await call.arrayBuffer());
  const outgoing = request(call.url, {
    method: call.method,
    agent: false,
    headers: {
      ...Object.fromEntries(call.headers),
      authorization: `Bearer ${client.accessToken}`,
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  let answered = false;
  const answer = once(outgoing, 'response').finally(() => (answered = true));
  await once(outgoing, 'continue');
  await client.call('getMe');
  await meanwhile();
  const early = answered;
  if (!early) outgoing.end(body);
  const [{ statusCode: status }] = await answer;
  outgoing.on('error', () => {}).destroy();
  return { status, early };
}
