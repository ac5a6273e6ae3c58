import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { Icon } from '../ui/Icon';
import { DiscRow } from './DiscRow';

export function RequestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state => selectRequestIds(state).length);
  if (count === 0) return null;
  return (
    <DiscRow
      icon={Inbox}
      size={52}
      title={t('chats.requests.title')}
      note={t('chats.requests.count', { count })}
      trailing={<Icon of={ChevronRight} size={18} color="quiet" />}
      onPress={() => navigation.navigate('Requests')}
    />
  );
}
