import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeCells } from '../../components/sealing/CodeCells';
import { WhenUnlocked } from '../../components/sealing/WhenUnlocked';
import { Button } from '../../components/ui/Button';
import { CameraSheet } from '../../components/ui/CameraSheet';
import { Column } from '../../components/ui/Column';
import { FieldError } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { QrCard } from '../../components/ui/QrCard';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useShownName } from '../../hooks/circle/useShownName';
import { useAppSelector } from '../../hooks/redux';
import { useAnswer } from '../../hooks/sealing/useAnswer';
import { useSealing } from '../../hooks/sealing/useSealing';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../types/routes';

const QR_PREFIX = 'kith-safety:';

interface Props {
  userId: string;
  identity: string;
  groups: string[];
}

function Comparison({ userId, identity, groups }: Props): ReactElement {
  const { t } = useTranslation();
  const act = useSealing();
  const name = useShownName(userId);
  const pin = useAppSelector(state => state.sealing.pins[userId]);
  const [scanning, setScanning] = useState(false);
  const [differs, setDiffers] = useState(false);
  const { run, busy, error } = useAttempt();
  const qrText = QR_PREFIX + groups.join('');

  function compared(same: boolean): void {
    setDiffers(!same);
    if (!same) return;
    void run(() =>
      act(all => all.acceptKeys(userId, identity, { verified: true })),
    );
  }

  return (
    <Column padded>
      <Text color="quiet">{t('sealing.verify.explain', { name })}</Text>
      <QrCard value={qrText} label={t('sealing.verify.qr')} />
      <CodeCells groups={groups} label={t('sealing.verify.title')} />
      <FieldError of={error}>
        {differs ? t('sealing.verify.differs', { name }) : null}
      </FieldError>
      {pin?.verified && pin.identities[0] === identity ? (
        <Section flush>
          <Row
            icon={ShieldCheck}
            tint="green"
            title={t('sealing.verify.verified')}
          />
        </Section>
      ) : (
        <>
          <Button
            icon={ScanLine}
            title={t('sealing.verify.scan')}
            onPress={() => setScanning(true)}
          />
          <Button
            kind="outline"
            title={t('sealing.verify.mark')}
            busy={busy}
            onPress={() => compared(true)}
          />
        </>
      )}
      {scanning && (
        <CameraSheet
          title={t('sealing.verify.scan')}
          hint={t('sealing.verify.scanHint')}
          otherwise={t('sealing.verify.noCamera')}
          read={({ text }) =>
            text.startsWith(QR_PREFIX) ? text === qrText : undefined
          }
          onRead={compared}
          onClose={() => setScanning(false)}
        />
      )}
    </Column>
  );
}

function SafetyNumber({ userId }: { userId: string }): ReactElement {
  const act = useSealing();
  const answer = useAnswer(
    useCallback(() => act(all => all.safetyNumberWith(userId)), [act, userId]),
  );
  return (
    <Loaded query={answer}>
      {number => <Comparison userId={userId} {...number} />}
    </Loaded>
  );
}

export function VerifyScreen({ route }: ScreenProps<'Verify'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('sealing.verify.title')}>
      <WhenUnlocked>
        <SafetyNumber userId={route.params.userId} />
      </WhenUnlocked>
    </Screen>
  );
}
