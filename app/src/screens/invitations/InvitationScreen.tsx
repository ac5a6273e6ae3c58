import type { LinkPreview, User } from '@kith/protocol';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { DeadLink, isDead } from '../../components/invitations/DeadLink';
import { LinkHeading } from '../../components/invitations/LinkHeading';
import {
  SignOutToUse,
  useIsElsewhere,
} from '../../components/invitations/SignOutToUse';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { Empty } from '../../components/ui/Empty';
import { FieldError } from '../../components/ui/Field';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useGoToChat } from '../../hooks/chats/useGoToChat';
import { toast } from '../../hooks/prompts';
import { useAppSelector } from '../../hooks/redux';
import { useGoBack } from '../../hooks/useGoBack';
import { errorCode } from '../../i18n/errorText';
import { invitationsApi } from '../../redux/features/invitations/invitationsApi';
import { selectUser } from '../../redux/features/session/sessionSelectors';
import { failureOf } from '../../services/failure';
import type { ScreenProps } from '../../types/routes';
import type { JoinLink } from '../../utils/chats/inviteLinks';

const suits = ({ kind, phone }: LinkPreview, user: User | null): boolean =>
  kind === 'host' ||
  kind === 'open' ||
  (kind === 'number' && phone === user?.phone);

function Offer({ link }: { link: JoinLink }): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const openChat = useGoToChat();
  const goBack = useGoBack();
  const call = { body: { token: link.token } };
  const query = invitationsApi.usePreviewLinkQuery(call, {
    refetchOnMountOrArgChange: true,
  });
  const [accept, { isLoading, error }] =
    invitationsApi.useAcceptInvitationMutation();

  async function take(): Promise<void> {
    const { data } = await accept(call);
    if (!data) return;
    if (query.data?.kind === 'host') toast(t('invitations.link.isHost'));
    if (data.chatIds[0]) openChat(data.chatIds[0]);
    else goBack();
  }

  // People come back by the link that they joined with. For them, it leads where it led.
  const used = errorCode(query.error) === 'invitation_used';
  const comeBack = useEffectEvent(take);
  useEffect(() => {
    if (used) void comeBack();
  }, [used]);

  if (used && !error) return <Skeleton />;
  if (isDead(query.error)) return <DeadLink error={query.error} />;
  return (
    <Loaded query={query}>
      {preview => {
        if (preview.inviter?.id === user?.id) {
          return (
            <Empty
              icon={Send}
              title={t('invitations.link.ownTitle')}
              text={t('invitations.link.ownText')}
            />
          );
        }
        if (!suits(preview, user)) return <SignOutToUse link={link} />;
        return (
          <Column padded>
            <LinkHeading preview={preview} />
            <FieldError of={error} />
            <Button
              title={t('invitations.link.accept')}
              busy={isLoading}
              onPress={take}
            />
          </Column>
        );
      }}
    </Loaded>
  );
}

/** An invitation, opened by someone who is signed in. */
export function InvitationScreen({
  route,
}: ScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const { token, server } = route.params ?? {};
  const elsewhere = useIsElsewhere(server);
  const Content = elsewhere ? SignOutToUse : Offer;
  return (
    <Screen title={t('invitations.link.title')}>
      {token ? (
        <Content key={token} link={{ kind: 'invitation', token, server }} />
      ) : (
        <DeadLink error={failureOf('invitation_unknown')} />
      )}
    </Screen>
  );
}
