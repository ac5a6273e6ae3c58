import { type Message, tickOf } from '@kith/protocol';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { usePendingActions } from '../../hooks/conversation/usePendingActions';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useAppSelector } from '../../hooks/redux';
import { formatTime } from '../../i18n/format';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import type { PendingSend } from '../../redux/features/outbox/outboxItem';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { countReactions, reactionOf } from '../../utils/conversation/reactions';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { StatusMark } from '../chats/StatusMark';
import { UnreadableOffers } from '../media/UnreadableOffers';
import { Button } from '../ui/Button';
import { PlainView } from '../ui/plain';
import { RowText, Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const EMOJI_SHOWN = 4;

function Reactions({ message }: { message: Message }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { myId, showReactors } = useThreadScope();
  const counts = countReactions(message.reactions);
  const words = counts.map(({ emoji, count }) => `${emoji} ${count}`);
  const mine = reactionOf(message.reactions, myId);
  const rest = counts
    .slice(EMOJI_SHOWN)
    .reduce((sum, { count }) => sum + count, 0);
  return (
    <Touch
      label={t('conversation.reactions.summary', { list: words.join(', ') })}
      onPress={() => showReactors(message)}
      style={[styles.reactions, !useLargeText() && styles.overhang]}
    >
      {counts.slice(0, EMOJI_SHOWN).map(({ emoji }, index) => (
        <RowText
          key={emoji}
          variant="section"
          style={[styles.reaction, emoji === mine && styles.mine]}
        >
          {words[index]}
        </RowText>
      ))}
      {rest > 0 && (
        <RowText variant="section" style={styles.reaction}>
          +{rest}
        </RowText>
      )}
    </Touch>
  );
}

/** It alone hears of receipts, so that they render no bubble. */
function Status({ item }: { item: ThreadMessage }): ReactElement {
  const t = useTranslate();
  const status = useAppSelector(state => {
    if (!isStored(item)) return item.error ? 'failed' : 'queued';
    const chat = selectChat(state, item.chatId);
    return chat ? tickOf(item, chat) : 'sent';
  });
  return (
    <PlainView accessible role="img" aria-label={t(`chats.status.${status}`)}>
      <StatusMark status={status} size={13} />
    </PlainView>
  );
}

function Failure({ send }: { send: PendingSend }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { reason, retry, discard } = usePendingActions(send);
  return (
    <PlainView style={styles.failure}>
      <Text role="alert" variant="caption" color="red" style={styles.reason}>
        {reason}
      </Text>
      <PlainView style={styles.buttons}>
        <UnreadableOffers send={send} />
        <Button
          small
          kind="link"
          title={t('common.discard')}
          onPress={discard}
        />
        <Button small title={t('common.retry')} onPress={retry} />
      </PlainView>
    </PlainView>
  );
}

interface Props {
  item: ThreadMessage;
  own: boolean;
}

/** Below a bubble: reactions, the time, and how far one's own message has come. */
export function MessageFooter({ item, own }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const stored = isStored(item);
  const time = formatTime(item.createdAt);
  return (
    <>
      <PlainView style={[styles.footer, own && styles.own]}>
        {stored && item.reactions.length > 0 && <Reactions message={item} />}
        <RowText variant="time" color="quiet">
          {stored && item.editedAt && !item.deleted
            ? `${t('conversation.edited')} · ${time}`
            : time}
        </RowText>
        {own && !(stored && item.deleted) && <Status item={item} />}
      </PlainView>
      {!stored && item.error && <Failure send={item} />}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    paddingTop: 2,
    paddingHorizontal: space.xs,
    pointerEvents: 'box-none',
  },
  own: { justifyContent: 'flex-end' },
  reactions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignContent: 'center',
    gap: 3,
    marginRight: 2,
  },
  // A thumb's height to the touch, and a pill's to the eye.
  overhang: { marginVertical: -9 },
  reaction: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.toast,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  mine: { borderColor: colors.accent, backgroundColor: colors.blush },
  failure: { alignItems: 'flex-end', paddingTop: 2 },
  reason: { maxWidth: '82%', textAlign: 'right' },
  buttons: {
    columnGap: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
