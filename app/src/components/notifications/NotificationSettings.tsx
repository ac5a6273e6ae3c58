import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eye from 'lucide-react-native/icons/eye';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationChoices } from '../../hooks/notifications/useNotificationChoices';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { background } from '../../services/device/background';
import {
  canOpenSettings,
  openSystemSettings,
} from '../../services/device/links';
import { ChoiceRow } from '../ui/ChoiceRow';
import { NoticeStrip } from '../ui/NoticeStrip';
import { LinkRow, Row } from '../ui/Row';
import { Section } from '../ui/Section';

const SWITCHES = [
  ['direct', MessageCircle, 'green'],
  ['groups', Users, 'blue'],
  ['previews', Eye, 'violet'],
  ['stayConnected', RadioTower, 'amber'],
] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { permission, ask } = useNotificationPermission();
  const { choices, toggle } = useNotificationChoices();
  const offered = SWITCHES.filter(
    ([name]) => name !== 'stayConnected' || background.canStayConnected,
  );
  const openSettings = {
    title: t('settings.title'),
    onPress: openSystemSettings,
  };
  return (
    <Section title={t('notifications.title')}>
      {permission === 'denied' && (
        <NoticeStrip
          text={t('notifications.denied')}
          action={canOpenSettings ? openSettings : undefined}
        />
      )}
      {permission === 'unasked' && (
        <Row
          icon={BellRing}
          tint="pink"
          color="pink"
          title={t('notifications.allow')}
          onPress={ask}
        />
      )}
      {offered.map(([name, icon, tint]) => (
        <ChoiceRow
          key={name}
          role="switch"
          icon={icon}
          tint={tint}
          title={t(`notifications.${name}`)}
          note={
            name === 'direct' || name === 'groups'
              ? undefined
              : t(`notifications.notes.${name}`)
          }
          checked={choices[name]}
          onPress={() => toggle(name)}
        />
      ))}
      <LinkRow
        icon={MailCheck}
        tint="pink"
        title={t('notifications.reach.title')}
        note={t('notifications.reach.summary')}
        onPress={() => navigate('Reach')}
      />
    </Section>
  );
}
