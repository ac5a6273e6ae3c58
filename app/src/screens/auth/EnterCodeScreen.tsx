import { LIMITS } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { OneTimeCodeField } from '../../components/auth/OneTimeCodeField';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { Text } from '../../components/ui/Text';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useSecondsUntil } from '../../hooks/auth/useSecondsUntil';
import { useAppDispatch } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { errorCode, errorText } from '../../i18n/errorText';
import { formatDuration } from '../../i18n/format';
import { useGetSettingsQuery } from '../../redux/features/account/accountApi';
import { joinByLink } from '../../redux/features/invitations/joinByLink';
import { signIn } from '../../redux/features/session/sessionThunks';
import type { ScreenProps } from '../../types/routes';
import { formatPhone } from '../../utils/formatPhone';

const isBadCode = (error: unknown): boolean =>
  errorCode(error) === 'incorrect_code' || errorCode(error) === 'code_expired';

export function EnterCodeScreen({
  route,
}: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const { phone, invited } = route.params;
  const dispatch = useAppDispatch();
  const requestCode = useCodeRequest(invited?.token);
  const settings = useGetSettingsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [code, setCode] = useState('');
  const [request, setRequest] = useState(route.params.request);
  const seconds = useSecondsUntil(request?.resendAt ?? 0);
  const { run, busy, error } = useAttempt();

  const verify = (digits: string): unknown =>
    run(() =>
      dispatch(
        invited
          ? joinByLink({ ...invited, phone, code: digits })
          : signIn({ phone, code: digits }),
      ).catch((failure: unknown) => {
        if (isBadCode(failure)) setCode('');
        throw failure;
      }),
    );

  function type(digits: string): void {
    setCode(digits);
    if (digits.length === LIMITS.codeDigits && digits !== code) verify(digits);
  }

  const resend = (): unknown =>
    run(async () => setRequest(await requestCode(phone)));

  const delivery = settings.data?.codeDelivery ?? 'unknown';
  const whence =
    delivery === 'sms' && request?.outcome !== 'taken'
      ? (request?.outcome ?? 'unknown')
      : delivery;
  return (
    <FormScreen title={t('auth.signIn')}>
      <Welcome
        title={t('auth.codeTitle')}
        text={t(`auth.delivery.${whence}`, { phone: formatPhone(phone) })}
      />
      <OneTimeCodeField
        label={t('auth.code')}
        value={code}
        wrong={isBadCode(error)}
        onChange={type}
      />
      {settings.data?.mail && request && (
        <Text color="quiet" center>
          {t('notifications.reach.email.codeToo')}
        </Text>
      )}
      {busy && <ActivityIndicator aria-label={t('common.loading')} />}
      {error ? (
        <Text role="alert" color="red" center>
          {errorText(error)}
        </Text>
      ) : null}
      {isBadCode(error) && (
        <Text color="quiet" center>
          {t(delivery === 'host' ? 'auth.newCode.host' : 'auth.newCode.here')}
        </Text>
      )}
      {error && code.length === LIMITS.codeDigits ? (
        <Button title={t('common.retry')} onPress={() => verify(code)} />
      ) : null}
      {seconds > 0 ? (
        <Text color="quiet" center>
          {t('auth.resendIn', { time: formatDuration(seconds * 1000) })}
        </Text>
      ) : (
        <Button
          kind="link"
          title={t(request ? 'auth.resend' : 'auth.sendCode')}
          onPress={resend}
        />
      )}
    </FormScreen>
  );
}
