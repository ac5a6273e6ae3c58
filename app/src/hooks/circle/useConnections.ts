import type { RouteResponse, routes } from '@kith/protocol';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { useServerHasLevel } from '../useServerHasLevel';

type Connections = RouteResponse<typeof routes.getConnections>;

const NONE: Connections = { requests: [], askedIds: [], removedIds: [] };

/** Who asks to connect, and whom the user has asked or removed. */
export function useConnections(): Connections {
  const skip = !useServerHasLevel(2);
  return (
    connectionsApi.useGetConnectionsQuery(undefined, { skip }).data ?? NONE
  );
}
