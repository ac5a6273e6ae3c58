import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChatRow } from '../../components/chats/ChatRow';
import { RequestAnswers } from '../../components/chats/RequestAnswers';
import { Empty } from '../../components/ui/Empty';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { makeStyles } from '../../context/ThemeContext';
import { useChat } from '../../hooks/chats/useChat';
import { useAppSelector } from '../../hooks/redux';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { space } from '../../theme';

function Request({ id }: { id: string }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const chat = useChat(id);
  if (!chat) return null;
  return (
    <View style={styles.request}>
      <ChatRow
        chatId={id}
        onOpen={chatId => navigation.navigate('Conversation', { chatId })}
      />
      <RequestAnswers key={id} chat={chat} />
    </View>
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ids = useAppSelector(selectRequestIds);
  return (
    <Screen title={t('chats.requests.title')}>
      {ids.length === 0 ? (
        <Empty
          icon={Inbox}
          title={t('chats.requests.emptyTitle')}
          text={t('chats.requests.emptyText')}
        />
      ) : (
        <List
          data={ids}
          keyExtractor={id => id}
          renderItem={({ item }) => <Request id={item} />}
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

const useStyles = makeStyles(colors => ({
  explain: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    backgroundColor: colors.canvas,
  },
  request: {
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
