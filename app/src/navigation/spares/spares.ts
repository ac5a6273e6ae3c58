// A spare is a conversation that was rendered before anyone opened it.
import { shallowEqual } from 'react-redux';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import { selectDraft } from '../../redux/features/drafts/draftsSlice';
import { selectThread } from '../../redux/features/messages/messageSelectors';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import type { RootState } from '../../redux/state';
import { uuid } from '../../services/device/random';
import { observable } from '../../utils/observable';

export interface ChatRoute {
  key: string;
  name: 'Conversation';
  params: { chatId: string };
}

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

export const newRoute = (chatId: string): ChatRoute => ({
  key: uuid(),
  name: 'Conversation',
  params: { chatId },
});

/** What a conversation reads once, as it mounts. It catches up with all else when it is shown. */
export const selectBasis = (state: RootState, chatId: string): unknown[] => [
  selectChat(state, chatId),
  selectThread(state, chatId),
  selectPendingSends(state, chatId),
  selectDraft(state, chatId),
  new Date().getDate(),
];

/**
 * Has `enter` called with a route for the chat. A spare that is finished and up to
 * date is drawn first, since changing the stack takes longer than that.
 */
export function showChat(
  state: RootState,
  chatId: string,
  enter: (route: ChatRoute) => void,
): void {
  const spare = spares
    .get()
    .find(one => !one.enter && one.route.params.chatId === chatId);
  const ready =
    spare?.element.hasChildNodes() &&
    shallowEqual(spare.basis, selectBasis(state, chatId));
  if (!spare || !ready) return enter(newRoute(chatId));
  dropSpare(spare);
  addSpare({ ...spare, enter: () => enter(spare.route) });
}
