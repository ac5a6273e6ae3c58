import type { Mention } from '@kith/protocol';
import {
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { Text as Inline, Platform } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { askAndOpen } from '../../hooks/conversation/askAndOpen';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import {
  isRightToLeft,
  type Span,
  toSpans,
} from '../../utils/conversation/textSpans';
import { RowText, Text } from '../ui/Text';
import { StampedText, type StampedTextProps } from './StampedText';

/** A browser gives a link with no address neither focus nor the Enter key. */
const byKeyboard = (href: string): object => ({
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    void askAndOpen(href);
  },
});

const isPlain = ({ href, userId, formats }: Span): boolean =>
  !href && !userId && formats.length === 0;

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
  const styles = useStyles();
  const { myId, request, region } = useThreadScope();
  const spans = useMemo(
    () => toSpans(text, mentions, region),
    [text, mentions, region],
  );

  function draw(span: Span, index: number): ReactNode {
    if (isPlain(span)) return span.text;
    const { userId, formats } = span;
    const href = request ? undefined : span.href;
    const link = href && {
      ...byKeyboard(href),
      role: 'link' as const,
      onPress: () => void askAndOpen(href),
      onLongPress,
    };
    const style = [
      formats.map(format => styles[format]),
      formats.includes('code') && (own ? styles.ownCode : styles.incomingCode),
      !!href && (formats.includes('struck') ? styles.struckLink : styles.link),
      !!userId && styles.bold,
      !own && !!(href ?? userId) && styles.tinted,
      !own && userId === myId && styles.mine,
    ];
    return (
      <Inline {...link} key={index} style={style}>
        {span.text}
      </Inline>
    );
  }

  const nested = !spans.every(isPlain);
  const look = { variant: 'message', color: own ? 'onFill' : 'ink' } as const;
  if (!isRightToLeft(text)) {
    return (
      <StampedText {...look} {...corner} nested={nested}>
        {spans.map(draw)}
      </StampedText>
    );
  }
  // Its last line starts at the right, so the corner is never free.
  const Words = nested ? Text : RowText;
  return (
    <>
      <Words {...look} style={styles.rightToLeft}>
        {spans.map(draw)}
      </Words>
      {corner.stamp}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    borderRadius: 4,
  },
  ownCode: { backgroundColor: colors.washOnFill },
  incomingCode: { backgroundColor: colors.page },
  link: { textDecorationLine: 'underline' },
  struckLink: { textDecorationLine: 'underline line-through' },
  tinted: { color: colors.pink },
  mine: { backgroundColor: colors.blush, borderRadius: 4 },
}));
