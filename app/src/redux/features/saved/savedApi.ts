import { routes } from '@kith/protocol';
import { api, query } from '../../api';

export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    listSaved: query(build, routes.listSaved, ['saved', 'chats', 'blocks'], {
      keep: true,
    }),
  }),
});
