import type { Chat } from '@kith/protocol';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { formatDate, formatTime } from '../../i18n/format';
import { Row } from '../ui/Row';
import { MuteSheet } from './MuteSheet';

/** "Always" is stored as a date that no one will see. */
const isForever = (until: string): boolean =>
  new Date(until).getFullYear() > 2500;

export function MuteRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const update = useChatSettings(chat.id);
  const [choosing, setChoosing] = useState(false);
  const until = useIsMuted(chat) && chat.mutedUntil;
  if (until) {
    const note = isForever(until)
      ? t('chats.mutedAlways')
      : t('chats.mutedUntil', {
          date: formatDate(until),
          time: formatTime(until),
        });
    return (
      <Row
        icon={Bell}
        title={t('chats.unmute')}
        note={note}
        onPress={() => update({ mute: 'off' })}
      />
    );
  }
  return (
    <>
      <Row
        icon={BellOff}
        title={t('chats.mute')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <MuteSheet chatId={chat.id} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
