import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '../ui/Empty';

export function NoWishes({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty
      icon={Gift}
      title={t('wishes.none')}
      text={t('wishes.noneText')}
      action={{ title: t('wishes.add'), onPress: onAdd }}
    />
  );
}
