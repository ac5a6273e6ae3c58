import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import {
  createCard,
  deleteCard,
  listCards,
  orderCards,
  updateCard,
} from './cards';

export function registerWallet({ ctx, handle }: Api): void {
  handle(routes.createCard, ({ userId, body }) =>
    transact(ctx, tx => createCard(tx, userId, body)),
  );

  handle(routes.listCards, async ({ userId }) => ({
    cards: await listCards(ctx.db, userId),
  }));

  handle(routes.orderCards, ({ userId, body }) =>
    transact(ctx, tx => orderCards(tx, userId, body.ids)),
  );

  handle(routes.updateCard, ({ userId, params, body }) =>
    transact(ctx, tx => updateCard(tx, userId, params.id, body)),
  );

  handle(routes.deleteCard, ({ userId, params }) =>
    transact(ctx, tx => deleteCard(tx, userId, params.id)),
  );
}
