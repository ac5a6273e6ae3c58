import type { DeviceLink } from '@kith/protocol';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { succeeds } from '../../hooks/chats/succeeds';
import { toast } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { accountApi } from '../../redux/features/account/accountApi';
import { reviewedSessions } from '../../redux/features/account/reviewedSessions';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface Props {
  link: DeviceLink;
  onConfirmed(): void;
  onDeclined(): void;
}

/** Shows what is about to be let in, and asks. */
export function LinkQuestion({
  link,
  onConfirmed,
  onDeclined,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [confirmLink, confirming] = accountApi.useConfirmLinkMutation();
  const [declineLink] = accountApi.useDeclineLinkMutation();
  const dispatch = useAppDispatch();
  const reviewed = useAppSelector(reviewedSessions.select);
  const name = link.deviceName || t('settings.devices.unnamed');
  const params = { id: link.id };

  async function confirm(): Promise<void> {
    // The sign-in has the link's id, and may be announced before this is answered.
    dispatch(reviewedSessions.set([...reviewed, link.id]));
    const { error } = await confirmLink({ params, body: {} });
    if (error) return;
    toast(t('linking.take.done', { name }));
    onConfirmed();
  }

  // A link that is not confirmed lets no one in, so this need not wait.
  function decline(): void {
    void succeeds(declineLink({ params }));
    onDeclined();
  }

  return (
    <>
      <Text role="heading" variant="name" center>
        {t('linking.take.question')}
      </Text>
      <Card style={styles.device}>
        <IconTile icon={MonitorSmartphone} tint="blue" size={56} glow />
        <Text variant="header" center style={styles.name}>
          {name}
        </Text>
        <Text
          variant="preview"
          color={link.sameNetwork ? 'quiet' : 'amber'}
          center
        >
          {t(link.sameNetwork ? 'linking.take.near' : 'linking.take.far')}
        </Text>
      </Card>
      <Text color="quiet" center>
        {t('linking.take.warning')}
      </Text>
      <FieldError of={confirming.error} />
      <Button
        title={t('linking.take.confirm')}
        busy={confirming.isLoading}
        onPress={confirm}
      />
      <Button
        kind="quiet"
        title={t('linking.take.decline')}
        disabled={confirming.isLoading}
        onPress={decline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  device: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
  name: { maxWidth: '100%', marginTop: space.sm },
});
