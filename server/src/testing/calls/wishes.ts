import type { World } from '../world';
import { hidden, own } from './kinds';

export function wishesCalls(world: World) {
  const { bodies } = world;
  return {
    createWish: own({ body: { ...bodies.wish, title: 'Mine' } }),
    listMyWishes: own(),
    listFriendsWishes: own(),
    getWish: hidden(world.wish),
    updateWish: hidden(world.wish, { body: bodies.wish }),
    reserveWish: hidden(world.wish),
    cancelReservation: hidden(world.wish),
    fulfilWish: hidden(world.wish),
    deleteWish: hidden(world.wish),
  };
}
