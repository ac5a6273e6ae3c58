import {
  CommonActions,
  NavigationContainerRefContext,
  PreventRemoveContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import { selectDirectChatId } from '../../redux/features/chats/chatSelectors';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { toastError } from '../prompts';
import { useAppStore } from '../redux';
import { useSteady } from '../useSteady';
import { type ChatRoute, newRoute } from './chatRoute';
import { showChat } from './showChat';

/** Opens a chat straight over the tabs, so that Back leads to the list and not to a picker. */
export function useGoToChat(): (chatId: string) => void {
  // Not useNavigation: beside a wide window's screens, the list belongs to no navigator.
  const root = useContext(NavigationContainerRefContext);
  const store = useAppStore();
  const guards = useContext(PreventRemoveContext)?.preventedRoutes ?? {};
  return useSteady((chatId: string) => {
    if (!root) return;
    function enter(chat: ChatRoute): void {
      const state = root!.getRootState();
      const tabs = state.routes.filter(({ name }) => name === 'Tabs');
      // The stack keeps its key, or a browser would add this to its history.
      const reset = CommonActions.reset({
        ...state,
        index: tabs.length,
        routes: [...tabs, chat],
      });
      root!.dispatch({ ...reset, target: state.key });
    }
    const open = (root.getRootState().routes as ChatRoute[]).find(
      ({ name, params }) => name === 'Conversation' && params.chatId === chatId,
    );
    // A screen with unsaved edits asks first, and may stay.
    const guarded = Object.values(guards).some(one => one.preventRemove);
    if (open || guarded) enter(open ?? newRoute(chatId));
    else showChat(store.getState(), chatId, enter);
  });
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
