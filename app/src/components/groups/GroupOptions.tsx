import type { Chat } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDiscs } from '../chats/ActionDiscs';
import { TimerRow } from '../chats/Disappearing';
import { MuteRow } from '../chats/Muting';
import { SealRow } from '../sealing/SealRow';
import { Section } from '../ui/Section';
import { SharingSwitch } from './SharingSwitch';

/** A request has none, as they would load its media. */
export function GroupOptions({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (chat.request) return null;
  const params = { chatId: chat.id };
  const actions = [
    {
      icon: Images,
      title: t('chats.sharedMedia'),
      onPress: () => navigation.navigate('SharedMedia', params),
    },
    {
      icon: Search,
      title: t('chats.searchMessages'),
      onPress: () => navigation.navigate('FindMessages', params),
    },
  ];
  return (
    <>
      <ActionDiscs actions={actions} />
      <Section>
        <MuteRow chat={chat} />
        <TimerRow chat={chat} />
        <SealRow chat={chat} />
      </Section>
      {chat.sharesNumber !== undefined && <SharingSwitch chat={chat} />}
    </>
  );
}
