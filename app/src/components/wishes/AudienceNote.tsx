import type { Wish } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAudience } from '../../hooks/wishes/useAudience';
import { space } from '../../theme';
import { Text } from '../ui/Text';

/** Tells a wish's owner who can see it, and where. */
export function AudienceNote(
  sharing: Pick<Wish, 'visibility' | 'visibleTo'>,
): ReactElement {
  const { t } = useTranslation();
  const isSharedWith = useAudience();
  const all = sharing.visibility === 'circle';
  const count = sharing.visibleTo.filter(id =>
    isSharedWith(sharing, id),
  ).length;
  return (
    <View style={styles.note}>
      <Text variant="section" color="quiet" center>
        {all ? t('wishes.shared') : t('wishes.chosen', { count })}
      </Text>
      {(all || count > 0) && (
        <Text variant="note" color="quiet" center>
          {t('wishes.listedFor')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 2, paddingHorizontal: space.sm },
});
