import { AT_ONCE, routes } from '@kith/protocol';
import { wordingFor } from '@kith/protocol/export';
import { Readable } from 'node:stream';
import { clearCookies } from '../accounts/cookies';
import { checkAllowance, spend } from '../platform/allowance';
import type { Api } from '../platform/http/handle';
import { endOf, holdTurn } from '../platform/http/lifetime';
import { whileSignedIn } from '../platform/signedIn';
import { every, HOUR_MS, isoTime } from '../platform/time';
import { transact } from '../platform/transaction';
import { Turns } from '../platform/turns';
import { deleteAccount } from './deletion';
import { zipOf } from './export/archive';
import { exportEntries } from './export/entries';
import { purge } from './purge';

export function registerLifecycle({ ctx, handle }: Api): void {
  handle(routes.deleteMe, async ({ userId, reply }) => {
    await transact(ctx, tx => deleteAccount(tx, userId));
    clearCookies(reply);
  });

  const exports = new Turns({
    each: AT_ONCE.exports,
    waiting: AT_ONCE.exportsWaiting,
  });
  handle(routes.exportMe, async call => {
    const { userId, sessionId, query, request, reply } = call;
    const cost = { limit: 'exports', key: userId } as const;
    // A HEAD tells, for nothing, whether the download would be refused.
    if (request.method === 'HEAD') {
      await transact(ctx, tx => checkAllowance(tx, cost));
      return Readable.from([]);
    }
    await holdTurn(exports, userId, reply);
    await transact(ctx, tx => spend(tx, cost));
    const name = `kith-${isoTime(ctx.now()).slice(0, 10)}.zip`;
    reply.type('application/zip');
    reply.header('content-disposition', `attachment; filename="${name}"`);
    const zip = zipOf(exportEntries(ctx, userId, wordingFor(query)), job =>
      ctx.shares.work.run(userId, job, endOf(reply)),
    );
    return whileSignedIn(ctx.db, sessionId, zip);
  });

  // At start too, for a server that never stays up for an hour.
  const closing = new AbortController();
  const first = purge(ctx, closing.signal);
  ctx.onClose(() => first);
  every(ctx, HOUR_MS, () => purge(ctx, closing.signal));
  ctx.onClose(() => closing.abort());
}
