import { type ReactElement, useCallback, useState } from 'react';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { toastError } from '../../hooks/prompts';
import { selectChatIds } from '../../redux/features/chats/chatSelectors';
import { requestSync } from '../../redux/features/connection/connectionThunks';
import { List } from '../ui/List';
import { ChatRow } from './ChatRow';
import { type ChatMenu, ChatSheet } from './ChatSheet';

const FILL = { flexGrow: 1 };

interface Props {
  header: ReactElement;
  empty: ReactElement;
}

export function ChatList({ header, empty }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const ids = useAppSelector(selectChatIds);
  const openChat = useGoToChat();
  const [refreshing, setRefreshing] = useState(false);
  const [menu, setMenu] = useState<ChatMenu | null>(null);
  const openMenu = useCallback((chatId: string) => setMenu({ chatId }), []);
  // Checked at each change in the store, so that after midnight a time becomes "Yesterday".
  const day = useAppSelector(() => new Date().getDate());
  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <ChatRow key={day} chatId={item} onOpen={openChat} onMenu={openMenu} />
    ),
    [day, openChat, openMenu],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await dispatch(requestSync()).catch(toastError);
    setRefreshing(false);
  }

  return (
    <>
      <List
        data={ids}
        keyExtractor={id => id}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={ids.length === 0 ? FILL : undefined}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      {menu && <ChatSheet {...menu} onChange={setMenu} />}
    </>
  );
}
