import { isOfUnknownKind, kindOf, ownTextOf } from '@kith/protocol';
import Ban from 'lucide-react-native/icons/ban';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Forward from 'lucide-react-native/icons/forward';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { formatTime } from '../../i18n/format';
import {
  attachmentsOf,
  isStored,
  type RunPlace,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { isFewEmoji } from '../../utils/conversation/textSpans';
import { isVisual } from '../../utils/media/picks';
import { albumWidth } from '../media/Album';
import { MessageAlbum, MessageFiles } from '../media/MessageAttachments';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { CARD_WIDTHS, ContentCard } from './ContentCard';
import { MessageText } from './MessageText';
import { Quote } from './Quote';
import { Remark } from './Remark';
import { SenderName } from './Sender';
import { type Ground, groundOf, Stamp } from './Stamp';

export interface MessageBubbleProps extends RunPlace {
  item: ThreadMessage;
  own: boolean;
  onLongPress?: () => void;
}

/**
 * All that a message shows. Words, files and quotes stand in a bubble; a card,
 * such as an album or a wish, stands by itself, with its caption under it.
 */
export function Bubble({
  item,
  own,
  startsRun,
  endsRun,
  onLongPress,
}: MessageBubbleProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { group } = useThreadScope();
  const { quotedMessageId } = item;
  const text = ownTextOf(item);
  const { kind } = kindOf(item);
  const plain = kind === 'plain';
  const stored = isStored(item) ? item : null;
  const deleted = stored?.deleted;

  const sentAt = formatTime(item.createdAt);
  const time =
    stored?.editedAt && !deleted
      ? `${t('conversation.edited')} · ${sentAt}`
      : sentAt;
  const stamped = {
    time,
    timed: Boolean(stored?.expiresAt),
    sent: own && !deleted ? item : null,
  };
  const stampOn = (ground: Ground): ReactElement => (
    <Stamp {...stamped} ground={ground} />
  );
  const name = group && startsRun && stored && !own && (
    <SenderName userId={stored.senderId} />
  );

  const problem = stored?.seal?.problem;
  if (deleted || problem || (stored && isOfUnknownKind(stored))) {
    const gone =
      deleted === 'account' ? 'common.deletedAccount' : 'chats.content.deleted';
    const remark = deleted
      ? { icon: Ban, text: t(gone) }
      : problem
        ? { icon: Lock, text: t(`sealing.unopened.${problem}`) }
        : { icon: CircleArrowUp, text: t('common.updateToSee') };
    return (
      <PlainView style={[styles.bubble, styles.outlined]}>
        {name}
        <PlainView style={styles.beside}>
          <Remark {...remark} />
          {stampOn('plain')}
        </PlainView>
      </PlainView>
    );
  }

  const attachments = attachmentsOf(item);
  const pictures = attachments.filter(isVisual).length;
  const hasFiles = attachments.length > pictures;
  const hasBody = hasFiles || Boolean(text);
  const hasCard = pictures > 0 || !plain;
  const forwarded = isStored(item) ? item.forwarded : !!item.forwardedFromId;
  const alone = !hasCard && !hasFiles && !forwarded && !quotedMessageId;

  if (alone && text && isFewEmoji(text)) {
    return (
      <PlainView>
        {name}
        <PlainView style={styles.beside}>
          <RowText style={styles.emoji}>{text}</RowText>
          {stampOn('plain')}
        </PlainView>
      </PlainView>
    );
  }

  const shape = (joinsAbove: boolean, joinsBelow: boolean) => [
    styles.bubble,
    own ? styles.own : styles.incoming,
    joinsAbove && (own ? styles.topRight : styles.topLeft),
    joinsBelow && (own ? styles.bottomRight : styles.bottomLeft),
  ];
  const bareHead = hasCard && !quotedMessageId;
  const head = (
    <>
      {name}
      {forwarded && (
        <Remark
          icon={Forward}
          text={t('conversation.forwarded')}
          color={own && !bareHead ? 'onFill' : 'quiet'}
        />
      )}
      {quotedMessageId && (
        <Quote
          messageId={quotedMessageId}
          own={own}
          onLongPress={onLongPress}
        />
      )}
    </>
  );
  const body = (
    <>
      {hasFiles && (
        <MessageFiles
          item={item}
          own={own}
          stamp={text ? null : stampOn(groundOf(own))}
          onLongPress={onLongPress}
        />
      )}
      {text ? (
        <MessageText
          text={text}
          mentions={item.mentions}
          own={own}
          {...stamped}
          onLongPress={onLongPress}
        />
      ) : null}
    </>
  );

  if (!hasCard) {
    return (
      <PlainView
        style={[shape(!startsRun, !endsRun), hasFiles && styles.withFiles]}
      >
        {head}
        {body}
      </PlainView>
    );
  }
  const width =
    pictures > 0 ? albumWidth(attachments.filter(isVisual)) : CARD_WIDTHS[kind];
  return (
    <PlainView style={[styles.stack, { width }]}>
      {bareHead ? (
        head
      ) : (
        <PlainView style={shape(!startsRun, true)}>{head}</PlainView>
      )}
      {pictures > 0 && (
        <MessageAlbum item={item} onLongPress={onLongPress}>
          {!hasBody && plain && stampOn('photo')}
        </MessageAlbum>
      )}
      <ContentCard item={item} onLongPress={onLongPress} />
      {hasBody ? (
        <PlainView style={shape(true, !endsRun)}>{body}</PlainView>
      ) : (
        !plain && stampOn('plain')
      )}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  bubble: {
    maxWidth: 520,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radius.bubble,
  },
  withFiles: { width: 260, maxWidth: '100%' },
  own: { backgroundColor: colors.fill },
  incoming: { backgroundColor: colors.bubble },
  outlined: {
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  topLeft: { borderTopLeftRadius: radius.joint },
  topRight: { borderTopRightRadius: radius.joint },
  bottomLeft: { borderBottomLeftRadius: radius.joint },
  bottomRight: { borderBottomRightRadius: radius.joint },
  stack: { maxWidth: '100%', gap: 2 },
  beside: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  emoji: { fontSize: textSize(38), lineHeight: textSize(48) },
}));
