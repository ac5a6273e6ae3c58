import { LIMITS } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OneTimeCodeField } from './OneTimeCodeField';
import { Welcome } from './Welcome';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { useSecondsUntil } from '../../hooks/auth/useSecondsUntil';
import { useAttempt } from '../../hooks/useAttempt';
import { errorCode, errorText } from '../../i18n/errorText';
import { formatDuration } from '../../i18n/format';
import { useGetSettingsQuery } from '../../redux/features/account/accountApi';
import type { CodeRequest } from '../../types/auth';
import { formatPhone } from '../../utils/formatPhone';

const BAD_CODE = [
  'incorrect_code',
  'code_expired',
  'wrong_number_code',
  'lapsed_code',
];
const isBadCode = (error: unknown): boolean =>
  BAD_CODE.includes(errorCode(error) ?? '');

interface Props {
  phone: string;
  /** With none, the person already has a code. */
  request?: CodeRequest;
  /** False for a number that is known to have none, and so no mail address either. */
  hasAccount?: boolean;
  requestCode(phone: string): Promise<CodeRequest>;
  submit(code: string): Promise<unknown>;
}

/** Takes the code that proves a number, and offers a new one. */
export function CodeEntry({
  phone,
  request: first,
  hasAccount = true,
  requestCode,
  submit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const settings = useGetSettingsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [code, setCode] = useState('');
  const [request, setRequest] = useState(first);
  const seconds = useSecondsUntil(request?.resendAt ?? 0);
  const { run, busy, error } = useAttempt();

  const verify = (digits: string): unknown =>
    run(() =>
      submit(digits).catch((failure: unknown) => {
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
    <>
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
      {hasAccount && settings.data?.mail && request && (
        <Text color="quiet" center>
          {t('notifications.reach.email.codeToo')}
        </Text>
      )}
      {busy && <Spinner />}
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
    </>
  );
}
