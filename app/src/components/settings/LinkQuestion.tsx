import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { succeeds, toast } from '../../hooks/prompts';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useAnswer } from '../../hooks/sealing/useAnswer';
import { useAttempt } from '../../hooks/useAttempt';
import { accountApi } from '../../redux/features/account/accountApi';
import {
  type ClaimedLink,
  confirmLink,
  recipientOf,
} from '../../redux/features/account/approveLink';
import { reviewedSessions } from '../../redux/features/account/reviewedSessions';
import { space } from '../../theme';
import { CodeCells } from '../sealing/CodeCells';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { TintedIcon } from '../ui/TintedIcon';
import { Text } from '../ui/Text';

interface Props {
  link: ClaimedLink;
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
  const dispatch = useAppDispatch();
  const { run, busy, error } = useAttempt();
  const asking = useAnswer(
    useCallback(
      signal => dispatch(recipientOf(link, signal)),
      [dispatch, link],
    ),
  );
  const recipient = asking.currentData;
  const [declineLink] = accountApi.useDeclineLinkMutation();
  const reviewed = useAppSelector(reviewedSessions.select);
  const name = link.deviceName || t('settings.devices.unnamed');
  const params = { id: link.id };

  async function confirm(): Promise<void> {
    if (!recipient) return asking.refetch();
    // The sign-in has the link's id, and may be announced before this is answered.
    dispatch(reviewedSessions.set([...reviewed, link.id]));
    if (!(await run(() => dispatch(confirmLink(link, recipient))))) return;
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
        <TintedIcon icon={MonitorSmartphone} tint="blue" size={56} glow />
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
      {recipient?.digits && (
        <>
          <Text center>{t('sealing.link.compareHere')}</Text>
          <CodeCells
            groups={recipient.digits}
            label={t('sealing.link.digits')}
          />
        </>
      )}
      <Text color="quiet" center>
        {t('linking.take.warning')}{' '}
        {t(
          `sealing.link.${link.key || link.challenge ? 'withKeys' : 'withoutKeys'}`,
        )}
      </Text>
      <FieldError of={error ?? asking.error} />
      <Button
        title={t(
          asking.isFetching
            ? 'sealing.link.waiting'
            : recipient
              ? 'linking.take.confirm'
              : 'common.retry',
        )}
        busy={busy || asking.isFetching}
        onPress={confirm}
      />
      <Button
        kind="quiet"
        title={t('linking.take.decline')}
        disabled={busy}
        onPress={decline}
      />
    </>
  );
}

const styles = StyleSheet.create({
  device: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
  name: { maxWidth: '100%', marginTop: space.sm },
});
