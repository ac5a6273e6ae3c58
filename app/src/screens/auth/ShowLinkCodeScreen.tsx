import { formatLinkCode, linkQrText } from '@kith/protocol';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { NoticeStrip } from '../../components/ui/NoticeStrip';
import { QrCard } from '../../components/ui/QrCard';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useShownLink } from '../../hooks/auth/useShownLink';
import { errorCode, errorText } from '../../i18n/errorText';

function Attempt({ onAgain }: { onAgain(): void }): ReactElement {
  const { t } = useTranslation();
  const { link, error } = useShownLink();
  const again = { title: t('linking.show.again'), onPress: onAgain };
  if (error) {
    return (
      <Empty
        icon={MonitorX}
        title={t('linking.show.failed')}
        text={
          errorCode(error) === 'not_found'
            ? t('linking.show.tooOld')
            : errorText(error)
        }
        action={again}
      />
    );
  }
  if (!link) return <Skeleton />;
  const { code, progress, trouble } = link;
  const name = progress?.displayName ?? t('common.someone');
  return (
    <>
      {trouble ? <NoticeStrip text={errorText(trouble)} /> : null}
      {progress && progress.state !== 'waiting' ? (
        <Empty
          icon={MonitorSmartphone}
          title={t('linking.show.claimed', { name })}
          text={t('linking.show.claimedText', { name })}
        >
          <Button kind="link" {...again} />
        </Empty>
      ) : (
        <Column padded>
          <QrCard value={linkQrText({ code })} label={t('linking.show.qr')} />
          <Text variant="hero" center selectable style={styles.code}>
            {formatLinkCode(code)}
          </Text>
          <Text color="quiet" center>
            {t('linking.show.steps')}
          </Text>
        </Column>
      )}
    </>
  );
}

export function ShowLinkCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  return (
    <Screen title={t('linking.show.title')}>
      <Attempt key={attempt} onAgain={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
