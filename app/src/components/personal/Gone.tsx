import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/useGoBack';
import { Empty } from '../ui/Empty';

/** In place of something that was deleted, perhaps on another device. */
export function Gone({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const action = { title: t('common.close'), onPress: useGoBack() };
  return <Empty icon={SearchX} title={title} action={action} />;
}
