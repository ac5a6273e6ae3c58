import type { Message } from '@kith/protocol';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useShowMessage } from '../../hooks/chats/useShowMessage';
import { useShownName } from '../../hooks/circle/useShownName';
import { useAppSelector } from '../../hooks/redux';
import { formatListTime } from '../../i18n/format';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import { useLargeText } from '../../theme/useLargeText';
import { ListLine } from './ListLine';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

/** A message in a list that spans chats. A tap opens it where it stands. */
export function MessageLine({
  message,
  children,
}: {
  message: Message;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const show = useShowMessage();
  const { chatId, senderId } = message;
  const large = useLargeText();
  const chat = useChat(chatId);
  const { title, avatarId, avatarUrl } = useChatIdentity(chat);
  const mine = useAppSelector(selectUserId) === senderId;
  const name = useShownName(senderId);
  const sender = mine ? t('common.you') : chat?.type === 'group' && name;
  return (
    <ListLine
      avatar={<Avatar id={avatarId} name={title} url={avatarUrl} size={54} />}
      title={title}
      corner={
        <Text variant="caption" color="quiet">
          {formatListTime(message.createdAt)}
        </Text>
      }
      onPress={() => show(message)}
    >
      <Text
        variant="preview"
        color="quiet"
        numberOfLines={large ? 5 : 2}
        style={styles.excerpt}
      >
        {sender && t('chats.row.from', { name: sender, text: '' })}
        {children}
      </Text>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  excerpt: { flex: 1, minWidth: 0, textAlign: 'left' },
});
