import type { World } from '../world';
import { hidden, own } from './kinds';

export function walletCalls(world: World) {
  const { bodies } = world;
  return {
    createCard: own({ body: { ...bodies.card, name: 'Mine' } }),
    listCards: own(),
    orderCards: hidden(world.card, { body: { ids: [world.card.id] } }),
    updateCard: hidden(world.card, { body: bodies.card }),
    deleteCard: hidden(world.card),
  };
}
