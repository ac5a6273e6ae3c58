import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { copyAndSay } from '../../hooks/prompts';
import { wordableOf } from '../../hooks/chats/useChatPreview';
import { useMessageWording } from '../../hooks/chats/useMessageWording';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import { useAppSelector } from '../../hooks/redux';
import { errorText } from '../../i18n/errorText';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectStrandedSends } from '../../redux/features/outbox/outboxSelectors';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function Stranded({ send }: { send: PendingSend }): ReactElement {
  const { t } = useTranslation();
  const { discard } = usePendingActions(send);
  const { chatTitle: title, text } = send;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="rowTitle">
          {title
            ? t('chats.stranded.title', { title })
            : t('chats.stranded.untitled')}
        </Text>
        <Text variant="preview" color="red">
          {errorText(send.error)}
        </Text>
      </View>
      <Text numberOfLines={3}>{useMessageWording(wordableOf(send))}</Text>
      <View style={styles.buttons}>
        {text ? (
          <Button
            small
            kind="quiet"
            title={t('common.copy')}
            onPress={() => copyAndSay(text)}
          />
        ) : null}
        <Button
          small
          kind="danger"
          title={t('common.discard')}
          onPress={discard}
        />
      </View>
    </Card>
  );
}

/** Unsent messages whose chat is gone, kept until their writer lets them go. */
export function StrandedSends(): ReactElement[] {
  return useAppSelector(selectStrandedSends).map(send => (
    <Stranded key={send.id} send={send} />
  ));
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.xl,
    marginVertical: space.xs,
    paddingBottom: space.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
