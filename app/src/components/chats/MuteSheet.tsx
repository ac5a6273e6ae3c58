import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { type Action, ActionSheet } from '../ui/ActionSheet';

const SPANS = [
  ['hours8', Clock],
  ['week', CalendarDays],
  ['always', BellOff],
] as const;

export function useMuteActions(chatId: string): Action[] {
  const { t } = useTranslation();
  const update = useChatSettings(chatId);
  return SPANS.map(([mute, icon]) => ({
    title: t(`chats.muteSpans.${mute}`),
    icon,
    onPress: () => update({ mute }),
  }));
}

/** Open for as long as it is mounted. */
export function MuteSheet({
  chatId,
  onClose,
}: {
  chatId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('chats.muteTitle')}
      actions={useMuteActions(chatId)}
      onClose={onClose}
    />
  );
}
