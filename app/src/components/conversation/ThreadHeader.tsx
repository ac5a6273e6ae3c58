import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../context/LanguageContext';
import { useSelectedMessages } from '../../context/SelectedMessages';
import { makeStyles } from '../../context/ThemeContext';
import {
  type ChatFace,
  useChatIdentity,
} from '../../hooks/chats/useChatIdentity';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useMuteAction } from '../../hooks/chats/useMuteAction';
import { useNames } from '../../hooks/circle/useShownName';
import { useAppSelector } from '../../hooks/redux';
import { useSealAction } from '../../hooks/sealing/useSealAction';
import { useChatBeside } from '../../hooks/useChatBeside';
import { useGoBack } from '../../hooks/useGoBack';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { selectTypists } from '../../redux/features/typing/typingSlice';
import { space } from '../../theme';
import { listNames, wordTimer } from '../../utils/wordMessage';
import { ChatAvatar } from '../chats/ChatAvatar';
import { TimerSheet } from '../chats/Disappearing';
import { MuteSheet } from '../chats/Muting';
import { SealMark } from '../sealing/SealMark';
import { ActionSheet } from '../ui/ActionSheet';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PlainView } from '../ui/plain';
import { RowText, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { SelectionBar } from './SelectionBar';

type Heading = ChatFace &
  Pick<
    Chat,
    'id' | 'type' | 'role' | 'memberCount' | 'mutedUntil' | 'disappearAfter'
  >;

/** Who is typing, or else a group's size. Here it moves no message. */
function Subtitle({ chat }: { chat: Heading }): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const typists = useAppSelector(state => selectTypists(state, chat.id));
  const nameOf = useNames(typists);
  const count = typists.length;
  if (chat.type === 'direct' && count === 0) return null;
  const typing =
    chat.type === 'direct'
      ? t('chats.row.typing')
      : t('conversation.typing', {
          count,
          names: listNames(t, typists.map(nameOf)),
        });
  return (
    <RowText
      variant="caption"
      color={count > 0 ? 'pink' : 'quiet'}
      numberOfLines={1}
      style={styles.start}
    >
      {count > 0
        ? typing
        : t('groups.memberCount', { count: chat.memberCount })}
    </RowText>
  );
}

const Header = memo(function Header(chat: Heading) {
  const t = useTranslate();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { title } = useChatIdentity(chat);
  const muted = useIsMuted(chat);
  const beside = useChatBeside() !== null;
  const [sheet, setSheet] = useState<'menu' | 'mute' | 'timer' | null>(null);
  const timed = useServerHasLevel(2) && !chat.request && !chat.peer?.deleted;
  const mute = useMuteAction(chat, () => setSheet('mute'));
  const seal = useSealAction(chat);
  const close = (): void => setSheet(null);
  const { id: chatId, peer } = chat;
  const openInfo = (): void =>
    peer
      ? navigation.navigate('Person', { userId: peer.id })
      : navigation.navigate('GroupDetails', { chatId });

  const frame = [
    styles.header,
    beside && styles.beside,
    { paddingTop: top + space.xs },
  ];
  if (useSelectedMessages().messages.length > 0) {
    return (
      <PlainView style={frame}>
        <SelectionBar chat={chat} />
      </PlainView>
    );
  }
  return (
    <PlainView style={frame}>
      {!beside && (
        <IconButton
          icon={ChevronLeft}
          size={26}
          color="pink"
          label={t('common.back')}
          onPress={goBack}
        />
      )}
      <Touch onPress={openInfo} style={styles.identity}>
        <ChatAvatar chat={chat} size={38} />
        <PlainView style={styles.names}>
          <PlainView style={styles.titleLine}>
            <Text
              role="heading"
              variant="button"
              numberOfLines={1}
              style={styles.start}
            >
              {title}
            </Text>
            <SealMark chatId={chatId} />
            {muted && (
              <PlainView role="img" aria-label={t('chats.row.muted')}>
                <Icon of={BellOff} size={13} color="quiet" />
              </PlainView>
            )}
            {chat.disappearAfter ? (
              <PlainView
                role="img"
                aria-label={t('tidying.timer.on', {
                  timer: wordTimer(t, chat.disappearAfter),
                })}
              >
                <Icon of={Timer} size={14} color="pink" />
              </PlainView>
            ) : null}
          </PlainView>
          <Subtitle chat={chat} />
        </PlainView>
      </Touch>
      <IconButton
        icon={EllipsisVertical}
        size={20}
        label={t('conversation.chatMenu')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={title}
          onClose={close}
          actions={[
            {
              title: t(peer ? 'chats.profile' : 'groups.info'),
              icon: Info,
              tint: 'blue',
              onPress: openInfo,
            },
            {
              title: t('conversation.searchInChat'),
              icon: Search,
              tint: 'grey',
              onPress: () => navigation.navigate('FindMessages', { chatId }),
            },
            !chat.request && {
              title: t('chats.sharedMedia'),
              icon: Images,
              tint: 'pink',
              onPress: () => navigation.navigate('SharedMedia', { chatId }),
            },
            timed && {
              title: t('tidying.timer.title'),
              icon: Timer,
              tint: 'amber',
              onPress: () => setSheet('timer'),
            },
            seal && { ...seal, tint: 'green' },
            !chat.request && { ...mute, tint: 'violet' },
          ]}
        />
      )}
      {sheet === 'timer' && <TimerSheet chat={chat} onClose={close} />}
      {sheet === 'mute' && <MuteSheet chatId={chatId} onClose={close} />}
    </PlainView>
  );
});

/** Takes only what it shows of the chat, which changes with every message. */
export function ThreadHeader({ chat }: { chat: Chat }): ReactElement {
  const { id, type, peer, request, title, photoUrl, memberCount, mutedUntil } =
    chat;
  return (
    <Header
      {...{ id, type, peer, request, title, photoUrl, memberCount, mutedUntil }}
      role={chat.role}
      disappearAfter={chat.disappearAfter}
    />
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: space.xs,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  // As tall as the header of the list that it stands beside.
  beside: { minHeight: 64, paddingLeft: space.lg },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  start: { flexShrink: 1, textAlign: 'left' },
}));
