import type { RouteResponse, routes } from '@kith/protocol';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { useServerHasLevel } from '../useServerHasLevel';

type News = RouteResponse<typeof routes.getNews>;

const NONE: News = { news: [], applications: [] };

export function useNews(): News {
  const skip = !useServerHasLevel(2);
  return invitationsApi.useGetNewsQuery(undefined, { skip }).data ?? NONE;
}
