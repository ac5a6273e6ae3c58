import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkOrigin } from '../../hooks/invitations/useLinkOrigin';
import { useAppSelector } from '../../hooks/redux';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { selectServerAddress } from '../../redux/features/session/sessionSelectors';
import { incomingLinks } from '../../services/device/incomingLinks';
import {
  hostIn,
  type JoinLink,
  linkPath,
  phonePath,
} from '../../utils/chats/inviteLinks';
import { Empty } from '../ui/Empty';

/** Whether a link names another server, which this one must not be shown its token for. */
export function useIsElsewhere(server: string | undefined): boolean {
  const own = [useLinkOrigin(), useAppSelector(selectServerAddress)];
  return server !== undefined && !own.includes(server);
}

/** For a link that is not for this account. It waits through the sign-out. */
export function SignOutToUse({ link }: { link: JoinLink }): ReactElement {
  const { t } = useTranslation();
  const { server } = link;
  const elsewhere = useIsElsewhere(server) && server;
  const { signingOut } = useAccountActions(() =>
    incomingLinks.hold(server ? phonePath(server, link) : linkPath(link)),
  );
  return (
    <Empty
      icon={LogOut}
      title={
        elsewhere
          ? t('invitations.link.otherServer', { host: hostIn(elsewhere) })
          : t('invitations.link.otherAccount')
      }
      text={t('invitations.link.signOutText')}
      action={{ title: t('settings.signOut'), ...signingOut }}
    />
  );
}
