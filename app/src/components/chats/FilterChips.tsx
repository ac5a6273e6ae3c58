import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/redux';
import {
  CHAT_FILTERS,
  type ChatListFilter,
  selectFiltered,
} from '../../redux/features/chats/chatFilters';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';

interface Props {
  value: ChatListFilter;
  onChange(filter: ChatListFilter): void;
}

export function FilterChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const counts = {
    all: 0,
    unread: useAppSelector(state => selectFiltered.unread(state).length),
    groups: useAppSelector(state => selectFiltered.groups(state).length),
  };
  return (
    <View
      role="radiogroup"
      aria-label={t('chats.filter.label')}
      style={styles.chips}
    >
      {CHAT_FILTERS.map(filter => (
        <Chip
          key={filter}
          title={t(`chats.filter.${filter}`)}
          count={counts[filter]}
          active={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
});
