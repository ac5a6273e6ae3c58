import { formatLinkCode, linkQrText } from '@kith/protocol';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSecondsUntil } from '../../hooks/auth/useSecondsUntil';
import { useShownLink } from '../../hooks/auth/useShownLink';
import { errorCode, errorText } from '../../i18n/errorText';
import { formatDuration } from '../../i18n/format';
import { CodeCells } from '../sealing/CodeCells';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Empty } from '../ui/Empty';
import { NoticeStrip } from '../ui/NoticeStrip';
import { QrCard } from '../ui/QrCard';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

interface Props {
  /** The words for signing in, or for unlocking. */
  area: 'linking.show' | 'sealing.unlock';
}

function Countdown({ until }: { until: number }): ReactElement {
  const { t } = useTranslation();
  const time = formatDuration(useSecondsUntil(until) * 1000);
  return (
    <Section flush>
      <Row
        icon={MonitorSmartphone}
        tint="violet"
        title={t('linking.show.waiting')}
        note={t('linking.show.lapses', { time })}
        trailing={<Spinner aria-hidden />}
      />
    </Section>
  );
}

function Attempt({ area, onAgain }: Props & { onAgain(): void }): ReactElement {
  const { t } = useTranslation();
  const { link, error } = useShownLink();
  const again = { title: t('linking.show.again'), onPress: onAgain };
  if (error) {
    return (
      <Empty
        icon={MonitorX}
        title={t(`${area}.failed`)}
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
  const { code, key, progress, comparison, trouble } = link;
  const name = progress?.displayName ?? t('common.someone');
  const digits = comparison && (
    <CodeCells groups={comparison.digits} label={t('sealing.link.digits')} />
  );
  return (
    <>
      {trouble ? <NoticeStrip text={errorText(trouble)} /> : null}
      {comparison?.matched === false ? (
        <Column padded>
          <Text role="heading" variant="name" center>
            {t('sealing.link.compare')}
          </Text>
          {digits}
          <Button title={t('sealing.link.match')} onPress={comparison.match} />
          <Button
            kind="quiet"
            title={t('sealing.link.differ')}
            onPress={onAgain}
          />
        </Column>
      ) : progress && progress.state !== 'waiting' ? (
        <Empty
          icon={MonitorSmartphone}
          title={t('linking.show.claimed', { name })}
          text={t(`${area}.claimedText`, { name })}
        >
          {comparison && (
            <Text variant="sheetTitle" center style={styles.code}>
              {comparison.digits.join('  ')}
            </Text>
          )}
          <Button kind="link" {...again} />
        </Empty>
      ) : (
        <Column padded>
          <QrCard
            value={linkQrText({ code, key })}
            label={t('linking.show.qr')}
          />
          <Text variant="hero" center selectable style={styles.code}>
            {formatLinkCode(code)}
          </Text>
          <Text color="quiet" center>
            {t(`${area}.steps`)}
          </Text>
          <Countdown until={link.lapsesAt} />
        </Column>
      )}
    </>
  );
}

/** Shows this device's code until another device has confirmed it. */
export function LinkCode({ area }: Props): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return (
    <Attempt
      key={attempt}
      area={area}
      onAgain={() => setAttempt(attempt + 1)}
    />
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
