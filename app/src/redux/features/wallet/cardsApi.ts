import { type Card, routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';
import type { AppThunk } from '../../thunk';

const CARDS: Topic[] = ['cards'];

/** Has a write wait for the one before it, where the order of two matters. */
function inTurn<Write extends { queryFn?: (...input: never[]) => unknown }>(
  write: Write,
): Write {
  let last: Promise<unknown> = Promise.resolve();
  const queryFn = (...input: never[]) =>
    (last = last.then(() => write.queryFn?.(...input)));
  return { ...write, queryFn };
}

export const cardsApi = api.injectEndpoints({
  endpoints: build => ({
    listCards: query(build, routes.listCards, CARDS, { keep: true }),
    createCard: mutation(build, routes.createCard, CARDS),
    updateCard: mutation(build, routes.updateCard, CARDS),
    orderCards: inTurn(mutation(build, routes.orderCards, CARDS)),
    deleteCard: mutation(build, routes.deleteCard, CARDS),
  }),
});

/** Puts a card before the one above it. It shows at once, and a failure's refetch takes it back. */
export const swapCards =
  (upper: Card, lower: Card): AppThunk<Promise<unknown>> =>
  dispatch => {
    dispatch(
      cardsApi.util.updateQueryData('listCards', undefined, list => {
        list.cards = list.cards.map(card =>
          card.id === upper.id ? lower : card.id === lower.id ? upper : card,
        );
      }),
    );
    const body = { ids: [lower.id, upper.id] };
    const { initiate } = cardsApi.endpoints.orderCards;
    return dispatch(initiate({ body })).unwrap();
  };
