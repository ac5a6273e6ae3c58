import {
  LIMITS,
  type Route,
  type RouteRequest,
  type RouteResponse,
} from '@kith/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import * as v from 'valibot';
import type { Context } from '../context';
import { jsonOf, type WithPages } from '../pages';
import type { Caller } from '../realtime';
import { parseInput, Refusal } from '../refusal';
import { actFor } from '../signedIn';
import {
  callerOfAccessToken,
  callerOfDownloadToken,
  DOWNLOAD_COOKIE,
} from '../tokens';
import { streamOf } from '../turns';
import { endOf, holdTurn } from './lifetime';
import { networkOf } from './network';

export type Call<R extends Route> = RouteRequest<R> &
  (R extends { auth: 'public' } ? unknown : Caller) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** A route with no response schema answers 204, unless its handler returns a stream or the reply. */
type Answer<R extends Route> = R extends { response: unknown }
  ? WithPages<RouteResponse<R>>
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
  const caller = await ctx.shares.arrivals.run(networkOf(request.ip), () =>
    !bearer && cookie
      ? callerOfDownloadToken(ctx, cookie)
      : callerOfAccessToken(ctx, bearer?.[1] ?? ''),
  );
  await ctx.throttle.require('calls', caller.userId);
  return caller;
}

function parseParams(schema: v.GenericSchema, params: unknown): unknown {
  const result = v.safeParse(schema, params);
  if (!result.success) throw new Refusal('not_found');
  return result.output;
}

export function createApi(ctx: Context, http: FastifyInstance): Api {
  const { calls, transfers, work, codes } = ctx.shares;
  const callers = new WeakMap<FastifyRequest, Caller>();

  /** Callers who are not signed in take turns by their address. */
  const inTurn = <T>(
    request: FastifyRequest,
    job: () => T | Promise<T>,
    signal?: AbortSignal,
    turns = work,
  ): Promise<T> =>
    turns.run(
      callers.get(request)?.userId ?? networkOf(request.ip),
      job,
      signal,
    );

  const asCaller = <T>(request: FastifyRequest, job: () => Promise<T>) =>
    actFor(ctx.db, callers.get(request), job);

  function bodyOf(answer: unknown, reply: FastifyReply): string | Readable {
    const { request } = reply;
    reply.type('application/json; charset=utf-8');
    const json = jsonOf(answer);
    if (typeof json === 'string') return json;
    return streamOf(json, page =>
      inTurn(request, () => asCaller(request, page), endOf(reply)),
    );
  }

  function send(route: Route, answer: unknown, reply: FastifyReply): void {
    if (reply.sent) return;
    // A paused player that is cut off asks for the rest by range when it goes on.
    reply.request.raw.setTimeout(LIMITS.unreadAnswerMs);
    if (answer === undefined) reply.status(204).send();
    else reply.send(route.response ? bodyOf(answer, reply) : answer);
  }

  // Many clients name the JSON type on every call, also on those with no body.
  const parseJson = promisify(http.getDefaultJsonParser('error', 'error'));
  http.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    async (request: FastifyRequest, text: string) =>
      text ? inTurn(request, () => parseJson(request, text)) : undefined,
  );

  return {
    ctx,
    http,
    handle(route, handler) {
      const isTransfer = route.upload ?? route.auth === 'download';
      const isPublic = route.auth === 'public';
      const turns = route.sendsCode ? codes : work;
      http.route({
        method: route.method,
        url: route.path,
        bodyLimit: isPublic ? LIMITS.publicJsonBytes : LIMITS.jsonBytes,
        config: { isCall: true, untimed: isTransfer },
        // Before the body is read, so that it costs nothing until it has a turn.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          if (isPublic) return;
          const caller = await authenticate(ctx, request, route.auth);
          callers.set(request, caller);
          await holdTurn(isTransfer ? transfers : calls, caller.userId, reply);
        },
        async handler(request, reply) {
          const respond = (): Promise<void> =>
            asCaller(request, async () => {
              const answer = await handler({
                ...callers.get(request),
                params:
                  route.params && parseParams(route.params, request.params),
                query: route.query && parseInput(route.query, request.query),
                body: route.body && parseInput(route.body, request.body ?? {}),
                request,
                reply,
              } as never);
              send(route, answer, reply);
            });
          await (isTransfer
            ? respond()
            : inTurn(request, respond, endOf(reply), turns));
          return reply;
        },
      });
    },
  };
}
