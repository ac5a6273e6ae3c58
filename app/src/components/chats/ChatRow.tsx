import { type Chat, lastActiveAt } from '@kith/protocol';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useChatPreview } from '../../hooks/chats/useChatPreview';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useChatBeside } from '../../hooks/useChatBeside';
import { formatNumber, formatWhen } from '../../i18n/format';
import { space } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Badge, Tag } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ListLine } from './ListLine';
import { StatusMark } from './StatusMark';

interface Handlers {
  onOpen(chatId: string): void;
  onMenu?(chatId: string): void;
}

function Summary({
  chat,
  onOpen,
  onMenu,
}: Handlers & { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { title, avatarUrl } = useChatIdentity(chat);
  const { kind, text, status } = useChatPreview(chat);
  const muted = useIsMuted(chat);
  const selected = useChatBeside() === chat.id;
  const { id, unreadCount, applicantCount, pinned } = chat;
  const unread = unreadCount > 0;
  const when = formatWhen(lastActiveAt(chat));
  // It starts with the words in view, in their order, so that voice control finds the row.
  const label = [
    title,
    when,
    kind === 'draft' ? `${t('chats.row.draft')} ${text}` : text,
    unread && t('chats.row.unread', { count: unreadCount }),
    status && t(`chats.status.${status}`),
    pinned && t('chats.row.pinned'),
    muted && t('chats.row.muted'),
    applicantCount > 0 && t('chats.row.applicants', { count: applicantCount }),
  ];

  return (
    <ListLine
      label={label.filter(Boolean).join(', ')}
      aria-current={selected || undefined}
      selected={selected}
      onPress={() => onOpen(id)}
      onLongPress={onMenu && (() => onMenu(id))}
      avatar={<Avatar name={title} url={avatarUrl} size={52} />}
      title={title}
      corner={
        <>
          {muted && <Icon of={BellOff} size={12} color="quiet" />}
          {pinned && <Icon of={Pin} size={12} color="quiet" />}
          <Text variant="time" color={unread && !muted ? 'pink' : 'quiet'}>
            {when}
          </Text>
        </>
      }
    >
      {status && <StatusMark status={status} size={14} />}
      {kind === 'draft' && (
        <Text variant="preview" color="pink">
          {t('chats.row.draft')}
        </Text>
      )}
      <Text
        variant="preview"
        color={kind === 'typing' ? 'pink' : unread ? 'ink' : 'quiet'}
        numberOfLines={1}
        style={[styles.preview, unread && styles.unread]}
      >
        {text}
      </Text>
      <View aria-hidden style={styles.counts}>
        {' '}
        {applicantCount > 0 && (
          <Tag icon={UserPlus} title={formatNumber(applicantCount)} />
        )}
        <Badge count={unreadCount} muted={muted || chat.request} />
      </View>
    </ListLine>
  );
}

/** Reads its own chat, so that a change to one renders no other row. */
export const ChatRow = memo(function ChatRow({
  chatId,
  ...handlers
}: Handlers & { chatId: string }) {
  const chat = useChat(chatId);
  return chat ? <Summary chat={chat} {...handlers} /> : null;
});

const styles = StyleSheet.create({
  preview: { flex: 1, textAlign: 'left' },
  counts: { flexDirection: 'row', gap: space.xs },
  unread: { fontWeight: '500' },
});
