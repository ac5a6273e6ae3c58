import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SharedList } from '../../components/media/SharedList';
import { Chip } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import {
  SHARED_KINDS,
  type SharedKind,
} from '../../redux/features/media/sharedApi';
import { space } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function SharedMediaScreen({
  route,
}: ScreenProps<'SharedMedia'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<SharedKind>('media');
  const title = t('chats.sharedMedia');
  return (
    <Screen title={title}>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {SHARED_KINDS.map(one => (
          <Chip
            key={one}
            title={t(`media.shared.${one}`)}
            active={one === kind}
            onPress={() => setKind(one)}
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
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
  },
});
