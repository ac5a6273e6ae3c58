import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const CARDS: Topic[] = ['cards'];

export const cardsApi = api.injectEndpoints({
  endpoints: build => ({
    listCards: query(build, routes.listCards, CARDS, { keep: true }),
    createCard: mutation(build, routes.createCard, CARDS),
    updateCard: mutation(build, routes.updateCard, CARDS),
    orderCards: mutation(build, routes.orderCards, CARDS),
    deleteCard: mutation(build, routes.deleteCard, CARDS),
  }),
});
