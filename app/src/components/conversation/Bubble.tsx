import Ban from 'lucide-react-native/icons/ban';
import Forward from 'lucide-react-native/icons/forward';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { type ColorName, radius, space } from '../../theme';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { isFewEmoji } from '../../utils/conversation/textSpans';
import { MessageAttachments } from '../media/MessageAttachments';
import { PendingAttachments } from '../media/PendingAttachments';
import { type Glyph, Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { WishMessageCard } from '../wishes/WishMessageCard';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

function Remark({
  icon,
  text,
  color,
}: {
  icon: Glyph;
  text: string;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <PlainView style={styles.remark}>
      <Icon of={icon} size={13} color={color} />
      <RowText variant="preview" color={color} style={styles.italic}>
        {text}
      </RowText>
    </PlainView>
  );
}

export function Bubble({
  item,
  own,
}: {
  item: ThreadMessage;
  own: boolean;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const scope = useThreadScope();
  const { text, wishId, quotedMessageId } = item;
  const shape = [styles.bubble, own ? styles.ownCorner : styles.incomingCorner];

  if (isStored(item) && item.deleted) {
    const gone =
      item.deleted === 'account'
        ? 'common.deletedAccount'
        : 'chats.content.deleted';
    return (
      <PlainView style={[shape, styles.deleted]}>
        <Remark icon={Ban} text={t(gone)} color="quiet" />
      </PlainView>
    );
  }

  const forwarded = isStored(item)
    ? item.forwarded
    : item.forwardedFromId !== null;
  const hasMedia =
    item.attachments.length > 0 ||
    (!isStored(item) && item.forwardedAttachments.length > 0);
  const framed = forwarded || quotedMessageId !== null;
  const openMenu = (): void => scope.openMenu(item);
  const wish = wishId && (
    <WishMessageCard wishId={wishId} onLongPress={openMenu} />
  );

  if (!framed && !hasMedia) {
    if (wish && !text) return wish;
    if (!wish && text && isFewEmoji(text)) {
      return <RowText style={styles.emoji}>{text}</RowText>;
    }
  }

  return (
    <PlainView
      style={[
        shape,
        own ? styles.own : styles.incoming,
        hasMedia || wish ? styles.narrow : null,
      ]}
    >
      {forwarded && (
        <Remark
          icon={Forward}
          text={t('conversation.forwarded')}
          color={own ? 'onFill' : 'quiet'}
        />
      )}
      {quotedMessageId && (
        <Quote messageId={quotedMessageId} own={own} onLongPress={openMenu} />
      )}
      {hasMedia &&
        (isStored(item) ? (
          <MessageAttachments
            attachments={item.attachments}
            own={own}
            autoLoad={!scope.request}
            chatId={item.chatId}
            messageId={item.id}
            onLongPress={openMenu}
          />
        ) : (
          <PendingAttachments entry={item} onLongPress={openMenu} />
        ))}
      {wish}
      {text ? (
        <MessageText
          text={text}
          mentions={item.mentions}
          own={own}
          onLongPress={openMenu}
        />
      ) : null}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  bubble: { padding: 3, borderRadius: radius.bubble, maxWidth: 520 },
  // A caption wraps to the width of what it is under.
  narrow: { maxWidth: 216, gap: 2 },
  ownCorner: { borderTopRightRadius: 4 },
  incomingCorner: { borderTopLeftRadius: 4 },
  own: { backgroundColor: colors.fill },
  incoming: { backgroundColor: colors.bubble },
  deleted: { borderWidth: 1, borderColor: colors.line, paddingBottom: 7 },
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingTop: space.xs,
  },
  italic: { flexShrink: 1, fontStyle: 'italic' },
  emoji: { fontSize: 40, lineHeight: 50 },
}));
