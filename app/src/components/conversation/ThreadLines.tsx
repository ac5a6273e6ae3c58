// The rows of a thread that are not bubbles.
import type { Message } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import type { Paging } from '../../hooks/conversation/usePaging';
import { formatDay } from '../../i18n/format';
import { radius, space, TOUCH } from '../../theme';
import { ChatAvatar } from '../chats/ChatAvatar';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Description } from './Description';

export const Intro = memo(function Intro({ chatId }: { chatId: string }) {
  const t = useTranslate();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const chat = useChat(chatId);
  const { title } = useChatIdentity(chat);
  return (
    <View style={styles.intro}>
      {chat && <ChatAvatar chat={chat} size={88} />}
      <Text variant="name" center style={styles.name}>
        {title}
      </Text>
      <Text variant="preview" color="quiet" center>
        {t(`conversation.intro.${chat?.type ?? 'direct'}`)}
      </Text>
      {chat?.description && (
        <Description chat={chat} style={styles.description} />
      )}
      {chat?.role === 'admin' && chat.memberCount === 1 && (
        <Button
          small
          kind="outline"
          title={t('circle.addPeople')}
          onPress={() => navigate('GroupDetails', { chatId })}
        />
      )}
    </View>
  );
});

export function DayLine({ at }: { at: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="tag"
      color="quiet"
      center
      style={useStyles().day}
    >
      {formatDay(at)}
    </Text>
  );
}

export const NoticeLine = memo(function NoticeLine({
  message,
}: {
  message: Message;
}) {
  return (
    <Text variant="caption" color="quiet" center style={useStyles().notice}>
      {useMessageWording(message)}
    </Text>
  );
});

export function UnreadLine({ count }: { count: number }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <Text variant="tag" color="pink" center>
        {t('conversation.unread', { count })}
      </Text>
    </View>
  );
}

interface FoldedProps {
  messageIds: string[];
  onShow(messageIds: string[]): void;
}

export function FoldedLine({ messageIds, onShow }: FoldedProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <Touch onPress={() => onShow(messageIds)} style={styles.folded}>
      <Text variant="caption" color="quiet" center style={styles.foldedText}>
        {t('conversation.folded', { count: messageIds.length })}
      </Text>
    </Touch>
  );
}

/** The end of what is loaded. */
export function PageEdge({
  more,
  loading,
  failed,
  load,
}: Paging & { more: boolean }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.edge}>
      {more && failed && (
        <Touch onPress={load}>
          <Text variant="tag" color="pink" center>
            {t('conversation.pageFailed')}
          </Text>
        </Touch>
      )}
      {/* Even out of sight, a spinner costs each frame something. */}
      {more && loading && <Spinner />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  intro: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxl,
    paddingBottom: space.sm,
  },
  name: { alignSelf: 'stretch', marginTop: space.sm },
  description: {
    maxWidth: '100%',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.canvas,
  },
  day: { paddingTop: space.lg, paddingBottom: 2, fontWeight: '600' },
  notice: { paddingHorizontal: 32, paddingVertical: 6 },
  unread: {
    alignSelf: 'center',
    maxWidth: '92%',
    marginTop: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.media,
    backgroundColor: colors.blush,
  },
  folded: { alignSelf: 'center', marginHorizontal: space.lg },
  foldedText: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.line,
  },
  edge: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
}));
