import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import {
  type ChatListFilter,
  selectFiltered,
} from '../../redux/features/chats/chatFilters';
import { selectChatsLoaded } from '../../redux/features/chats/chatSelectors';
import { Empty } from '../ui/Empty';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  filter: ChatListFilter;
  onShowAll(): void;
}

/** In place of a chat list that has no rows. */
export function NoChats({ filter, onShowAll }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const archived = useAppSelector(selectFiltered.archived);
  if (!useAppSelector(selectChatsLoaded)) return <Skeleton />;
  if (filter === 'all' && archived.length > 0) return null;
  const states = {
    all: {
      icon: MessageCircle,
      title: t('chats.emptyTitle'),
      text: t('chats.emptyText'),
      action: { title: t('chats.start'), onPress: () => navigate('StartChat') },
    },
    unread: {
      icon: CheckCheck,
      title: t('chats.filter.noneUnread'),
      action: { title: t('chats.filter.showAll'), onPress: onShowAll },
    },
    groups: {
      icon: Users,
      title: t('chats.filter.noGroups'),
      action: {
        title: t('groups.newGroup'),
        onPress: () => navigate('CreateGroup'),
      },
    },
  };
  return <Empty {...states[filter]} />;
}
