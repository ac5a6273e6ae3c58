import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBlockAction } from '../../hooks/chats/useBlockAction';
import { useChat } from '../../hooks/chats/useChat';
import { useChatIdentity } from '../../hooks/chats/useChatIdentity';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { useMuteAction } from '../../hooks/chats/useMuteAction';
import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import { ActionSheet } from '../ui/ActionSheet';
import { useMuteActions } from './MuteSheet';

export interface ChatMenu {
  chatId: string;
  muting?: boolean;
}

/** What a long press on a chat offers. The mute spans follow in the same sheet, as iOS shows one at a time. */
export function ChatSheet({
  chatId,
  muting,
  onChange,
}: ChatMenu & { onChange(menu: ChatMenu | null): void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useChat(chatId);
  const { title } = useChatIdentity(chat);
  const mute = useMuteAction(chat, () => onChange({ chatId, muting: true }));
  const update = useChatSettings(chatId);
  const spans = useMuteActions(chatId);
  const leave = useLeaveGroup();
  const block = useBlockAction(chat?.peer?.id ?? '', title);
  if (!chat) return null;
  const { pinned, peer } = chat;
  const actions = [
    {
      title: t(pinned ? 'chats.unpin' : 'chats.pin'),
      icon: pinned ? PinOff : Pin,
      onPress: () => update({ pinned: !pinned }),
    },
    mute,
    peer
      ? {
          title: t('chats.profile'),
          icon: Info,
          onPress: () => navigation.navigate('Person', { userId: peer.id }),
        }
      : {
          title: t('groups.info'),
          icon: Info,
          onPress: () => navigation.navigate('GroupDetails', { chatId }),
        },
    peer && !peer.deleted && block,
    !peer && {
      title: t('groups.leave.action'),
      icon: LogOut,
      destructive: true,
      onPress: () => leave(chat),
    },
  ];
  return (
    <ActionSheet
      title={muting ? t('chats.muteTitle') : title}
      actions={muting ? spans : actions}
      onClose={() => onChange(null)}
    />
  );
}
