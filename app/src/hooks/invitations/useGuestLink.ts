import { useMemo, useSyncExternalStore } from 'react';
import { incomingLinks } from '../../services/device/incomingLinks';
import { type Asked, asked } from '../../services/joining';
import { type JoinLink, joinLinkIn } from '../../utils/chats/inviteLinks';

export const useAsked = (): Asked | null =>
  useSyncExternalStore(asked.subscribe, asked.get);

/** The link that brought someone who is signed out: just now, or when they asked a host. */
export function useGuestLink(): JoinLink | null {
  const url = useSyncExternalStore(incomingLinks.watch, incomingLinks.waiting);
  const earlier = useAsked()?.link ?? null;
  return useMemo(() => joinLinkIn(url ?? ''), [url]) ?? earlier;
}
