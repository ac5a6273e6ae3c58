import type { Chat } from '@kith/protocol';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Text } from '../ui/Text';
import { useMarkedText } from './useMarkedText';

/** A group's description, which reads as a message does. */
export function Description({
  chat: { description, request },
  style,
}: {
  chat: Chat;
  style: TextStyle;
}): ReactElement {
  const { words } = useMarkedText(description ?? '', { request });
  return (
    <Text selectable style={style}>
      {words}
    </Text>
  );
}
