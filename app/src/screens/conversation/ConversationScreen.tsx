import { StackActions, useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactElement, useEffect } from 'react';
import { useT } from '../../context/LanguageContext';
import { Conversation } from '../../components/conversation/Conversation';
import { NotLoaded } from '../../components/conversation/NotLoaded';
import { Empty } from '../../components/ui/Empty';
import { Screen } from '../../components/ui/Screen';
import { useChat } from '../../hooks/chats/useChat';
import { useIsGone } from '../../hooks/conversation/useIsGone';
import { usePauseOnLeaving } from '../../hooks/media/useVoiceNote';
import { useAppDispatch } from '../../hooks/redux';
import { openChat } from '../../redux/features/messages/messageThunks';
import type { ScreenProps } from '../../types/routes';

export function ConversationScreen({
  route,
}: ScreenProps<'Conversation'>): ReactElement {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { chatId, seq } = route.params;
  const chat = useChat(chatId);
  const gone = useIsGone(chatId);
  useEffect(() => dispatch(openChat(chatId)), [dispatch, chatId]);
  usePauseOnLeaving(chatId);

  if (chat) {
    // The seq may come from a mistyped address.
    const asked = Number.isInteger(seq) && seq! > 0 ? seq : undefined;
    return <Conversation key={chatId} chat={chat} seq={asked} />;
  }
  return (
    <Screen title="">
      {gone ? (
        <Empty
          icon={MessageCircleOff}
          title={t('chats.goneTitle')}
          text={t('chats.goneText')}
          action={{
            title: t('chats.toChats'),
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs')),
          }}
        />
      ) : (
        <NotLoaded chatId={chatId} />
      )}
    </Screen>
  );
}
