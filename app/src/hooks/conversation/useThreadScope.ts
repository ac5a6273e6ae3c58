import type { Message } from '@kith/protocol';
import { createContext, useContext } from 'react';
import type { ThreadMessage } from '../../redux/features/conversation/rows';

/** What every bubble of a chat shares. It seldom changes, so bubbles seldom render again. */
export interface ThreadScope {
  myId: string;
  group: boolean;
  /** In a request, links cannot be tapped and no media loads unasked. */
  request: boolean;
  canWrite: boolean;
  swipes: boolean;
  openMenu(item: ThreadMessage): void;
  showReactors(message: Message): void;
  quote(message: Message): void;
  jumpTo(seq: number): void;
}

export const ThreadScopeContext = createContext<ThreadScope | null>(null);

export const useThreadScope = (): ThreadScope =>
  useContext(ThreadScopeContext)!;
