import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppSelector } from '../../hooks/redux';
import { selectPendingSends } from '../../redux/features/outbox/outboxSelectors';
import { space } from '../../theme';
import { MessageRow } from './MessageRow';

/** What waits to go out to a chat whose history is not here, and would otherwise seem lost. */
export function Unsent({ chatId }: { chatId: string }): ReactElement | null {
  const sends = useAppSelector(state => selectPendingSends(state, chatId));
  if (sends.length === 0) return null;
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {sends.map(send => (
        <MessageRow
          key={send.id}
          own
          item={send}
          startsRun
          endsRun
          flashing={false}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: '50%' },
  content: { paddingVertical: space.sm },
});
