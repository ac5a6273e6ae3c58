import type { Message } from '@kith/protocol';

export interface Wanted {
  q: string;
  chatId?: string;
  senderId?: string;
}

/** How far a search has come. */
export interface Place {
  /** The server's. Null at its end. */
  cursor?: string | null;
  /** The server's hits that a sealed chat may yet have newer ones than. */
  waiting: Message[];
  /** By sealed chat, the seq of its last hit. */
  before: Record<string, number>;
}

export const START: Place = { waiting: [], before: {} };

export interface SearchPage {
  results: Message[];
  next: Place | null;
}
