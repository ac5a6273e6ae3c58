import House from 'lucide-react-native/icons/house';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsHost } from '../../hooks/invitations/useIsHost';
import { Empty } from '../ui/Empty';
import { Screen } from '../ui/Screen';

/** A screen whose content is mounted for hosts alone. */
export function HostOnly({
  children,
  ...screen
}: ComponentProps<typeof Screen>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen {...screen}>
      {useIsHost() ? (
        children
      ) : (
        <Empty
          icon={House}
          title={t('host.onlyTitle')}
          text={t('host.onlyText')}
        />
      )}
    </Screen>
  );
}
