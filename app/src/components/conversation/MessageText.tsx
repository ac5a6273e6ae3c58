import { findLinks, type Mention } from '@kith/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { isRightToLeft } from '../../utils/conversation/textSpans';
import { RowText, Text } from '../ui/Text';
import { StampedText, type StampedTextProps } from './StampedText';
import { useMarkedText } from './useMarkedText';

// The parser builds its tables at its first link: as this code loads ahead, not as a chat opens.
findLinks('example.org');

interface Props extends Pick<StampedTextProps, 'stamp' | 'stampDigits'> {
  text: string;
  mentions: Mention[] | undefined;
  own: boolean;
  onLongPress?: () => void;
}

export function MessageText({
  text,
  mentions,
  own,
  onLongPress,
  ...corner
}: Props): ReactElement {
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
  if (!isRightToLeft(text)) {
    return (
      <StampedText {...look} {...corner} nested={nested}>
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
      {corner.stamp}
    </>
  );
}

const styles = StyleSheet.create({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
