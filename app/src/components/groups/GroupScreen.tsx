import type { Chat } from '@kith/protocol';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../hooks/chats/useChat';
import { useAppSelector } from '../../hooks/redux';
import { selectChatsLoaded } from '../../redux/features/chats/chatSelectors';
import { ChatGone } from '../chats/ChatGone';
import { Empty } from '../ui/Empty';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  chatId: string;
  title: string;
  canvas?: boolean;
  forAdmins?: boolean;
  children(chat: Chat): ReactNode;
}

/** A screen about a group, which the user can lose at any moment, as they can their role. */
export function GroupScreen({
  chatId,
  forAdmins,
  children,
  ...screen
}: Props): ReactElement {
  const { t } = useTranslation();
  const chat = useChat(chatId);
  const loaded = useAppSelector(selectChatsLoaded);

  function content(): ReactNode {
    if (chat?.type !== 'group') return loaded ? <ChatGone /> : <Skeleton />;
    if (!forAdmins || chat.role === 'admin') return children(chat);
    return (
      <Empty
        icon={Crown}
        title={t('groups.adminsOnly')}
        text={t('groups.notAdmin')}
      />
    );
  }
  return <Screen {...screen}>{content()}</Screen>;
}
