import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkCode } from '../../components/auth/LinkCode';
import { Screen } from '../../components/ui/Screen';

export function ShowLinkCodeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('linking.show.title')}>
      <LinkCode area="linking.show" />
    </Screen>
  );
}
