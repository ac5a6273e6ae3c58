import type { Chat } from '@kith/protocol';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useMuteAction } from '../../hooks/chats/useMuteAction';
import { formatDate, formatTime } from '../../i18n/format';
import { ActionSheet } from '../ui/ActionSheet';
import { Row } from '../ui/Row';

const SPANS = [
  ['hours8', Clock],
  ['week', CalendarDays],
  ['always', BellOff],
] as const;

/** Open for as long as it is mounted. */
export function MuteSheet({
  chatId,
  onClose,
}: {
  chatId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const update = useChatSettings(chatId);
  const actions = SPANS.map(([mute, icon]) => ({
    title: t(`chats.muteSpans.${mute}`),
    icon,
    tint: 'violet' as const,
    onPress: () => update({ mute }),
  }));
  return (
    <ActionSheet
      title={t('chats.muteTitle')}
      actions={actions}
      onClose={onClose}
    />
  );
}

/** "Always" is stored as a date that no one will see. */
const isForever = (until: string): boolean =>
  new Date(until).getFullYear() > 2500;

export function MuteRow({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const action = useMuteAction(chat, () => setChoosing(true));
  const until = useIsMuted(chat) && chat.mutedUntil;
  const noteOf = (end: string): string =>
    isForever(end)
      ? t('chats.mutedAlways')
      : t('chats.mutedUntil', { date: formatDate(end), time: formatTime(end) });
  return (
    <>
      <Row
        {...action}
        tint="violet"
        chevron={!until}
        note={until && noteOf(until)}
      />
      {choosing && (
        <MuteSheet chatId={chat.id} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
