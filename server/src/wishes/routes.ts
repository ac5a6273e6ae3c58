import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { createWish, deleteWish, updateWish } from './changes';
import { cancelReservation, fulfilWish, reserveWish } from './reservations';
import {
  listFriendsWishes,
  listLostReservations,
  listOwnWishes,
  requireWish,
} from './views';

export function registerWishes({ ctx, handle }: Api): void {
  handle(routes.createWish, ({ userId, body }) =>
    transact(ctx, tx => createWish(tx, userId, body)),
  );

  handle(routes.listMyWishes, async ({ userId }) => ({
    wishes: await listOwnWishes(ctx.db, userId),
  }));

  handle(routes.listFriendsWishes, async ({ userId }) => ({
    wishes: await listFriendsWishes(ctx.db, userId),
    lost: await listLostReservations(ctx.db, userId),
  }));

  handle(routes.getWish, ({ userId, params }) =>
    requireWish(ctx.db, userId, params.id),
  );

  handle(routes.updateWish, ({ userId, params, body }) =>
    transact(ctx, tx => updateWish(tx, userId, params.id, body)),
  );

  handle(routes.deleteWish, ({ userId, params }) =>
    transact(ctx, tx => deleteWish(tx, userId, params.id)),
  );

  handle(routes.reserveWish, ({ userId, params }) =>
    transact(ctx, tx => reserveWish(tx, userId, params.id)),
  );

  handle(routes.cancelReservation, ({ userId, params }) =>
    transact(ctx, tx => cancelReservation(tx, userId, params.id)),
  );

  handle(routes.fulfilWish, ({ userId, params }) =>
    transact(ctx, tx => fulfilWish(tx, userId, params.id)),
  );
}
