import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { search } from './search';

export function registerSearch({ ctx, handle }: Api): void {
  handle(routes.search, ({ userId, query }) => search(ctx, userId, query));
}
