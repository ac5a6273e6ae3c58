import { type RouteResponse, routes } from '@kith/protocol';
import { toFailure } from '../../../services/failure';
import { api, type Caller } from '../../api';

export const SHARED_KINDS = ['media', 'files', 'links'] as const;
export type SharedKind = (typeof SHARED_KINDS)[number];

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
      queryFn({ queryArg: { chatId, kind }, pageParam }, { extra }) {
        const input = { params: { id: chatId }, query: { kind, ...pageParam } };
        return (extra as Caller).call(routes.listShared, input, []).then(
          data => ({ data: data as Page }),
          error => ({ error: toFailure(error) }),
        );
      },
    }),
  }),
});
