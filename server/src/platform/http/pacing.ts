import { AT_ONCE } from '@kith/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Turns } from '../turns';
import { holdTurn } from './lifetime';
import { networkOf } from './network';

const EACH = 4;

/**
 * Gives what is no call of the API, such as the app's files and 404s, turns by
 * address. They queue apart from the calls, so the app loads while the database
 * is away. A turn ends as the answer starts, and so waits for no client.
 */
export function pacePages({ config }: Context, http: FastifyInstance): void {
  const { waiting } = AT_ONCE;
  const turns = new Turns({ each: EACH, waiting, time: config.rates.workMs });
  const endTurn = new WeakMap<FastifyRequest, () => void>();

  http.addHook('preHandler', (request, reply, done) => {
    // A file that is missing comes by again, for the 404 handler.
    if (request.routeOptions.config.isCall || endTurn.has(request)) {
      return done();
    }
    holdTurn(turns, networkOf(request.ip), reply).then(end => {
      endTurn.set(request, end);
      done();
    }, done);
  });
  http.addHook('onSend', (request, _, __, done) => {
    endTurn.get(request)?.();
    done();
  });
}
