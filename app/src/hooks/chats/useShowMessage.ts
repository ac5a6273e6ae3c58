import type { MessageKey } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';

/** Opens a chat at a message. If that chat is already under this screen, it goes back there. */
export function useShowMessage(): (message: MessageKey) => void {
  const navigation = useNavigation();
  return ({ chatId, seq }) => {
    const under = navigation
      .getState()
      ?.routes.findLast(({ name }) => name === 'Conversation');
    const pop = (under?.params as { chatId?: string })?.chatId === chatId;
    navigation.navigate('Conversation', { chatId, seq }, { pop });
  };
}
