import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Abilities } from '../../components/notifications/Abilities';
import { EmailSection } from '../../components/notifications/EmailSection';
import { HomeScreenOffer } from '../../components/shell/HomeScreenOffer';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';

export function ReachScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen canvas title={t('notifications.reach.title')}>
      <Column>
        <Abilities />
        <EmailSection />
        <HomeScreenOffer />
      </Column>
    </Screen>
  );
}
