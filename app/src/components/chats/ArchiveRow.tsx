import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/redux';
import { selectFiltered } from '../../redux/features/chats/chatFilters';
import { DiscRow } from './DiscRow';

export function ArchiveRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useAppSelector(selectFiltered.archived);
  const unread = useAppSelector(
    state => selectFiltered.unread(state).filter(id => ids.includes(id)).length,
  );
  if (ids.length === 0) return null;
  return (
    <DiscRow
      icon={Archive}
      size={54}
      title={t('tidying.archive.title')}
      note={
        unread > 0
          ? t('tidying.archive.unread', { count: unread })
          : t('tidying.archive.count', { count: ids.length })
      }
      chevron
      onPress={() => navigation.navigate('ChatArchive')}
    />
  );
}
