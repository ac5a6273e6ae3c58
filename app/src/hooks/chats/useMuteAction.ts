import type { Chat } from '@kith/protocol';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslate } from '../../context/LanguageContext';
import { useChatSettings } from './useChatSettings';
import { useIsMuted } from './useIsMuted';

/** A menu's Mute, which asks for how long, or its Unmute. */
export function useMuteAction(
  chat: Pick<Chat, 'id' | 'mutedUntil'> | undefined,
  askHowLong: () => void,
): { title: string; icon: LucideIcon; onPress(): void } {
  const t = useTranslate();
  const update = useChatSettings(chat?.id ?? '');
  return useIsMuted(chat)
    ? {
        title: t('chats.unmute'),
        icon: Bell,
        onPress: () => update({ mute: 'off' }),
      }
    : { title: t('chats.mute'), icon: BellOff, onPress: askHowLong };
}
