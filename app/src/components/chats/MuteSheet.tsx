import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatSettings } from '../../hooks/chats/useChatSettings';
import { ActionSheet } from '../ui/ActionSheet';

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
