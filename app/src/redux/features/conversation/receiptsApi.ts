import { routes } from '@kith/protocol';
import { api, query } from '../../api';

export const receiptsApi = api.injectEndpoints({
  endpoints: build => ({
    listReceipts: query(build, routes.listReceipts, ['chats']),
  }),
});
