import type { Newcomer } from '@kith/protocol';
import { hostApi } from '../../redux/features/invitations/hostApi';
import { useIsHost } from './useIsHost';

/** Those who wait for this user, who are none unless they are a host. */
export function useNewcomers(): Newcomer[] {
  const skip = !useIsHost();
  const { currentData } = hostApi.useListNewcomersQuery(undefined, { skip });
  return currentData?.newcomers ?? [];
}
