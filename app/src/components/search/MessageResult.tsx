import type { Message } from '@kith/protocol';
import type { ReactElement } from 'react';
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
import { excerptOf } from '../../utils/search/excerpt';
import { ListLine } from '../chats/ListLine';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

export function MessageResult({
  message,
  query,
}: {
  message: Message;
  query: string;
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
        {excerptOf(message, query).map(({ text, match }, at) =>
          match ? (
            <Text key={at} variant="preview" style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </ListLine>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
  excerpt: { flex: 1, minWidth: 0, textAlign: 'left' },
});
