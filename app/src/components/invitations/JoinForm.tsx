import { valibotResolver } from '@hookform/resolvers/valibot';
import { DisplayName, type LinkPreview } from '@kith/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useAppDispatch } from '../../hooks/redux';
import { useAttempt } from '../../hooks/useAttempt';
import { currentLocale } from '../../i18n';
import { errorCode } from '../../i18n/errorText';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { joinByLink } from '../../redux/features/invitations/joinByLink';
import { type Asked, rememberAsked, retryKey } from '../../services/joining';
import type { JoinLink } from '../../utils/chats/inviteLinks';
import { formatPhone } from '../../utils/formatPhone';
import { callingCodeOf, typedPhone } from '../../utils/typedPhone';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { FieldPair } from '../ui/FieldPair';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

const formFor = (asksName: boolean, asksNumber: boolean) =>
  v.pipe(
    v.object({
      displayName: asksName ? DisplayName : v.string(),
      callingCode: v.string(),
      number: v.string(),
    }),
    v.forward(
      v.partialCheck(
        [['callingCode'], ['number']],
        ({ callingCode, number }) =>
          !asksNumber || typedPhone(callingCode, number) !== null,
        'invalid.phone',
      ),
      ['number'],
    ),
  );

interface Props {
  link: JoinLink;
  preview: LinkPreview;
  /** What they are correcting. */
  earlier?: Asked;
}

/** All that a newcomer has to say: a name, and their number unless a host has vouched for it. */
export function JoinForm({ link, preview, earlier }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { token } = link;
  const { kind, needs } = preview;
  const requestCode = useCodeRequest(token);
  const [askHost] = invitationsApi.useAskHostMutation();
  const { run, busy, error } = useAttempt();
  const asksName = kind !== 'signIn';
  const asksNumber = asksName && !preview.phone;
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(formFor(asksName, asksNumber)),
    defaultValues: {
      displayName: earlier?.displayName ?? preview.name ?? '',
      callingCode: callingCodeOf(currentLocale()),
      number: earlier?.phone ?? '',
    },
  });

  async function goOn(
    by: typeof needs,
    displayName: string,
    phone: string | null,
  ) {
    if (by === 'approval' && phone) {
      const body = { token, phone, displayName, retryKey: retryKey() };
      const answer = await askHost({ body }).unwrap();
      rememberAsked({ link, token: answer.token, displayName, phone });
    } else if (by === 'code' && phone) {
      const request = await requestCode(phone);
      navigation.navigate('EnterCode', {
        phone,
        request,
        invited: { token, displayName },
      });
    } else {
      const proof = {
        token,
        displayName: displayName || undefined,
        phone: phone ?? undefined,
      };
      await dispatch(joinByLink(proof, kind === 'host' ? 'settings/host' : ''));
    }
  }
  const submit = (by: typeof needs) =>
    handleSubmit(({ displayName, callingCode, number }) =>
      run(() => goOn(by, displayName, typedPhone(callingCode, number))),
    )();

  const action = {
    code: t('auth.sendCode'),
    approval: t('invitations.link.ask'),
    nothing:
      kind === 'number' ? t('invitations.link.join') : t('auth.continue'),
  }[needs ?? 'nothing'];
  const smsTried =
    formState.isSubmitSuccessful && errorCode(error) !== 'no_host';
  return (
    <>
      {asksName && (
        <FormField
          control={control}
          name="displayName"
          label={t('auth.name')}
          hint={
            preview.phone
              ? t('invitations.link.yourNumber', {
                  phone: formatPhone(preview.phone),
                })
              : undefined
          }
          autoComplete="name"
          onSubmitEditing={() => submit(needs)}
        />
      )}
      {asksNumber && (
        <FieldPair short="first">
          <FormField
            control={control}
            name="callingCode"
            label={t('auth.countryCode')}
            inputMode="tel"
            maxLength={5}
          />
          <FormField
            control={control}
            name="number"
            label={t('auth.phone')}
            inputMode="tel"
            autoComplete="tel"
            onSubmitEditing={() => submit(needs)}
          />
        </FieldPair>
      )}
      {needs === 'approval' && (
        <Text variant="preview" color="quiet">
          {t('invitations.link.askHint')}
        </Text>
      )}
      <FieldError of={error} />
      <Button title={action} busy={busy} onPress={() => submit(needs)} />
      {needs === 'code' && smsTried && (
        <Button
          kind="link"
          title={t('invitations.link.askInstead')}
          onPress={() => submit('approval')}
        />
      )}
    </>
  );
}
