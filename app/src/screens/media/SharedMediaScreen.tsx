import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SharedList } from '../../components/media/SharedList';
import { Chip } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { SHARED_KINDS } from '../../redux/features/media/sharedEntries';
import { space } from '../../theme';
import type { ScreenProps, StackRoutes } from '../../types/routes';

export function SharedMediaScreen({
  route,
}: ScreenProps<'SharedMedia'>): ReactElement {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NavigationProp<StackRoutes, 'SharedMedia'>>();
  const kind = SHARED_KINDS.find(one => one === route.params.kind) ?? 'media';
  const title = t('chats.sharedMedia');
  return (
    <Screen title={title}>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {SHARED_KINDS.map(one => (
          <Chip
            key={one}
            title={t(`media.shared.${one}`)}
            active={one === kind}
            onPress={() => navigation.setParams({ kind: one })}
          />
        ))}
      </View>
      <SharedList key={kind} chatId={route.params.chatId} kind={kind} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
