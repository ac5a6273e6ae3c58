import type { Mention } from '@kith/protocol';
import {
  type KeyboardEvent,
  type ReactElement,
  type ReactNode,
  useMemo,
} from 'react';
import { Text as Inline } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { confirm, toastError } from '../../hooks/prompts';
import { i18n } from '../../i18n';
import { openLink } from '../../services/device/links';
import {
  isRightToLeft,
  type Span,
  toSpans,
} from '../../utils/conversation/textSpans';
import { RowText, Text } from '../ui/Text';

async function askAndOpen(href: string): Promise<void> {
  const sure = await confirm({
    title: i18n.t('conversation.openLinkTitle'),
    text: href,
    action: i18n.t('conversation.openLink'),
  });
  if (sure) await openLink(href).catch(toastError);
}

/** A browser gives a link with no address neither focus nor the Enter key. */
const byKeyboard = (href: string): object => ({
  tabIndex: 0,
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    void askAndOpen(href);
  },
});

interface Props {
  text: string;
  mentions: Mention[] | undefined;
  own: boolean;
  onLongPress(): void;
}

export function MessageText({
  text,
  mentions,
  own,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { myId, request } = useThreadScope();
  const spans = useMemo(() => toSpans(text, mentions), [text, mentions]);

  function draw(span: Span, index: number): ReactNode {
    if (span.kind === 'mention') {
      return (
        <Inline
          key={index}
          style={[
            styles.mention,
            !own && styles.tinted,
            !own && span.userId === myId && styles.mine,
          ]}
        >
          {span.text}
        </Inline>
      );
    }
    if (span.kind === 'text' || request) return span.text;
    return (
      <Inline
        {...byKeyboard(span.href)}
        key={index}
        role="link"
        style={[styles.link, !own && styles.tinted]}
        onPress={() => void askAndOpen(span.href)}
        onLongPress={onLongPress}
      >
        {span.text}
      </Inline>
    );
  }

  const Words = spans.every(({ kind }) => kind === 'text') ? RowText : Text;
  return (
    <Words
      variant="message"
      color={own ? 'onFill' : 'ink'}
      style={[styles.text, isRightToLeft(text) && styles.rightToLeft]}
    >
      {spans.map(draw)}
    </Words>
  );
}

const useStyles = makeStyles(colors => ({
  text: { paddingHorizontal: 9, paddingVertical: 4 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  link: { textDecorationLine: 'underline' },
  mention: { fontWeight: '700' },
  tinted: { color: colors.pink },
  mine: { backgroundColor: colors.blush, borderRadius: 4 },
}));
