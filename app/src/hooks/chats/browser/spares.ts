// A spare is a conversation that is rendered before it is on the stack.
import { selectChat } from '../../../redux/features/chats/chatSelectors';
import { selectDraft } from '../../../redux/features/drafts/draftsSlice';
import { selectThread } from '../../../redux/features/messages/messageSelectors';
import { selectPendingSends } from '../../../redux/features/outbox/outboxSelectors';
import type { RootState } from '../../../redux/state';
import { observable } from '../../../utils/observable';
import { type ChatRoute, newRoute } from '../chatRoute';

export interface Spare {
  route: ChatRoute;
  basis: unknown[];
  /** What it is rendered into, which is outside the page until it is taken. */
  element: HTMLElement;
  /** Set once it is taken. Puts its route on the stack. */
  enter?(): void;
}

export const spares = observable<Spare[]>([]);

export const hasSpare = (routeKey: string): boolean =>
  spares.get().some(({ route }) => route.key === routeKey);

export function addSpare(spare: Spare): void {
  if (!hasSpare(spare.route.key)) spares.set(all => [...all, spare]);
}

export const dropSpare = (spare: Spare): void =>
  spares.set(all => all.filter(one => one !== spare));

export function newSpare(chatId: string, basis: unknown[]): Spare {
  const element = document.createElement('div');
  element.style.display = 'contents';
  return { route: newRoute(chatId), basis, element };
}

/** What a conversation reads once, as it mounts. It catches up with all else when it is shown. */
export const selectBasis = (state: RootState, chatId: string): unknown[] => [
  selectChat(state, chatId),
  selectThread(state, chatId),
  selectPendingSends(state, chatId),
  selectDraft(state, chatId),
  new Date().getDate(),
];
