import { routes, type RouteResponse } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { api, type Caller } from '../../api';

type Page = RouteResponse<typeof routes.search>;

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<
      Page,
      { q: string; chatId?: string; senderId?: string },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      async queryFn({ queryArg, pageParam }, { extra }) {
        const query = { ...queryArg, cursor: pageParam ?? undefined };
        try {
          return {
            data: (await (extra as Caller).call(
              routes.search,
              { query },
              [],
            )) as Page,
          };
        } catch (error) {
          return { error: toFailure(error) };
        }
      },
      // A result can be edited or deleted at any time, so none is kept.
      keepUnusedDataFor: 0,
    }),
  }),
});
