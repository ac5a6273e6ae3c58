import type { Message } from '@kith/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { excerptOf } from '../../utils/search/excerpt';
import { MessageLine } from '../chats/MessageLine';
import { Text } from '../ui/Text';

export function MessageResult({
  message,
  query,
}: {
  message: Message;
  query: string;
}): ReactElement {
  return (
    <MessageLine message={message}>
      {excerptOf(message, query).map(({ text, match }, at) =>
        match ? (
          <Text key={at} variant="preview" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </MessageLine>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
