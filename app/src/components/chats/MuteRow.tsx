import type { Chat } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMuted } from '../../hooks/chats/useIsMuted';
import { useMuteAction } from '../../hooks/chats/useMuteAction';
import { formatDate, formatTime } from '../../i18n/format';
import { Row } from '../ui/Row';
import { MuteSheet } from './MuteSheet';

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
      <Row {...action} tint="violet" note={until && noteOf(until)} />
      {choosing && (
        <MuteSheet chatId={chat.id} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
