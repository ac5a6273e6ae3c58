import type { RootState } from '../../redux/state';
import { type ChatRoute, newRoute } from './chatRoute';

/** Has `enter` called with a route for the chat, which it must put on the stack. */
export function showChat(
  _state: RootState,
  chatId: string,
  enter: (route: ChatRoute) => void,
): void {
  enter(newRoute(chatId));
}
