import { routes } from '@kith/protocol';
import { api } from '../../api';
import { lookingIn } from '../sealing/looking';
import { type Place, type SearchPage, START, type Wanted } from './searchPage';

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.infiniteQuery<SearchPage, Wanted, Place>({
      infiniteQueryOptions: {
        initialPageParam: START,
        getNextPageParam: page => page.next,
      },
      queryFn: ({ queryArg: wanted, pageParam: place }, { extra }) =>
        lookingIn<SearchPage>(extra, wanted.chatId, {
          async onServer({ http }) {
            const query = { ...wanted, cursor: place.cursor ?? undefined };
            const { results, nextCursor: cursor } = await http.call(
              routes.search,
              { query },
            );
            return { results, next: cursor ? { ...START, cursor } : null };
          },
          onDevice: async (context, sealer) =>
            (await import('./sealedSearch')).searchSealed(
              context,
              sealer,
              wanted,
              place,
            ),
        }),
      // A result can be edited or deleted at any time, so none is kept.
      keepUnusedDataFor: 0,
    }),
  }),
});
