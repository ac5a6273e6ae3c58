import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SealedSearchNote } from '../../components/search/SealedSearchNote';
import { SearchResults } from '../../components/search/SearchResults';
import { SenderFilter } from '../../components/search/SenderFilter';
import { Empty } from '../../components/ui/Empty';
import { Screen } from '../../components/ui/Screen';
import { SearchBox } from '../../components/ui/SearchBox';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useMatchingChats } from '../../hooks/search/useMatchingChats';
import { useMessageSearch } from '../../hooks/search/useMessageSearch';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import type { ScreenProps } from '../../types/routes';

export function FindMessagesScreen({
  route,
}: ScreenProps<'FindMessages'>): ReactElement {
  const { t } = useTranslation();
  const chatId = route.params?.chatId;
  const { title } = useChatIdentity(useChat(chatId));
  const [typed, setTyped] = useState('');
  const [senderId, setSenderId] = useState<string>();
  const narrows = useServerHasLevel(2);
  const search = useMessageSearch(typed, { chatId, senderId });
  const chatIds = useMatchingChats(chatId || senderId ? '' : search.query);
  const label = chatId
    ? t('search.inChat', { title })
    : t('chats.searchMessages');
  return (
    <Screen
      title={
        <SearchBox
          autoFocus
          label={label}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {narrows && (
        <SenderFilter
          chatId={chatId}
          found={search.messages}
          senderId={senderId}
          onChange={setSenderId}
        />
      )}
      <SealedSearchNote chatId={chatId} />
      {search.query ? (
        <SearchResults search={search} chatIds={chatIds} />
      ) : (
        <Empty
          icon={Search}
          title={t('search.promptTitle')}
          text={t('search.promptText')}
        />
      )}
    </Screen>
  );
}
