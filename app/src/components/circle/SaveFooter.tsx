import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { errorText } from '../../i18n/errorText';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { ErrorLine } from '../ui/Field';

/** The Save button below a list of choices, and why it failed. */
export function SaveFooter({
  save,
}: {
  save(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { run, busy, error } = useAttempt();
  return (
    <View style={styles.footer}>
      <ErrorLine>{error ? errorText(error) : null}</ErrorLine>
      <Button title={t('common.save')} busy={busy} onPress={() => run(save)} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.sm },
});
