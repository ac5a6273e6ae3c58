import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { holdTurn } from './lifetime';
import { networkOf } from './network';

/** Gives turns to what is no call of the API. Each ends as its answer starts, and so waits for no client. */
export function pacePages({ shares }: Context, http: FastifyInstance): void {
  const endTurn = new WeakMap<FastifyRequest, () => void>();
  http.addHook('preHandler', (request, reply, done) => {
    // A file that is missing comes by again, for the 404 handler.
    if (request.routeOptions.config.isCall || endTurn.has(request)) {
      return done();
    }
    holdTurn(shares.pages, networkOf(request.ip), reply).then(end => {
      endTurn.set(request, end);
      done();
    }, done);
  });
  http.addHook('onSend', (request, _, __, done) => {
    endTurn.get(request)?.();
    done();
  });
}
