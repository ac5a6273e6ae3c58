import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBookAccess } from '../../hooks/circle/useBookAccess';
import { openSystemSettings } from '../../services/device/links';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Says why Kith wants the address book. Nothing shows once it is allowed, or in a browser. */
export function BookAccessCard(): ReactElement | null {
  const { t } = useTranslation();
  const { access, ask } = useBookAccess();
  if (access !== 'unasked' && access !== 'denied') return null;
  return (
    <View style={styles.card}>
      <Text color="quiet" center>
        {t('circle.accessText')}
      </Text>
      <Button
        kind="outline"
        small
        title={t(access === 'denied' ? 'circle.settings' : 'circle.allow')}
        onPress={access === 'denied' ? openSystemSettings : ask}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs, padding: space.lg },
});
