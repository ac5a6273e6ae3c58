import { type ReactElement, useCallback, useState } from 'react';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { toastError } from '../../hooks/prompts';
import { selectFiltered } from '../../redux/features/chats/chatFilters';
import { requestSync } from '../../redux/features/connection/connectionThunks';
import { List } from '../ui/List';
import { ChatRow } from './ChatRow';
import { ChatSheet } from './ChatSheet';

const FILL = { flexGrow: 1 };

interface Props {
  filter: keyof typeof selectFiltered;
  onScroll?(offset: number): void;
  header: ReactElement;
  empty: ReactElement;
}

export function ChatList({
  filter,
  onScroll,
  header,
  empty,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const ids = useAppSelector(selectFiltered[filter]);
  const openChat = useGoToChat();
  const [refreshing, setRefreshing] = useState(false);
  const [menu, setMenu] = useState<string | null>(null);
  // Checked at each change in the store, so that after midnight a time becomes "Yesterday".
  const day = useAppSelector(() => new Date().getDate());
  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <ChatRow key={day} chatId={item} onOpen={openChat} onMenu={setMenu} />
    ),
    [day, openChat],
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
        onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
        refreshing={refreshing}
        onRefresh={refresh}
      />
      {menu && <ChatSheet chatId={menu} onClose={() => setMenu(null)} />}
    </>
  );
}
