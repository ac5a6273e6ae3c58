import { useNavigation } from '@react-navigation/native';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Welcome } from '../../components/auth/Welcome';
import { Button } from '../../components/ui/Button';
import { FieldError, Field } from '../../components/ui/Field';
import { FieldPair } from '../../components/ui/FieldPair';
import { FormScreen } from '../../components/ui/FormScreen';
import { NoticeStrip } from '../../components/ui/NoticeStrip';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { currentLocale } from '../../i18n';
import { errorCode, errorText } from '../../i18n/errorText';
import { selectUnsentCount } from '../../redux/features/outbox/outboxSelectors';
import {
  selectAccountDeleted,
  selectAccountSuspended,
  selectServerAddress,
  selectSessionExpired,
} from '../../redux/features/session/sessionSelectors';
import { setServerAddress } from '../../redux/features/session/sessionThunks';
import { incomingLinks } from '../../services/device/incomingLinks';
import { failureOf } from '../../services/failure';
import { joinLinkIn, phonePath } from '../../utils/chats/inviteLinks';
import { callingCodeOf, typedPhone } from '../../utils/typedPhone';

// A browser's server is the one that it came from.
const ASKS_FOR_SERVER = Platform.OS !== 'web';
const NOT_A_PHONE = { code: 'invalid', issue: 'invalid.phone' };

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestCode = useCodeRequest();
  const expired = useAppSelector(selectSessionExpired);
  const deleted = useAppSelector(selectAccountDeleted);
  const suspended = useAppSelector(selectAccountSuspended);
  const unsent = useAppSelector(selectUnsentCount);
  const [address, setAddress] = useState(useAppSelector(selectServerAddress));
  const [callingCode, setCallingCode] = useState(() =>
    callingCodeOf(currentLocale()),
  );
  const [number, setNumber] = useState('');
  const { run, busy, error } = useAttempt();

  const goOn = ({ ask }: { ask: boolean }): unknown =>
    run(async () => {
      const phone = typedPhone(callingCode, number);
      if (!phone) throw NOT_A_PHONE;
      if (ASKS_FOR_SERVER) await dispatch(setServerAddress(address));
      navigation.navigate('EnterCode', {
        phone,
        request: ask ? await requestCode(phone) : undefined,
      });
    });
  const submit = (): unknown => goOn({ ask: true });

  const showLinkCode = (): unknown =>
    run(async () => {
      if (ASKS_FOR_SERVER) await dispatch(setServerAddress(address));
      navigation.navigate('ShowLinkCode');
    });

  function typeAddress(text: string): void {
    const pasted = text.length > address.length + 1 && joinLinkIn(text);
    if (pasted && pasted.server) {
      incomingLinks.hold(phonePath(pasted.server, pasted));
    } else setAddress(text);
  }

  const code = errorCode(error);
  const field =
    code === 'invalid'
      ? 'phone'
      : code?.endsWith('_address')
        ? 'server'
        : 'none';
  const errors = error ? { [field]: errorText(error) } : {};
  return (
    <FormScreen
      title={
        navigation.getState()?.routes[0]?.name === 'Invited'
          ? t('auth.signIn')
          : undefined
      }
      foot={
        <>
          <Button
            kind="link"
            title={t('auth.haveCode')}
            onPress={() => goOn({ ask: false })}
          />
          <Button
            kind="quiet"
            icon={MonitorSmartphone}
            title={t('linking.entry')}
            onPress={showLinkCode}
          />
        </>
      }
    >
      <Welcome logo title={t('auth.welcome')} text={t('auth.welcomeText')} />
      {deleted && <NoticeStrip text={t('settings.deleted')} />}
      {suspended && <NoticeStrip text={errorText(failureOf('suspended'))} />}
      {expired && !suspended && (
        <NoticeStrip
          text={
            unsent > 0
              ? t('auth.expiredWithUnsent', { count: unsent })
              : t('auth.expired')
          }
        />
      )}
      {ASKS_FOR_SERVER && (
        <Field
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          error={errors.server}
          value={address}
          onChangeText={typeAddress}
          placeholder="kith.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FieldPair short="first">
        <Field
          label={t('auth.countryCode')}
          value={callingCode}
          onChangeText={setCallingCode}
          inputMode="tel"
          maxLength={5}
        />
        <Field
          label={t('auth.phone')}
          error={errors.phone}
          value={number}
          onChangeText={setNumber}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submit}
        />
      </FieldPair>
      <FieldError>{errors.none}</FieldError>
      <Button
        title={t(
          code === 'timeout' || code === 'offline'
            ? 'common.retry'
            : 'auth.sendCode',
        )}
        busy={busy}
        onPress={submit}
      />
    </FormScreen>
  );
}
