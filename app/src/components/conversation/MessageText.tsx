import { findLinks, type Mention } from '@kith/protocol';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { isRightToLeft } from '../../utils/conversation/textSpans';
import { RowText, Text } from '../ui/Text';
import { groundOf, Stamp, type Stamped } from './Stamp';
import { StampedText } from './StampedText';
import { useMarkedText } from './useMarkedText';

// The parser builds its tables at its first link: as this code loads ahead, not as a chat opens.
findLinks('example.org');

interface Props extends Stamped {
  text: string;
  mentions: Mention[] | undefined;
  own: boolean;
  onLongPress?: () => void;
}

/** It stays as it is when the next message joins its run. */
export const MessageText = memo(function MessageText({
  text,
  mentions,
  own,
  onLongPress,
  ...stamped
}: Props) {
  const { myId, request, region } = useThreadScope();
  const { words, nested } = useMarkedText(text, {
    request,
    mentions,
    myId,
    region,
    own,
    onLongPress,
  });
  const look = { variant: 'message', color: own ? 'onFill' : 'ink' } as const;
  const stamp = <Stamp {...stamped} ground={groundOf(own)} />;
  if (!isRightToLeft(text)) {
    const digits =
      stamped.time.length + (own ? 4 : 1) + (stamped.timed ? 2 : 0);
    return (
      <StampedText {...look} stamp={stamp} stampDigits={digits} nested={nested}>
        {words}
      </StampedText>
    );
  }
  // Its last line starts at the right, so the corner is never free.
  const Words = nested ? Text : RowText;
  return (
    <>
      <Words {...look} style={styles.rightToLeft}>
        {words}
      </Words>
      {stamp}
    </>
  );
});

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
