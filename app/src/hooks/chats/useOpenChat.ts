import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { selectDirectChatId } from '../../redux/features/chats/chatSelectors';
import { groupsApi } from '../../redux/features/groups/groupsApi';
import { toastError } from '../prompts';
import { useAppStore } from '../redux';

/** Opens a chat straight over the tabs, so that Back leads to the list and not to a picker. */
export function useOpenChat(): (chatId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    chatId => {
      const stack = navigation.getParent() ?? navigation;
      stack.dispatch(state => {
        const [first] = state.routes;
        const tabs = first?.name === 'Tabs' ? first : { name: 'Tabs' };
        const open = state.routes.find(
          ({ name, params }) =>
            name === 'Conversation' &&
            (params as { chatId: string }).chatId === chatId,
        );
        return CommonActions.reset({
          index: 1,
          routes: [
            tabs,
            open ?? { name: 'Conversation', params: { chatId } },
          ] as never,
        });
      });
    },
    [navigation],
  );
}

/** Opens the chat with a person, and starts it if there is none. */
export function useOpenDirectChat(): (userId: string) => Promise<void> {
  const store = useAppStore();
  const openChat = useOpenChat();
  const [create] = groupsApi.useCreateChatMutation();
  return async userId => {
    const known = selectDirectChatId(store.getState(), userId);
    if (known) return openChat(known);
    const { data, error } = await create({ body: { type: 'direct', userId } });
    return data ? openChat(data.id) : toastError(error);
  };
}
