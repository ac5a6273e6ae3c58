import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useConnections } from '../../hooks/circle/useConnections';
import { useAppSelector } from '../../hooks/redux';
import {
  CHAT_FILTERS,
  type ChatListFilter,
  selectFiltered,
} from '../../redux/features/chats/chatFilters';
import { selectRequestIds } from '../../redux/features/chats/chatSelectors';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';

/** It leads to a screen of its own, where each request has its answers. */
function RequestsChip(): ReactElement | null {
  const t = useTranslate();
  const navigation = useNavigation();
  const chats = useAppSelector(state => selectRequestIds(state).length);
  const count = chats + useConnections().requests.length;
  if (count === 0) return null;
  return (
    <Chip
      calling
      title={t('chats.requests.title')}
      label={t('chats.requests.label', { count })}
      count={count}
      onPress={() => navigation.navigate('Requests')}
    />
  );
}

function Filter({
  filter,
  ...chip
}: {
  filter: ChatListFilter;
  active: boolean;
  onPress(): void;
}): ReactElement {
  const t = useTranslate();
  const count = useAppSelector(state =>
    filter === 'all' ? 0 : selectFiltered[filter](state).length,
  );
  return <Chip {...chip} title={t(`chats.filter.${filter}`)} count={count} />;
}

interface Props {
  /** Null where there are no chats to narrow. */
  value: ChatListFilter | null;
  onChange(filter: ChatListFilter): void;
}

export function FilterChips({ value, onChange }: Props): ReactElement {
  const t = useTranslate();
  return (
    <View style={[styles.chips, styles.gutters]}>
      {value && (
        <View
          role="radiogroup"
          aria-label={t('chats.filter.label')}
          style={styles.chips}
        >
          {CHAT_FILTERS.map(filter => (
            <Filter
              key={filter}
              filter={filter}
              active={filter === value}
              onPress={() => onChange(filter)}
            />
          ))}
        </View>
      )}
      <RequestsChip />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: '100%',
  },
  gutters: { paddingLeft: space.lg, paddingRight: space.xs },
});
