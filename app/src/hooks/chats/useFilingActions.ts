import type { Chat } from '@kith/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import { useTranslate } from '../../context/LanguageContext';
import { fileChat } from '../../redux/features/chats/filing';
import { markChatRead } from '../../redux/features/messages/messageThunks';
import type { Tint } from '../../theme';
import { toast } from '../prompts';
import { useAppDispatch } from '../redux';
import { useServerHasLevel } from '../useServerHasLevel';

/** A menu's Mark as unread and Archive, or their opposites. */
export function useFilingActions(
  chat: Chat | undefined,
): { title: string; icon: LucideIcon; tint: Tint; onPress(): void }[] {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  if (!useServerHasLevel(2) || !chat) return [];
  const { id, archived } = chat;
  return [
    chat.unreadCount > 0 || chat.markedUnread
      ? {
          title: t('tidying.markRead'),
          icon: CheckCheck,
          tint: 'blue',
          onPress: () => dispatch(markChatRead(id)),
        }
      : {
          title: t('tidying.markUnread'),
          icon: MessageSquareDot,
          tint: 'blue',
          onPress: () => dispatch(fileChat(id, { markedUnread: true })),
        },
    {
      title: t(archived ? 'tidying.archive.undo' : 'tidying.archive.action'),
      icon: archived ? ArchiveRestore : Archive,
      tint: 'grey',
      onPress() {
        dispatch(fileChat(id, { archived: !archived }));
        if (!archived) toast(t('tidying.archive.done'));
      },
    },
  ];
}
