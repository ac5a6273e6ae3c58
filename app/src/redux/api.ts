import {
  routes,
  TOPICS,
  type Route,
  type RouteName,
  type RouteResponse,
  type Topic,
} from '@kith/protocol';
import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
  type EndpointBuilder,
  type MutationDefinition,
  type QueryDefinition,
} from '@reduxjs/toolkit/query/react';
import { isRetryable, toFailure, type Failure } from '../services/failure';
import type { CallInput } from '../services/http';
import {
  answerCached,
  answerDropped,
  selectCachedAnswer,
} from './features/cache/cacheSlice';

/** What endpoints need of the thunks' extra argument. */
export interface Caller {
  /** Makes the call, and brings the rest of the store in line with its effects. */
  call(route: Route, input: unknown, changes: Topic[]): Promise<unknown>;
}

const baseQuery = fakeBaseQuery<Failure>();

/** Server data other than chats and messages. Features inject their endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TOPICS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Base = typeof baseQuery;
type Builder = EndpointBuilder<Base, Topic, 'api'>;
type Outcome<R extends Route> = { data: RouteResponse<R> } | { error: Failure };

async function outcomeOf<R extends Route>(
  route: R,
  input: unknown,
  { extra }: BaseQueryApi,
  changes: Topic[] = [],
): Promise<Outcome<R>> {
  try {
    const data = await (extra as Caller).call(route, input, changes);
    // RTK Query takes undefined for no result at all.
    return { data: (data ?? null) as RouteResponse<R> };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

function refetchSoon(input: unknown, { dispatch, endpoint }: BaseQueryApi) {
  const { initiate } = Reflect.get(api.endpoints, endpoint);
  const options = { subscribe: false, forceRefetch: true };
  setTimeout(() => dispatch(initiate(input, options)), 0);
}

const nameOf = (route: Route) =>
  (Object.keys(routes) as RouteName[]).find(name => routes[name] === route);

/** Answers from the device first, and whenever the server is out of reach. */
async function cachedOutcomeOf<R extends Route>(
  route: R,
  input: unknown,
  context: BaseQueryApi,
  topics: Topic[],
): Promise<Outcome<R>> {
  const key = context.queryCacheKey as string;
  const held = () => selectCachedAnswer(context.getState() as never, key);
  const before = held();
  const copy = before && { data: before.data as RouteResponse<R> };
  if (copy && !context.forced) {
    refetchSoon(input, context);
    return copy;
  }
  const outcome = await outcomeOf(route, input, context);
  if ('data' in outcome) {
    const routeName = (input === undefined && nameOf(route)) || null;
    const missed = Math.max(0, (held()?.missed ?? 0) - (before?.missed ?? 0));
    const answer = { ...outcome, routeName, topics, missed };
    context.dispatch(answerCached({ key, answer }));
  } else if (!isRetryable(outcome.error)) context.dispatch(answerDropped(key));
  else if (copy) return copy;
  return outcome;
}

/** A read that is fetched again when one of its topics changes. `keep` stores it on the device. */
export const query = <R extends Route>(
  build: Builder,
  route: R,
  topics: Topic[] = [],
  { keep = false } = {},
): QueryDefinition<CallInput<R>, Base, Topic, RouteResponse<R>, 'api'> =>
  build.query<RouteResponse<R>, CallInput<R>>({
    queryFn: (input: unknown, context: BaseQueryApi) =>
      keep
        ? cachedOutcomeOf(route, input, context, topics)
        : outcomeOf(route, input, context),
    providesTags: topics,
  } as never);

/** A write that changes these topics. */
export const mutation = <R extends Route>(
  build: Builder,
  route: R,
  topics: Topic[] = [],
): MutationDefinition<CallInput<R>, Base, Topic, RouteResponse<R>, 'api'> =>
  build.mutation<RouteResponse<R>, CallInput<R>>({
    queryFn: (input: unknown, context: BaseQueryApi) =>
      outcomeOf(route, input, context, topics),
    invalidatesTags: topics,
  } as never);
