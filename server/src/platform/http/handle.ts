import type { Route, RouteRequest, RouteResponse } from '@kith/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Context } from '../context';
import type { Caller } from '../realtime';
import { parseInput, Refusal } from '../refusal';
import { actFor } from '../signedIn';
import {
  callerOfAccessToken,
  callerOfDownloadToken,
  DOWNLOAD_COOKIE,
} from '../tokens';

export type Call<R extends Route> = RouteRequest<R> &
  (R extends { auth: 'public' } ? unknown : Caller) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** A route with no response schema answers 204, unless its handler returns a stream or the reply. */
type Answer<R extends Route> = R extends { response: unknown }
  ? RouteResponse<R>
  : unknown;

/** What a feature is given to offer its calls. */
export interface Api {
  ctx: Context;
  http: FastifyInstance;
  handle<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<Answer<R>>,
  ): void;
}

async function authenticate(
  ctx: Context,
  request: FastifyRequest,
  auth?: Route['auth'],
): Promise<Caller> {
  const bearer = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '');
  const cookie = auth === 'download' && request.cookies[DOWNLOAD_COOKIE];
  const caller =
    !bearer && cookie
      ? await callerOfDownloadToken(ctx, cookie)
      : await callerOfAccessToken(ctx, bearer?.[1] ?? '');
  await ctx.throttle.require('calls', caller.userId);
  return caller;
}

function parseParams(schema: v.GenericSchema, params: unknown): unknown {
  const result = v.safeParse(schema, params);
  if (!result.success) throw new Refusal('not_found');
  return result.output;
}

export function createApi(ctx: Context, http: FastifyInstance): Api {
  const callers = new WeakMap<FastifyRequest, Caller>();
  return {
    ctx,
    http,
    handle(route, handler) {
      http.route({
        method: route.method,
        url: route.path,
        // Before the body is read, so that a stranger's costs nothing.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          if (route.auth === 'public') return;
          callers.set(request, await authenticate(ctx, request, route.auth));
        },
        async handler(request, reply) {
          const caller = callers.get(request);
          const answer = await actFor(ctx.db, caller, () =>
            handler({
              ...caller,
              params: route.params && parseParams(route.params, request.params),
              query: route.query && parseInput(route.query, request.query),
              body: route.body && parseInput(route.body, request.body ?? {}),
              request,
              reply,
            } as never),
          );
          return answer === undefined && !reply.sent
            ? reply.status(204).send()
            : answer;
        },
      });
    },
  };
}
