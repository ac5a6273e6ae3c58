import { valibotResolver } from '@hookform/resolvers/valibot';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { CodeEntry } from '../../components/auth/CodeEntry';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/Field';
import { FormField } from '../../components/ui/FormField';
import { FormScreen } from '../../components/ui/FormScreen';
import { Text } from '../../components/ui/Text';
import { useNumberCodeRequest } from '../../hooks/auth/useCodeRequest';
import { toast } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { useGoBack } from '../../hooks/useGoBack';
import { accountApi } from '../../redux/features/account/accountApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import type { CodeRequest } from '../../types/auth';
import { formatPhone } from '../../utils/formatPhone';
import { phoneNear } from '../../utils/typedPhone';

export function ChangeNumberScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const ownPhone = useAppSelector(selectUser)?.phone ?? '';
  const requestCode = useNumberCodeRequest();
  const [changeNumber] = accountApi.useChangeNumberMutation();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ phone: phoneNear(ownPhone) })),
    defaultValues: { phone: '' },
  });
  const [asked, setAsked] = useState<{ phone: string; request: CodeRequest }>();
  const { run, busy, error } = useAttempt();

  const ask = (): unknown =>
    handleSubmit(({ phone }) =>
      run(async () => setAsked({ phone, request: await requestCode(phone) })),
    )();

  async function change(phone: string, code: string): Promise<void> {
    await changeNumber({ body: { phone, code } }).unwrap();
    toast(t('linking.number.done', { phone: formatPhone(phone) }));
    goBack();
  }

  return (
    <FormScreen
      title={t('linking.number.title')}
      onBack={asked && (() => setAsked(undefined))}
    >
      {asked ? (
        <CodeEntry
          {...asked}
          hasAccount={false}
          requestCode={requestCode}
          submit={code => change(asked.phone, code)}
        />
      ) : (
        <>
          <Text color="quiet">{t('linking.number.explain')}</Text>
          <FormField
            control={control}
            name="phone"
            label={t('linking.number.field')}
            hint={t('circle.phoneHint')}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={ask}
          />
          <FieldError of={error} />
          <Button title={t('auth.sendCode')} busy={busy} onPress={ask} />
        </>
      )}
    </FormScreen>
  );
}
