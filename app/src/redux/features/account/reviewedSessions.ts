import type { Session } from '@kith/protocol';
import { keptValue } from '../kept/keptSlice';

/** Sign-ins that this device has shown in its list, or has let in itself. */
export const reviewedSessions = keptValue<string[]>('reviewedSessions', []);

/** A sign-in that came after this device's own, even while it was offline. */
export function unreviewedSession(
  sessions: Session[],
  reviewedIds: string[],
): Session | undefined {
  const own = sessions.find(session => session.current);
  return (
    own &&
    sessions.find(
      ({ id, createdAt }) =>
        createdAt > own.createdAt && !reviewedIds.includes(id),
    )
  );
}
