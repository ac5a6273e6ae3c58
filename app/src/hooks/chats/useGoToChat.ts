import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { type ChatRoute, showChat } from '../../navigation/spares/spares';
import { selectDirectChatId } from '../../redux/features/chats/chatSelectors';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { toastError } from '../prompts';
import { useAppStore } from '../redux';

/** Opens a chat straight over the tabs, so that Back leads to the list and not to a picker. */
export function useGoToChat(): (chatId: string) => void {
  // Not useNavigation: beside a wide window's screens, the list belongs to no navigator.
  const root = useContext(NavigationContainerRefContext);
  const store = useAppStore();
  return useCallback(
    chatId => {
      if (!root) return;
      const enter = (chat: ChatRoute): void => {
        const state = root.getRootState();
        const tabs = state.routes.filter(({ name }) => name === 'Tabs');
        // The stack keeps its key, or a browser would add this to its history.
        const reset = CommonActions.reset({
          ...state,
          index: tabs.length,
          routes: [...tabs, chat],
        });
        root.dispatch({ ...reset, target: state.key });
      };
      const open = root
        .getRootState()
        .routes.find(
          (route): route is ChatRoute =>
            route.name === 'Conversation' &&
            (route as ChatRoute).params.chatId === chatId,
        );
      if (open) enter(open);
      else showChat(store.getState(), chatId, enter);
    },
    [root, store],
  );
}

/** Opens the chat with a person, and starts it if there is none. */
export function useOpenDirectChat(): (userId: string) => Promise<void> {
  const store = useAppStore();
  const openChat = useGoToChat();
  const [create] = groupsApi.useCreateChatMutation();
  return async userId => {
    const known = selectDirectChatId(store.getState(), userId);
    if (known) return openChat(known);
    const { data, error } = await create({ body: { type: 'direct', userId } });
    return data ? openChat(data.id) : toastError(error);
  };
}
