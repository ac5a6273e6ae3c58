import { StackActions, useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../ui/Empty';

/** In place of a chat that the user left or was removed from. */
export function ChatGone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toChats = StackActions.popTo('Tabs', { screen: 'Chats' });
  return (
    <Empty
      icon={MessageCircleOff}
      title={t('chats.goneTitle')}
      text={t('chats.goneText')}
      action={{
        title: t('chats.toChats'),
        onPress: () => navigation.dispatch(toChats),
      }}
    />
  );
}
