import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnections } from '../../hooks/circle/useConnections';
import { useAppSelector } from '../../hooks/redux';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { DiscRow } from './DiscRow';

export function RequestsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chats = useAppSelector(state => selectRequestIds(state).length);
  const count = chats + useConnections().requests.length;
  if (count === 0) return null;
  return (
    <DiscRow
      icon={Inbox}
      size={54}
      title={t('chats.requests.title')}
      note={t('chats.requests.count', { count })}
      chevron
      onPress={() => navigation.navigate('Requests')}
    />
  );
}
