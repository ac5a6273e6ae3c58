import type { CountryCode, Message } from '@kith/protocol';
import { createContext, useContext } from 'react';
import type {
  RunPlace,
  ThreadMessage,
} from '../../redux/features/conversation/rows';

/** Where and how a bubble stands in the window. */
export interface BubblePlace extends RunPlace {
  own: boolean;
  frame: { x: number; y: number; width: number; height: number };
}

/** What every bubble of a chat shares. It seldom changes, so bubbles seldom render again. */
export interface ThreadScope {
  myId: string;
  /** Where a phone number with no country code is taken to be. */
  region: CountryCode | undefined;
  group: boolean;
  /** In a request, links cannot be tapped and no media loads unasked. */
  request: boolean;
  /** To react and vote. Where only admins post, posting takes more. */
  canWrite: boolean;
  canPost: boolean;
  swipes: boolean;
  openMenu(item: ThreadMessage, place: BubblePlace): void;
  showReactors(message: Message): void;
  showVoters(messageId: string): void;
  quote(message: Message): void;
  jumpTo(seq: number): void;
}

export const ThreadScopeContext = createContext<ThreadScope | null>(null);

export const useThreadScope = (): ThreadScope =>
  useContext(ThreadScopeContext)!;
