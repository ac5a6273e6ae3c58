import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { selectIsLocked } from '../../redux/features/sealing/sealingSelectors';
import { Empty } from '../ui/Empty';

/** Shows what needs the account's keys, or the way to them. */
export function WhenUnlocked({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!useAppSelector(selectIsLocked)) return children;
  return (
    <Empty
      icon={Lock}
      title={t('sealing.unlock.title')}
      text={t('sealing.unlock.explain')}
      action={{
        title: t('sealing.unlock.action'),
        onPress: () => navigate('Unlock'),
      }}
    />
  );
}
