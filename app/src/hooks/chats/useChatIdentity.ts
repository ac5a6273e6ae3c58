import type { Chat } from '@kith/protocol';
import { useTranslation } from 'react-i18next';

/** The title and picture that a chat goes by. A request's picture is never fetched. */
export function useChatIdentity(chat: Chat | undefined): {
  title: string;
  avatarUrl: string | null;
} {
  const { t } = useTranslation();
  if (!chat) return { title: '', avatarUrl: null };
  const { peer, request } = chat;
  if (peer?.deleted)
    return { title: t('common.deletedAccount'), avatarUrl: null };
  return {
    title: chat.title ?? peer?.phone ?? t('common.someone'),
    avatarUrl: request ? null : (peer?.avatarUrl ?? chat.photoUrl),
  };
}
