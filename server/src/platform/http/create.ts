import cookie from '@fastify/cookie';
import { LIMITS } from '@kith/protocol';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  LogController,
} from 'fastify';
import type { Server } from 'node:https';
import type { Context } from '../context';
import { Refusal, refusalFor } from '../refusal';
import { followRenewals, readCertificate } from './certificate';
import { setSecurityHeaders } from './headers';
import { limitTime } from './lifetime';
import { pacePages } from './pacing';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** It takes its turns in `handle`. */
    isCall?: boolean;
    untimed?: boolean;
  }
}

/** Fastify's own refusals, such as broken JSON, take the same shape as ours. */
function translate(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', { message: error.message.slice(0, 200) });
  }
  return refusalFor(error);
}

export async function createHttp(ctx: Context): Promise<FastifyInstance> {
  function refuse(err: FastifyError, _: unknown, reply: FastifyReply): void {
    const { status, body } = translate(err);
    // A caller who leaves while waiting for a turn is no fault of the server.
    const left = err instanceof Refusal && reply.request.raw.socket.destroyed;
    if (status >= 500 && !left) ctx.log.error({ err }, 'A call failed');
    if (body.retryAfter) reply.header('retry-after', body.retryAfter);
    reply.status(status).type('application/json').send({ error: body });
  }

  const { proxy } = ctx.config;
  const https = readCertificate(ctx);
  const http = fastify({
    ...({ https } as object),
    trustProxy: proxy.length > 0 && proxy,
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.publicJsonBytes,
    frameworkErrors: refuse,
  });
  if (https) followRenewals(ctx, http.server as Server);
  http.setErrorHandler(refuse);
  http.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  // It sees to calls that match no route too.
  http.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.untimed) limitTime(reply);
    done();
  });
  pacePages(ctx, http);
  await http.register(cookie);
  setSecurityHeaders(http, ctx.config);
  return http;
}
