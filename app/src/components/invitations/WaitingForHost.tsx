import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/redux';
import { errorText } from '../../i18n/errorText';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { joinByLink } from '../../redux/features/invitations/joinByLink';
import { type Failure, isRetryable, toFailure } from '../../services/failure';
import { type Asked, rememberAsked, retryKey } from '../../services/joining';
import { formatPhone } from '../../utils/formatPhone';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { FieldError } from '../ui/Field';
import { DeadLink, isDead } from './DeadLink';

const ASK_EVERY_MS = 4000;

interface Props {
  asked: Asked;
  onChange(): void;
}

/** Moves on by itself once a host approves. */
export function WaitingForHost({ asked, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const { token, displayName: name, phone } = asked;
  const [ending, setEnding] = useState<unknown>();
  const [trouble, setTrouble] = useState<Failure>();
  const { currentData, error, fulfilledTimeStamp } =
    invitationsApi.usePreviewLinkQuery(
      { body: { token, retryKey: retryKey() } },
      { pollingInterval: ASK_EVERY_MS, skip: Boolean(ending) },
    );
  if (!ending && isDead(error)) setEnding(error);
  const approved = currentData?.needs === null;

  // After each answer, so that a try that the link lost is made again.
  useEffect(() => {
    if (!approved) return;
    dispatch(joinByLink({ token })).catch((thrown: unknown) => {
      const failure = toFailure(thrown);
      (isRetryable(failure) ? setTrouble : setEnding)(failure);
    });
  }, [approved, fulfilledTimeStamp, dispatch, token]);

  if (ending) {
    const action = {
      title: t('invitations.news.dismiss'),
      onPress: () => rememberAsked(null),
    };
    return <DeadLink error={ending} action={action} />;
  }
  if (approved) {
    const text = trouble ? errorText(trouble) : t('invitations.wait.signingIn');
    return (
      <Empty
        icon={PartyPopper}
        title={t('invitations.wait.approved')}
        text={text}
      />
    );
  }
  return (
    <Empty
      icon={Hourglass}
      title={t('invitations.wait.title')}
      text={t('invitations.wait.text', { name, phone: formatPhone(phone) })}
    >
      <FieldError>{error ? t('invitations.wait.offline') : null}</FieldError>
      <Button
        kind="link"
        title={t('invitations.wait.change')}
        onPress={onChange}
      />
      <Button
        kind="link"
        title={t('invitations.link.haveAccount')}
        onPress={() => navigate('SignIn')}
      />
    </Empty>
  );
}
