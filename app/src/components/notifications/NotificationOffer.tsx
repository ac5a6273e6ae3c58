import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationChoices } from '../../hooks/notifications/useNotificationChoices';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

/** Browsers ask for permission only after a tap, and phones ask only once. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { permission, ask } = useNotificationPermission();
  const { choices, toggle } = useNotificationChoices();
  if (permission !== 'unasked' || choices.offerDeclined) return null;
  return (
    <Section close>
      <Row
        tint="amber"
        icon={BellRing}
        title={t('notifications.offer')}
        note={t('notifications.offerLimit')}
        onPress={() => navigate('Reach')}
        actions={
          <>
            <Button small title={t('notifications.turnOn')} onPress={ask} />
            <IconButton
              icon={X}
              size={18}
              color="quiet"
              label={t('notifications.notNow')}
              onPress={() => toggle('offerDeclined')}
            />
          </>
        }
      />
    </Section>
  );
}
