import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { useAppDispatch, useAppSelector } from '../../hooks/redux';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { selectBehindUpload } from '../../redux/features/outbox/outboxSelectors';
import { sentAhead } from '../../redux/features/outbox/outboxSlice';
import { space } from '../../theme';
import { Button } from '../ui/Button';
import { PlainView } from '../ui/plain';
import { Text } from '../ui/Text';

/** Under the last text that waits for an upload: why, and the way past it. */
export function BehindUpload({
  send,
}: {
  send: PendingSend;
}): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(state =>
    selectBehindUpload(state, send.chatId),
  );
  if (waiting.at(-1) !== send.id) return null;
  return (
    <PlainView style={styles.line}>
      <Text role="status" variant="caption" color="quiet" style={styles.reason}>
        {t('media.behindUpload')}
      </Text>
      <Button
        small
        kind="quiet"
        title={t('media.sendNow')}
        onPress={() => dispatch(sentAhead(waiting))}
      />
    </PlainView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  reason: { flexShrink: 1, textAlign: 'right' },
});
