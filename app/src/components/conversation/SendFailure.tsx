import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import { unreadableIn } from '../../redux/features/media/mediaThunks';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { space } from '../../theme';
import { UnreadableOffers } from '../media/UnreadableOffers';
import { Button } from '../ui/Button';
import { PlainView } from '../ui/plain';
import { Text } from '../ui/Text';

/** Under a message that was not sent: why, and what can be done. */
export function SendFailure({ send }: { send: PendingSend }): ReactElement {
  const t = useTranslate();
  const { reason, retry, discard } = usePendingActions(send);
  return (
    <PlainView style={styles.failure}>
      <Text role="alert" variant="caption" color="red" style={styles.reason}>
        {reason}
      </Text>
      <PlainView style={styles.buttons}>
        <UnreadableOffers send={send} />
        <Button
          small
          kind="quiet"
          title={t('common.discard')}
          onPress={discard}
        />
        {!unreadableIn(send) && (
          <Button
            small
            kind="danger"
            title={t('common.retry')}
            onPress={retry}
          />
        )}
      </PlainView>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end', paddingTop: space.xs },
  reason: { maxWidth: '82%', textAlign: 'right' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    maxWidth: '100%',
  },
});
