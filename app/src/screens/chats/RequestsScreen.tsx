import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RequestSummary } from '../../components/chats/AnswerPanel';
import { ChatRow } from '../../components/chats/ChatRow';
import { RequestAnswers } from '../../components/chats/RequestAnswers';
import { ConnectionRequestCard } from '../../components/circle/ConnectionRequestCard';
import { Empty } from '../../components/ui/Empty';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useChat } from '../../hooks/chats/useChat';
import { useConnections } from '../../hooks/circle/useConnections';
import { useAppSelector } from '../../hooks/redux';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { GUTTER, space } from '../../theme';

function Request({ id }: { id: string }): ReactElement | null {
  const navigation = useNavigation();
  const chat = useChat(id);
  if (!chat) return null;
  return (
    <RequestSummary>
      <ChatRow
        chatId={id}
        onOpen={chatId => navigation.navigate('Conversation', { chatId })}
      />
      <RequestAnswers key={id} chat={chat} />
    </RequestSummary>
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const ids = useAppSelector(selectRequestIds);
  const items = [...useConnections().requests, ...ids];
  return (
    <Screen canvas title={t('chats.requests.title')}>
      {items.length === 0 ? (
        <Empty
          icon={Inbox}
          title={t('chats.requests.emptyTitle')}
          text={t('chats.requests.emptyText')}
        />
      ) : (
        <List
          data={items}
          keyExtractor={item =>
            typeof item === 'string' ? item : item.person.id
          }
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Request id={item} />
            ) : (
              <ConnectionRequestCard key={item.person.id} {...item} />
            )
          }
          ListHeaderComponent={
            <Text variant="preview" color="quiet" style={styles.explain}>
              {t('chats.requests.explain')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explain: {
    paddingHorizontal: GUTTER * 2,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
