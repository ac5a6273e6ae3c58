import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const WISHES: Topic[] = ['wishes'];
const KEEP = { keep: true };

export const wishesApi = api.injectEndpoints({
  endpoints: build => ({
    listMyWishes: query(build, routes.listMyWishes, WISHES, KEEP),
    listFriendsWishes: query(build, routes.listFriendsWishes, WISHES, KEEP),
    getWish: query(build, routes.getWish, WISHES, KEEP),
    createWish: mutation(build, routes.createWish, WISHES),
    updateWish: mutation(build, routes.updateWish, WISHES),
    deleteWish: mutation(build, routes.deleteWish, WISHES),
    reserveWish: mutation(build, routes.reserveWish, WISHES),
    cancelReservation: mutation(build, routes.cancelReservation, WISHES),
    fulfilWish: mutation(build, routes.fulfilWish, WISHES),
  }),
});
