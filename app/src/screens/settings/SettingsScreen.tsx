import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationSettings } from '../../components/invitations/InvitationSettings';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { LookSettings } from '../../components/settings/LookSettings';
import { OwnProfile } from '../../components/settings/OwnProfile';
import { SavedLink } from '../../components/settings/SavedLink';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen canvas title={t('settings.title')}>
      <Column>
        <OwnProfile />
        <InvitationSettings />
        <SavedLink />
        <LookSettings />
        <NotificationSettings />
        <AccountSettings />
      </Column>
    </Screen>
  );
}
