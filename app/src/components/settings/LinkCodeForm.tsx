import { valibotResolver } from '@hookform/resolvers/valibot';
import { LinkCode, type LinkQr, readLinkQr } from '@kith/protocol';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAppDispatch } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import {
  type ClaimedLink,
  claimLink,
} from '../../redux/features/account/approveLink';
import { Button } from '../ui/Button';
import { CameraSheet } from '../ui/CameraSheet';
import { FieldError } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

const resolver = valibotResolver(v.object({ code: LinkCode }));

/** Takes a new device's code, scanned or typed. */
export function LinkCodeForm({
  onClaimed,
}: {
  onClaimed(link: ClaimedLink): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [scanning, setScanning] = useState(false);
  const { run, busy, error } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { code: '' },
  });
  const claim = (read: LinkQr): unknown =>
    run(() => dispatch(claimLink(read)).then(onClaimed));
  const submit = (): unknown => handleSubmit(claim)();

  return (
    <>
      <Text color="quiet">{t('linking.take.steps')}</Text>
      <Button
        icon={ScanLine}
        title={t('linking.take.scan')}
        onPress={() => setScanning(true)}
      />
      <FormField
        control={control}
        name="code"
        label={t('linking.take.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FieldError of={error} />
      <Button
        kind="outline"
        title={t('linking.take.next')}
        busy={busy}
        onPress={submit}
      />
      {scanning && (
        <CameraSheet
          title={t('linking.take.scan')}
          hint={t('linking.take.scanHint')}
          otherwise={t('linking.take.noCamera')}
          read={({ text }) => readLinkQr(text)}
          onRead={claim}
          onClose={() => setScanning(false)}
        />
      )}
    </>
  );
}
