import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/redux';
import { selectSealedIds } from '../../redux/features/sealing/looking';
import { selectOwnKeys } from '../../redux/features/sealing/sealingSelectors';
import { space } from '../../theme';
import { Text } from '../ui/Text';

/** Where the search takes in a sealed chat, says who learns the query. */
export function SealedSearchNote({
  chatId,
}: {
  chatId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const applies = useAppSelector(
    state => selectSealedIds(state, chatId).length > 0,
  );
  const isLocked = useAppSelector(state => !selectOwnKeys(state));
  if (!applies) return null;
  return (
    <Text variant="caption" color="quiet" style={styles.note}>
      {t(chatId ? 'search.onDevice' : 'search.toServer')}
      {isLocked && ` ${t('search.locked')}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
