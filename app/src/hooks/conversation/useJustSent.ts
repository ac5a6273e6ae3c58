import { useState } from 'react';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';

const JUST_NOW_MS = 1000;

const wasJustQueued = (item: ThreadMessage): boolean =>
  !isStored(item) && Date.now() - Date.parse(item.createdAt) < JUST_NOW_MS;

/** The id of a row's message if it came there from the composer, also once it is stored. */
export function useJustSent(item: ThreadMessage): string | null {
  const queued = wasJustQueued(item) ? item.id : null;
  const [known, setKnown] = useState(queued);
  const id = isStored(item) ? item.clientId : item.id;
  const sent = id === known ? known : queued;
  if (sent !== known) setKnown(sent);
  return sent;
}
