import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const CIRCLE: Topic[] = ['circle'];

/** The ways into the Circle that need no typed number, and the way out. */
export const connectionsApi = api.injectEndpoints({
  endpoints: build => ({
    setSharing: mutation(build, routes.setSharing, CIRCLE),
    getConnections: query(build, routes.getConnections, CIRCLE, { keep: true }),
    askToConnect: mutation(build, routes.askToConnect, CIRCLE),
    acceptConnection: mutation(build, routes.acceptConnection, CIRCLE),
    declineConnection: mutation(build, routes.declineConnection, CIRCLE),
    showConnectCode: query(build, routes.showConnectCode, CIRCLE),
    previewConnectCode: query(build, routes.previewConnectCode),
    redeemConnectCode: mutation(build, routes.redeemConnectCode, CIRCLE),
    removeContact: mutation(build, routes.removeContact, CIRCLE),
    restoreContact: mutation(build, routes.restoreContact, CIRCLE),
  }),
});
