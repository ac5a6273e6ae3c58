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
    transact(ctx, work => createCard(work, userId, body)),
  );

  handle(routes.listCards, async ({ userId }) => ({
    cards: await listCards(ctx.db, userId),
  }));

  handle(routes.orderCards, ({ userId, body }) =>
    transact(ctx, work => orderCards(work, userId, body.ids)),
  );

  handle(routes.updateCard, ({ userId, params, body }) =>
    transact(ctx, work => updateCard(work, userId, params.id, body)),
  );

  handle(routes.deleteCard, ({ userId, params }) =>
    transact(ctx, work => deleteCard(work, userId, params.id)),
  );
}
