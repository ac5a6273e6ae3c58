import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerRow } from '../../components/chats/Disappearing';
import { MuteRow } from '../../components/chats/Muting';
import { ProfileHeading } from '../../components/chats/ProfileHeading';
import { AddNumberSheet } from '../../components/circle/AddNumberSheet';
import { SealRow } from '../../components/sealing/SealRow';
import { VerifyRow } from '../../components/sealing/VerifyRow';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Skeleton } from '../../components/ui/Skeleton';
import { useBlockAction } from '../../hooks/circle/useBlocking';
import { useOpenDirectChat } from '../../hooks/chats/useGoToChat';
import { useProfile } from '../../hooks/chats/useProfile';
import { useConnecting } from '../../hooks/circle/useConnecting';
import { useConnections } from '../../hooks/circle/useConnections';
import { useAppSelector } from '../../hooks/redux';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { selectUserId } from '../../redux/features/session/sessionSelectors';
import type { ScreenProps } from '../../types/routes';

function Profile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { person, name, phone, chat, blocked } = useProfile(userId);
  const own = useAppSelector(selectUserId) === userId;
  const openDirectChat = useOpenDirectChat();
  const block = useBlockAction(userId, name);
  const connects = useServerHasLevel(2);
  const { requests, askedIds, removedIds } = useConnections();
  const connecting = useConnecting(userId, name);
  const [adding, setAdding] = useState(false);
  if (person === undefined) return <Skeleton />;
  if (person === null) {
    return <Empty icon={UserX} title={t('chats.person.unknown')} />;
  }

  const accepted = chat?.request === false ? chat : undefined;
  const other = !own && !person.deleted;
  const stranger = other && !phone;
  const asked = askedIds.includes(userId);
  const asks = requests.some(request => request.person.id === userId);
  const wayIn = removedIds.includes(userId)
    ? { title: t('connect.restore'), onPress: connecting.restore }
    : asks
      ? { title: t('chats.requests.accept'), onPress: connecting.accept }
      : !chat && !asked && { title: t('connect.ask'), onPress: connecting.ask };
  const notes = [
    own ? t('common.you') : phone,
    blocked
      ? t('chats.person.blocked')
      : stranger && t('chats.person.notInCircle'),
    stranger && (asks ? t('connect.asks') : asked && t('connect.asked')),
  ];
  const actions = [
    (chat || phone) && {
      title: t('chats.person.message'),
      icon: MessageCircle,
      onPress: () => openDirectChat(userId),
    },
    connects && stranger && !blocked && wayIn && { ...wayIn, icon: UserPlus },
    stranger &&
      !chat && {
        title: t('circle.addNumber'),
        icon: Phone,
        onPress: () => setAdding(true),
      },
    accepted && {
      title: t('common.search'),
      icon: Search,
      onPress: () =>
        navigation.navigate('FindMessages', { chatId: accepted.id }),
    },
    accepted && {
      title: t('chats.person.media'),
      icon: Images,
      onPress: () =>
        navigation.navigate('SharedMedia', { chatId: accepted.id }),
    },
  ];
  return (
    <Column>
      <ProfileHeading
        userId={userId}
        name={name}
        avatarUrl={chat?.request ? null : person.avatarUrl}
        notes={notes.flatMap(note => note || [])}
        actions={actions.flatMap(action => action || [])}
      />
      {accepted && (
        <Section>
          <MuteRow chat={accepted} />
          <TimerRow chat={accepted} />
          <SealRow chat={accepted} />
        </Section>
      )}
      {other && <VerifyRow userId={userId} />}
      {other && (
        <Section>
          {connects && phone ? (
            <Row
              icon={UserMinus}
              destructive
              title={t('connect.remove')}
              onPress={connecting.remove}
            />
          ) : null}
          <Row {...block} />
        </Section>
      )}
      {adding && <AddNumberSheet onClose={() => setAdding(false)} />}
    </Column>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen canvas title={t('chats.profile')}>
      <Profile userId={route.params.userId} />
    </Screen>
  );
}
