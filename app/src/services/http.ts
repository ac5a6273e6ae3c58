import type { Route, RouteInput, RouteResponse } from '@kith/protocol';
import { FailureError, toFailure } from './failure';
import { request, type RequestInput } from './request';

/** A route's `params`, `query` and `body`; nothing for a route that has none. */
export type CallInput<R extends Route> = keyof RouteInput<R> extends never
  ? void
  : RouteInput<R>;

export interface Http {
  /** The server's origin. Empty in a browser. */
  address(): string;
  /** Runs the work with an access token, and once more with a new one if that is refused. */
  authorized<T>(work: (token: string) => Promise<T>): Promise<T>;
  /** Rejects with a FailureError. */
  call<R extends Route>(
    route: R,
    ...input: keyof RouteInput<R> extends never ? [] : [RouteInput<R>]
  ): Promise<RouteResponse<R>>;
}

/** What a call needs of a sign-in. */
interface Tokens {
  address: string;
  signal: AbortSignal;
  current(): Promise<string>;
  renew(refused: string): Promise<string>;
}

interface Source {
  address(): string;
  tokens(): Tokens | null;
}

export function createHttp(source: Source): Http {
  const address = () => source.tokens()?.address ?? source.address();

  async function authorized<T>(
    work: (token: string, tokens: Tokens) => Promise<T>,
  ): Promise<T> {
    const tokens = source.tokens();
    if (!tokens) throw new FailureError('unauthorized');
    const token = await tokens.current();
    try {
      return await work(token, tokens);
    } catch (error) {
      if (toFailure(error).code !== 'unauthorized') throw error;
      return work(await tokens.renew(token), tokens);
    }
  }

  function call<R extends Route>(route: R, ...rest: unknown[]) {
    const input = (rest[0] ?? {}) as RequestInput;
    if (route.auth === 'public') {
      return request(route, input, { address: address() });
    }
    return authorized((token, tokens) =>
      request(route, input, {
        address: tokens.address,
        token,
        signal: tokens.signal,
      }),
    );
  }

  return { address, authorized, call };
}
