import type { Message } from '@kith/protocol';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import type { MessageSearch } from '../../hooks/search/useMessageSearch';
import { errorText } from '../../i18n/errorText';
import { space } from '../../theme';
import { excerptOf } from '../../utils/search/excerpt';
import { ChatRow } from '../chats/ChatRow';
import { MessageLine } from '../chats/MessageLine';
import { Empty } from '../ui/Empty';
import { List } from '../ui/List';
import { Failed } from '../ui/Loaded';
import { NoticeStrip } from '../ui/NoticeStrip';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

function MessageResult({
  message,
  query,
}: {
  message: Message;
  query: string;
}): ReactElement {
  return (
    <MessageLine message={message}>
      {excerptOf(message, query).map(({ text, match }, at) =>
        match ? (
          <Text key={at} variant="preview" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </MessageLine>
  );
}

/** What follows the results so far: more on their way, a failure, or word that there are none. */
function Footer({ search }: { search: MessageSearch }): ReactElement | null {
  const { t } = useTranslation();
  if (search.loading) {
    return <Spinner style={styles.footer} />;
  }
  if (search.error) {
    return (
      <NoticeStrip
        text={errorText(search.error)}
        action={{ title: t('common.retry'), onPress: search.retry }}
      />
    );
  }
  if (search.messages.length > 0) return null;
  return (
    <Text color="quiet" center style={styles.footer}>
      {t('search.noMessages')}
    </Text>
  );
}

export function SearchResults({
  search,
  chatIds,
}: {
  search: MessageSearch;
  chatIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const openChat = useGoToChat();
  const { query, messages, loading, error } = search;
  if (messages.length === 0 && chatIds.length === 0) {
    if (loading) return <Skeleton />;
    if (error) return <Failed error={error} onRetry={search.retry} />;
    return (
      <Empty
        icon={SearchX}
        title={t('search.noneTitle')}
        text={t('search.noneText', { query })}
      />
    );
  }
  const chats = chatIds.length > 0 && (
    <>
      <SectionTitle>{t('search.chats')}</SectionTitle>
      {chatIds.map(id => (
        <ChatRow key={id} chatId={id} onOpen={openChat} />
      ))}
      <SectionTitle>{t('search.messages')}</SectionTitle>
    </>
  );
  return (
    <List
      key={query}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={({ item }) => <MessageResult message={item} query={query} />}
      ListHeaderComponent={chats || null}
      ListFooterComponent={<Footer search={search} />}
      onEndReached={search.loadMore}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
  footer: { padding: space.lg },
});
