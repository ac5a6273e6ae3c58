import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HostOnly } from '../../components/host/HostOnly';
import { HostOverview } from '../../components/host/HostOverview';

export function HostScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <HostOnly canvas title={t('host.title')}>
      <HostOverview />
    </HostOnly>
  );
}
