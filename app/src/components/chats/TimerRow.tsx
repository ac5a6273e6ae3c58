import type { Chat } from '@kith/protocol';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';
import { wordTimer } from '../../utils/wordMessage';
import { Row } from '../ui/Row';
import { TimerSheet } from './TimerSheet';

export function TimerRow({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const { disappearAfter } = chat;
  if (!useServerHasLevel(2) || chat.peer?.deleted) return null;
  return (
    <>
      <Row
        chevron
        icon={Timer}
        tint="amber"
        title={t('tidying.timer.title')}
        note={
          disappearAfter ? wordTimer(t, disappearAfter) : t('tidying.timer.off')
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <TimerSheet chatId={chat.id} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
