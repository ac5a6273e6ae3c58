import { shallowEqual } from 'react-redux';
import {
  addSpare,
  dropSpare,
  newSpare,
  selectBasis,
  spares,
} from './browser/spares';
import type * as Phone from './showChat';

// The chat is drawn first, so that it does not wait for the stack to change.
export const showChat: typeof Phone.showChat = (state, chatId, enter) => {
  const basis = selectBasis(state, chatId);
  const spare =
    spares
      .get()
      .find(
        one =>
          !one.enter &&
          one.route.params.chatId === chatId &&
          shallowEqual(one.basis, basis),
      ) ?? newSpare(chatId, basis);
  dropSpare(spare);
  addSpare({ ...spare, enter: () => enter(spare.route) });
};
