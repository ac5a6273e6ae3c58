import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeadLink, isDead } from '../../components/invitations/DeadLink';
import { JoinForm } from '../../components/invitations/JoinForm';
import { LinkHeading } from '../../components/invitations/LinkHeading';
import { WaitingForHost } from '../../components/invitations/WaitingForHost';
import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { Failed } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useAsked, useGuestLink } from '../../hooks/invitations/useGuestLink';
import { useLinkServer } from '../../hooks/invitations/useLinkServer';
import { errorCode } from '../../i18n/errorText';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { incomingLinks } from '../../services/device/incomingLinks';
import { openInPhoneApp } from '../../services/device/phoneApp';
import { type Asked, rememberAsked, retryKey } from '../../services/joining';
import {
  hostIn,
  type JoinLink,
  phonePath,
} from '../../utils/chats/inviteLinks';

function dropLink(): void {
  rememberAsked(null);
  incomingLinks.hold('');
}

function Trouble({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const signIn = { title: t('auth.signIn'), onPress: dropLink };
  if (isDead(error)) {
    return (
      <Screen>
        <DeadLink error={error} action={signIn} />
      </Screen>
    );
  }
  return (
    <Screen>
      {error ? <Failed error={error} onRetry={onRetry} /> : <Skeleton />}
      {error ? <Button kind="link" {...signIn} /> : null}
    </Screen>
  );
}

function Landing({
  link,
  earlier,
}: {
  link: JoinLink;
  earlier?: Asked;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    currentData: preview,
    error,
    refetch,
  } = invitationsApi.usePreviewLinkQuery(
    { body: { token: link.token, retryKey: retryKey() } },
    { refetchOnMountOrArgChange: true },
  );
  // A server of release 0.1 shows a group's link only after sign-in.
  const tooOld = errorCode(error) === 'not_found';
  useEffect(() => {
    if (tooOld) navigation.dispatch(StackActions.replace('SignIn'));
  }, [tooOld, navigation]);

  if (!preview || isDead(error)) {
    return <Trouble error={error} onRetry={refetch} />;
  }
  const { server = '' } = link;
  const full = preview.kind === 'group' && preview.groups[0]?.full;
  return (
    <FormScreen>
      <LinkHeading preview={preview} />
      {!full && <JoinForm link={link} preview={preview} earlier={earlier} />}
      <View>
        {preview.kind !== 'signIn' && (
          <Button
            kind="link"
            title={t('invitations.link.haveAccount')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {openInPhoneApp && (
          <Button
            kind="link"
            title={t('invitations.link.openApp')}
            onPress={() =>
              openInPhoneApp?.(`kith://app/${phonePath(server, link)}`)
            }
          />
        )}
      </View>
      {server !== '' && (
        <Text variant="note" color="quiet" center>
          {t('invitations.link.onServer', { host: hostIn(server) })}
        </Text>
      )}
    </FormScreen>
  );
}

/** Where a link brings someone who is signed out. Only a tap here spends it. */
export function InvitedScreen(): ReactElement | null {
  const link = useGuestLink();
  const asked = useAsked();
  const server = useLinkServer(link?.server);
  const [correcting, setCorrecting] = useState<Asked>();
  if (!link) return null;
  if (!server.ready) {
    return <Trouble error={server.error} onRetry={server.retry} />;
  }
  if (asked?.link.token !== link.token) return <Landing link={link} />;
  if (asked === correcting) return <Landing link={link} earlier={asked} />;
  return (
    <Screen>
      <WaitingForHost
        key={asked.token}
        asked={asked}
        onChange={() => setCorrecting(asked)}
      />
    </Screen>
  );
}
