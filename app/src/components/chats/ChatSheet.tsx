import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../hooks/circle/useBlocking';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { useFilingActions } from '../../hooks/chats/useFilingActions';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useMuteAction } from '../../hooks/chats/useMuteAction';
import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import type { Action } from '../ui/ActionSheet';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ActionDiscs } from './ActionDiscs';
import { MuteSheet } from './Muting';

interface Props {
  chatId: string;
  onClose(): void;
}

/** What a long press on a chat offers. */
export function ChatSheet({ chatId, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useChat(chatId);
  const { title } = useChatIdentity(chat);
  const [muting, setMuting] = useState(false);
  const mute = useMuteAction(chat, () => setMuting(true));
  const muted = useIsMuted(chat);
  const update = useChatSettings(chatId);
  const filing = useFilingActions(chat);
  const leave = useLeaveGroup();
  const block = useBlockAction(chat?.peer?.id ?? '', title);
  if (!chat) return null;
  if (muting) return <MuteSheet chatId={chatId} onClose={onClose} />;

  const { pinned, peer } = chat;
  const closing = (action: Action): Action => ({
    ...action,
    onPress() {
      onClose();
      action.onPress();
    },
  });
  const pin = {
    title: t(pinned ? 'chats.unpin' : 'chats.pin'),
    icon: pinned ? PinOff : Pin,
    onPress: () => update({ pinned: !pinned }),
  };
  const info = {
    title: t(peer ? 'chats.profile' : 'groups.info'),
    icon: Info,
    onPress: () =>
      peer
        ? navigation.navigate('Person', { userId: peer.id })
        : navigation.navigate('GroupDetails', { chatId }),
  };
  const leaving = {
    title: t('groups.leave.action'),
    icon: LogOut,
    destructive: true,
    onPress: () => leave(chat),
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ActionDiscs
        actions={[closing(pin), muted ? closing(mute) : mute, closing(info)]}
      />
      {filing.length > 0 && (
        <Section close>
          {filing.map(action => (
            <Row key={action.title} {...closing(action)} />
          ))}
        </Section>
      )}
      {!peer?.deleted && (
        <Section close>
          <Row {...closing(peer ? block : leaving)} />
        </Section>
      )}
    </Sheet>
  );
}
