import type { CountryCode, Mention } from '@kith/protocol';
import { type KeyboardEvent, type ReactNode, useMemo } from 'react';
import { Text as Inline, Platform } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { askAndOpen } from '../../hooks/conversation/askAndOpen';
import { type Span, toSpans } from '../../utils/conversation/textSpans';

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

interface Setting {
  /** In a request, links cannot be tapped. */
  request: boolean;
  mentions?: Mention[];
  myId?: string;
  region?: CountryCode;
  /** It stands on one's own bubble. */
  own?: boolean;
  onLongPress?: () => void;
}

/** What someone wrote, with its formats, links and mentions, to stand inside a text. */
export function useMarkedText(
  text: string,
  { request, mentions, myId, region, own, onLongPress }: Setting,
): { words: ReactNode[]; nested: boolean } {
  const styles = useStyles();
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
      !own && !!userId && userId === myId && styles.mine,
    ];
    return (
      <Inline {...link} key={index} style={style}>
        {span.text}
      </Inline>
    );
  }

  return { words: spans.map(draw), nested: !spans.every(isPlain) };
}

const useStyles = makeStyles(colors => ({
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
