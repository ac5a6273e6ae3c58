import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveRow } from '../../components/chats/ArchiveRow';
import { ChatList } from '../../components/chats/ChatList';
import { ConnectionStrip } from '../../components/chats/ConnectionStrip';
import { FilterChips } from '../../components/chats/FilterChips';
import { NoChats } from '../../components/chats/NoChats';
import { SearchPill } from '../../components/chats/SearchPill';
import { StrandedSends } from '../../components/chats/StrandedSends';
import { WaitingRows } from '../../components/invitations/WaitingRows';
import { NotificationOffer } from '../../components/notifications/NotificationOffer';
import { HomeScreenOffer } from '../../components/shell/HomeScreenOffer';
import { Afterwards } from '../../components/ui/Afterwards';
import { Appear } from '../../components/ui/Appear';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useAppSelector } from '../../hooks/redux';
import type { ChatListFilter } from '../../redux/features/chats/chatFilters';
import { selectChatIds } from '../../redux/features/chats/chatSelectors';
import { TOUCH } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChats = useAppSelector(state => selectChatIds(state).length > 0);
  const [chosen, setChosen] = useState<ChatListFilter>('all');
  const filter = hasChats ? chosen : 'all';
  // Once the search pill has scrolled away, an icon stands for it, where there is room.
  const [folded, setFolded] = useState(false);
  const large = useLargeText();
  const search = (): void => navigation.navigate('FindMessages', {});
  const onScroll = (offset: number): void => {
    if (offset > TOUCH !== folded) setFolded(!folded);
  };
  return (
    <Screen
      tab
      title={t('common.tabs.Chats')}
      actions={
        <>
          {folded && !large && (
            <Appear grow={0.6}>
              <IconButton
                icon={Search}
                disc="canvas"
                label={t('common.search')}
                onPress={search}
              />
            </Appear>
          )}
          <IconButton
            icon={Settings}
            disc="canvas"
            label={t('chats.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
          <IconButton
            icon={SquarePen}
            disc="fill"
            color="onFill"
            label={t('chats.newChat')}
            onPress={() => navigation.navigate('StartChat')}
          />
        </>
      }
    >
      <ConnectionStrip />
      <ChatList
        filter={filter}
        onScroll={onScroll}
        header={
          <>
            <SearchPill onPress={search} />
            <FilterChips
              value={hasChats ? filter : null}
              onChange={setChosen}
            />
            {hasChats && <NotificationOffer />}
            {hasChats && <HomeScreenOffer unasked />}
            <StrandedSends />
            <Afterwards>{filter === 'all' && <WaitingRows />}</Afterwards>
            {filter === 'all' && <ArchiveRow />}
          </>
        }
        empty={<NoChats filter={filter} onShowAll={() => setChosen('all')} />}
      />
    </Screen>
  );
}
