import { parseMessageId } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useExcerpt } from '../../hooks/conversation/useExcerpt';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { radius, space } from '../../theme';
import { senderTextColor } from '../../theme/people';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { Touch } from '../ui/Touch';

interface Props {
  messageId: string;
  own: boolean;
  onLongPress?: () => void;
}

/** The original inside a reply. Tapping it goes there. */
export function Quote({ messageId, own, onLongPress }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { jumpTo } = useThreadScope();
  const { message, name, text, picture } = useExcerpt(messageId);
  const { dark, colors } = useTheme();
  const authors = message
    ? senderTextColor(message.senderId, dark)
    : colors.quiet;
  const color = own ? colors.onFill : authors;
  const look = [
    styles.quote,
    own ? styles.own : styles.incoming,
    { borderColor: color },
  ];
  const words = (
    <PlainView style={styles.words}>
      {message && (
        <RowText
          variant="tag"
          numberOfLines={1}
          style={[styles.start, { color }]}
        >
          {name}
        </RowText>
      )}
      <RowText
        variant="caption"
        color={own ? 'onFill' : 'ink'}
        numberOfLines={2}
        style={[styles.start, !message && styles.missing]}
      >
        {text}
      </RowText>
    </PlainView>
  );
  if (!message) return <PlainView style={look}>{words}</PlainView>;
  return (
    <Touch
      label={t('conversation.quoteOf', { name, text })}
      onPress={() => jumpTo(parseMessageId(messageId).seq)}
      onLongPress={onLongPress}
      style={look}
    >
      {words}
      {picture && (
        <AttachmentThumbnail
          attachment={picture}
          messageId={messageId}
          size={48}
        />
      )}
    </Touch>
  );
}

const useStyles = makeStyles(colors => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 44,
    minWidth: 170,
    marginHorizontal: -5,
    marginTop: 2,
    marginBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.quote,
    borderLeftWidth: 3,
  },
  own: { backgroundColor: colors.washOnFill },
  incoming: { backgroundColor: colors.page },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
  start: { textAlign: 'left' },
  missing: { fontStyle: 'italic' },
}));
