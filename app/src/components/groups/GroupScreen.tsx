import type { Chat } from '@kith/protocol';
import { StackActions, useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../hooks/chats/useChat';
import { useAppSelector } from '../../hooks/redux';
import { selectChatsLoaded } from '../../redux/features/chats/chatSelectors';
import { Empty } from '../ui/Empty';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  chatId: string;
  title: string;
  children(chat: Chat): ReactNode;
}

/** A screen about a group, which the user can lose at any moment. */
export function GroupScreen({ chatId, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useChat(chatId);
  const loaded = useAppSelector(selectChatsLoaded);
  const missing = loaded ? (
    <Empty
      icon={MessageCircleOff}
      title={t('chats.goneTitle')}
      text={t('chats.goneText')}
      action={{
        title: t('chats.toChats'),
        onPress: () => navigation.dispatch(StackActions.popToTop()),
      }}
    />
  ) : (
    <Skeleton />
  );
  return (
    <Screen title={title}>
      {chat?.type === 'group' ? children(chat) : missing}
    </Screen>
  );
}
