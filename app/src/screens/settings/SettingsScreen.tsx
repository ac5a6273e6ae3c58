import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationSettings } from '../../components/invitations/InvitationSettings';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { LookSettings } from '../../components/settings/LookSettings';
import { OwnProfile } from '../../components/settings/OwnProfile';
import { Column } from '../../components/ui/Column';
import { LinkRow } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useServerHasLevel } from '../../hooks/useServerHasLevel';

function SavedLink(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useServerHasLevel(2)) return null;
  return (
    <Section>
      <LinkRow
        icon={Bookmark}
        tint="amber"
        title={t('keeping.saved')}
        onPress={() => navigate('Saved')}
      />
    </Section>
  );
}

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
