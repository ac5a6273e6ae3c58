import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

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
