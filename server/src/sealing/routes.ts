import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { keysOf, ownKeys, registerKeys, updateOwnKeys } from './accountKeys';
import { addRoster, listRosters } from './rosters';

export function registerSealing({ ctx, handle }: Api): void {
  handle(routes.getOwnKeys, caller => ownKeys(ctx.db, caller));

  handle(routes.registerKeys, call =>
    transact(ctx, tx => registerKeys(tx, call, call.body)),
  );

  handle(routes.updateOwnKeys, call =>
    transact(ctx, tx => updateOwnKeys(tx, call, call.body)),
  );

  handle(routes.lookUpKeys, async ({ userId, body }) => ({
    people: await keysOf(ctx.db, body.ids, userId),
  }));

  handle(routes.listRosters, ({ userId, params, query }) =>
    listRosters(ctx.db, userId, params.id, query.after),
  );

  handle(routes.addRoster, ({ userId, params, body }) =>
    transact(ctx, tx => addRoster(tx, userId, params.id, body)),
  );
}
