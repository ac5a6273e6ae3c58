import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { succeeds } from '../../hooks/prompts';
import { connectionsApi } from '../../redux/features/circle/connectionsApi';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Stands in a group's conversation until it is answered, on any device. */
export function SharingQuestion({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();

  const [setSharing, { isLoading, originalArgs }] =
    connectionsApi.useSetSharingMutation();
  const answer = (share: boolean) => ({
    small: true,
    style: styles.button,
    busy: isLoading && originalArgs?.body.share === share,
    onPress: () =>
      succeeds(setSharing({ params: { id: chat.id }, body: { share } })),
  });
  return (
    <ScrollView style={styles.room} keyboardShouldPersistTaps="handled">
      <Card style={styles.card}>
        <Text variant="rowTitle">{t('connect.sharing.question')}</Text>
        <Text variant="preview" color="quiet">
          {t('connect.sharing.explain')}
        </Text>
        <View style={styles.buttons}>
          <Button title={t('connect.sharing.yes')} {...answer(true)} />
          <Button
            kind="quiet"
            title={t('connect.sharing.no')}
            {...answer(false)}
          />
        </View>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 0, maxHeight: 220 },
  card: {
    gap: space.xs,
    marginHorizontal: space.md,
    marginVertical: space.xs,
    paddingBottom: space.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  button: { flexGrow: 1 },
});
