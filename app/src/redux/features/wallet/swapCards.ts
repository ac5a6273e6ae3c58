import type { Card } from '@kith/protocol';
import type { AppThunk } from '../../thunk';
import { cardsApi } from './cardsApi';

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
