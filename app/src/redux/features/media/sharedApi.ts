import { type RouteResponse, routes } from '@kith/protocol';
import { api } from '../../api';
import { lookingIn } from '../sealing/looking';
import type { SharedKind } from './sharedEntries';

type Page = RouteResponse<typeof routes.listShared>;
type Wanted = { chatId: string; kind: SharedKind };

export const { useSharedInfiniteQuery } = api.injectEndpoints({
  endpoints: build => ({
    shared: build.infiniteQuery<Page, Wanted, { before?: number }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ hasOlder, messages }) =>
          hasOlder ? { before: messages.at(-1)?.seq } : undefined,
      },
      // What was deleted meanwhile must not show again from a cache.
      keepUnusedDataFor: 0,
      queryFn: ({ queryArg: { chatId, kind }, pageParam }, { extra }) =>
        lookingIn(extra, chatId, {
          onServer: ({ http }) =>
            http.call(routes.listShared, {
              params: { id: chatId },
              query: { kind, ...pageParam },
            }),
          onDevice: async (context, sealer) =>
            (await import('./sealedShared')).listShared(
              context,
              sealer,
              chatId,
              kind,
              pageParam.before,
            ),
        }),
    }),
  }),
});
