import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HostOnly } from '../../components/host/HostOnly';
import { ResidentList } from '../../components/host/ResidentList';

export function ResidentsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <HostOnly title={t('host.people.title')}>
      <ResidentList />
    </HostOnly>
  );
}
