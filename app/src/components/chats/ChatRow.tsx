import { type Chat, lastActiveAt } from '@kith/protocol';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Gift from 'lucide-react-native/icons/gift';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Pin from 'lucide-react-native/icons/pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useChatPreview } from '../../hooks/chats/useChatPreview';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useChatBeside } from '../../hooks/useChatBeside';
import { formatListTime, formatNumber } from '../../i18n/format';
import { radius, tints } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { MARKS } from '../../utils/wordMessage';
import { SealMark } from '../sealing/SealMark';
import { Avatar } from '../ui/Avatar';
import { Badge, Tag } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { ListLine } from './ListLine';
import { StatusMark } from './StatusMark';

interface Handlers {
  onOpen(chatId: string): void;
  onMenu?(chatId: string): void;
}

/** An icon or a count, whose label becomes part of the row's name. */
function Mark({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <PlainView role="img" aria-label={label}>
      {children}
    </PlainView>
  );
}

const DISCS = {
  photo: [ImageIcon, tints.green],
  video: [Film, tints.violet],
  file: [FileText, tints.blue],
  voice: [Mic, tints.pink],
  wish: [Gift, tints.pink],
  poll: [ChartBar, tints.amber],
} as const;

/** What the latest message carries, in the colour of its tile under Attach. */
function ContentDisc({ mark }: { mark: keyof typeof MARKS }): ReactElement {
  const [icon, backgroundColor] = DISCS[mark];
  return (
    <PlainView
      role="img"
      aria-label={MARKS[mark]}
      style={[styles.disc, { backgroundColor }]}
    >
      <Icon of={icon} size={12} color="white" />
    </PlainView>
  );
}

function Summary({
  chat,
  onOpen,
  onMenu,
}: Handlers & { chat: Chat }): ReactElement {
  const t = useTranslate();
  const { title, avatarId, avatarUrl } = useChatIdentity(chat);
  const { kind, mark, text, status } = useChatPreview(chat);
  const muted = useIsMuted(chat);
  const selected = useChatBeside() === chat.id;
  const { id, unreadCount, applicantCount, pinned } = chat;
  const unread = unreadCount > 0 || chat.markedUnread === true;
  const calm = muted || chat.request;

  return (
    <ListLine
      aria-current={selected || undefined}
      selected={selected}
      onPress={() => onOpen(id)}
      onLongPress={onMenu && (() => onMenu(id))}
      avatar={<Avatar id={avatarId} name={title} url={avatarUrl} size={54} />}
      title={title}
      badge={<SealMark chatId={id} />}
      stressed={unread}
      marks={
        <>
          {muted && (
            <Mark label={t('chats.row.muted')}>
              <Icon of={BellOff} size={15} color="prompt" />
            </Mark>
          )}
          {pinned && (
            <Mark label={t('chats.row.pinned')}>
              <Icon of={Pin} size={15} color="prompt" />
            </Mark>
          )}
          {applicantCount > 0 && (
            <Mark label={t('chats.row.applicants', { count: applicantCount })}>
              <Tag icon={UserPlus} title={formatNumber(applicantCount)} />
            </Mark>
          )}
          {chat.mentionSeq !== undefined && (
            <Mark label={t('chats.row.mentioned')}>
              <Icon
                of={AtSign}
                size={18}
                color={chat.request ? 'prompt' : 'pink'}
              />
            </Mark>
          )}
          {unread && (
            <Mark
              label={
                unreadCount > 0
                  ? t('chats.row.unread', { count: unreadCount })
                  : t('tidying.markedUnread')
              }
            >
              <Badge count={unreadCount || null} muted={calm} />
            </Mark>
          )}
        </>
      }
      corner={
        <RowText
          variant="caption"
          color={unread && !calm ? 'pink' : 'quiet'}
          style={unread && styles.unread}
        >
          {formatListTime(lastActiveAt(chat))}
        </RowText>
      }
    >
      {status && (
        <Mark label={t(`chats.status.${status}`)}>
          <StatusMark status={status} size={14} />
        </Mark>
      )}
      {mark && <ContentDisc mark={mark} />}
      {kind === 'draft' && (
        <RowText variant="preview" color="pink">
          {t('chats.row.draft')}
        </RowText>
      )}
      <RowText
        variant="preview"
        color={kind === 'typing' ? 'pink' : unread ? 'ink' : 'quiet'}
        numberOfLines={useLargeText() ? 2 : 1}
        style={[styles.preview, unread && styles.unread]}
      >
        {text}
      </RowText>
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
  disc: {
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  preview: { flex: 1, textAlign: 'left' },
  unread: { fontWeight: '500' },
});
