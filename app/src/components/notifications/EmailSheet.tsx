import { valibotResolver } from '@hookform/resolvers/valibot';
import { EmailAddress, LIMITS, type MailLanguage } from '@kith/protocol';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { toast } from '../../hooks/prompts';
import { useAttempt } from '../../hooks/useAttempt';
import { errorCode } from '../../i18n/errorText';
import { emailApi } from '../../redux/features/account/emailApi';
import { OneTimeCodeField } from '../auth/OneTimeCodeField';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { FormField } from '../ui/FormField';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const isBadCode = (error: unknown): boolean =>
  errorCode(error) === 'incorrect_email_code' ||
  errorCode(error) === 'email_code_expired';

function AddressStep({
  initial,
  onSent,
}: {
  initial: string;
  onSent(email: string): void;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const [setEmail] = emailApi.useSetEmailMutation();
  const { run, busy, error } = useAttempt();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(v.object({ email: EmailAddress })),
    defaultValues: { email: initial },
  });
  const submit = handleSubmit(({ email }) =>
    run(async () => {
      const language = i18n.language as MailLanguage;
      await setEmail({ body: { email, language } }).unwrap();
      onSent(email);
    }),
  );
  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('notifications.reach.email.address')}
        hint={t('notifications.reach.email.hint')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <FieldError of={error} />
      <Button title={t('auth.sendCode')} busy={busy} onPress={submit} />
    </>
  );
}

function CodeStep({
  email,
  onBack,
  onDone,
}: {
  email: string;
  onBack(): void;
  onDone(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [verifyEmail] = emailApi.useVerifyEmailMutation();
  const [code, setCode] = useState('');
  const { run, busy, error } = useAttempt();
  const verify = (digits: string): unknown =>
    run(async () => {
      const answer = await verifyEmail({ body: { code: digits } });
      if (isBadCode(answer.error)) setCode('');
      if (answer.error) throw answer.error;
      toast(t('notifications.reach.email.added'));
      onDone();
    });
  return (
    <>
      <Text color="quiet">
        {t('notifications.reach.email.sent', { email })}
      </Text>
      <OneTimeCodeField
        label={t('auth.code')}
        value={code}
        wrong={isBadCode(error)}
        onChange={digits => {
          setCode(digits);
          if (digits.length === LIMITS.codeDigits) verify(digits);
        }}
      />
      <FieldError of={error} />
      {code.length === LIMITS.codeDigits && (
        <Button
          title={t(error ? 'common.retry' : 'auth.continue')}
          busy={busy}
          onPress={() => verify(code)}
        />
      )}
      <Button
        kind="link"
        title={t('notifications.reach.email.again')}
        onPress={onBack}
      />
    </>
  );
}

/** Asks for an address, and then for the code that was mailed to it. */
export function EmailSheet({
  pending,
  onClose,
}: {
  /** An address whose code has been sent already. */
  pending: string | null;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [{ email, sent }, setStep] = useState({
    email: pending ?? '',
    sent: pending !== null,
  });
  return (
    <Sheet
      padded
      title={t(sent ? 'auth.codeTitle' : 'notifications.reach.email.yours')}
      onClose={onClose}
    >
      {sent ? (
        <CodeStep
          email={email}
          onBack={() => setStep({ email, sent: false })}
          onDone={onClose}
        />
      ) : (
        <AddressStep
          initial={email}
          onSent={to => setStep({ email: to, sent: true })}
        />
      )}
    </Sheet>
  );
}
