import { routes } from '@kith/protocol';
import { api, query } from '../../api';

export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    listSavedMessages: query(
      build,
      routes.listSavedMessages,
      ['saved', 'chats', 'blocks'],
      {
        keep: true,
      },
    ),
  }),
});
