import type { ContactGroup } from '@kith/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from '../ui/Chip';
import { GroupNameSheet } from './GroupNameSheet';

interface Props {
  groups: ContactGroup[];
  activeId: string | undefined;
  onChoose(id: string | undefined): void;
}

export function GroupChips({
  groups,
  activeId,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const choices = [{ id: undefined, name: t('circle.all') }, ...groups];
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, styles.gutters]}
      >
        <View
          role="radiogroup"
          aria-label={t('circle.groups')}
          style={styles.chips}
        >
          {choices.map(({ id, name }) => (
            <Chip
              key={id ?? 'all'}
              title={name}
              active={id === activeId}
              onPress={() => onChoose(id)}
            />
          ))}
        </View>
        <Chip
          title={t('circle.newGroup')}
          icon={Plus}
          onPress={() => setCreating(true)}
        />
      </ScrollView>
      {creating && (
        <GroupNameSheet
          onSaved={({ id }) => onChoose(id)}
          onClose={() => setCreating(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  gutters: { paddingHorizontal: space.lg },
});
