import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatList } from '../../components/chats/ChatList';
import { ConnectionStrip } from '../../components/chats/ConnectionStrip';
import { RequestsRow } from '../../components/chats/RequestsRow';
import { SearchPill } from '../../components/chats/SearchPill';
import { StrandedSends } from '../../components/chats/StrandedSends';
import { NotificationOffer } from '../../components/notifications/NotificationOffer';
import { Empty } from '../../components/ui/Empty';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAppSelector } from '../../hooks/redux';
import {
  selectChatIds,
  selectChatsLoaded,
} from '../../redux/features/chats/chatSelectors';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChats = useAppSelector(state => selectChatIds(state).length > 0);
  const loaded = useAppSelector(selectChatsLoaded);
  const newChat = (): void => navigation.navigate('StartChat');
  const empty = loaded ? (
    <Empty
      icon={MessageCircle}
      title={t('chats.emptyTitle')}
      text={t('chats.emptyText')}
      action={{ title: t('chats.start'), onPress: newChat }}
    />
  ) : (
    <Skeleton />
  );
  return (
    <Screen
      tab
      title={t('common.tabs.Chats')}
      actions={
        <>
          <IconButton
            icon={Settings}
            disc="canvas"
            label={t('chats.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            icon={SquarePen}
            disc="canvas"
            label={t('chats.newChat')}
            onPress={newChat}
          />
        </>
      }
    >
      <SearchPill onPress={() => navigation.navigate('FindMessages', {})} />
      <ConnectionStrip />
      <ChatList
        header={
          <>
            {hasChats && <NotificationOffer />}
            <StrandedSends />
            <RequestsRow />
          </>
        }
        empty={empty}
      />
    </Screen>
  );
}
