import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotificationChoices } from '../../hooks/notifications/useNotificationChoices';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { radius, space } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';

/** Browsers ask for permission only after a tap, and phones ask only once. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  const { choices, toggle } = useNotificationChoices();
  if (permission !== 'unasked' || choices.offerDeclined) return null;
  return (
    <View style={styles.inset}>
      <Row
        highlighted
        icon={BellRing}
        title={t('notifications.offer')}
        actions={
          <>
            <Button small title={t('notifications.turnOn')} onPress={ask} />
            <IconButton
              icon={X}
              label={t('notifications.notNow')}
              onPress={() => toggle('offerDeclined')}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // At full width it would look like the chosen chat.
  inset: {
    marginHorizontal: space.sm,
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
