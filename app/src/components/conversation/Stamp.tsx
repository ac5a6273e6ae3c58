import { tickOf } from '@kith/protocol';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/redux';
import { selectChat } from '../../redux/features/chats/chatSelectors';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { radius } from '../../theme';
import { StatusMark } from '../chats/StatusMark';
import { Icon } from '../ui/Icon';
import { PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';

/** What a stamp stands on: the page or an incoming bubble, one's own bubble, or a photo. */
export type Ground = 'plain' | 'fill' | 'photo';

export const groundOf = (own: boolean): Ground => (own ? 'fill' : 'plain');

/** It alone hears of receipts, so that they render no bubble. */
function Ticks({
  item,
  light,
}: {
  item: ThreadMessage;
  light: boolean;
}): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const status = useAppSelector(state => {
    if (!isStored(item)) return item.error ? 'failed' : 'queued';
    const chat = selectChat(state, item.chatId);
    return chat ? tickOf(item, chat) : 'sent';
  });
  const read = status === 'read';
  return (
    <PlainView
      accessible
      role="img"
      aria-label={t(`chats.status.${status}`)}
      style={[styles.ticks, light && read && styles.read]}
    >
      <StatusMark
        status={status}
        size={14}
        color={light ? (read ? 'fill' : 'onFill') : undefined}
      />
    </PlainView>
  );
}

export interface Stamped {
  time: string;
  /** The message will disappear. */
  timed: boolean;
  /** One's own message, whose ticks follow the time. */
  sent: ThreadMessage | null;
}

/** A message's time and ticks, at its bottom right. */
export function Stamp({
  time,
  timed,
  sent,
  ground,
}: Stamped & { ground: Ground }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const light = ground !== 'plain';
  const color = light ? 'onFill' : 'quiet';
  const place = [styles.stamp, ground === 'photo' && styles.onPhoto];
  if (!sent && !timed) {
    return (
      <RowText variant="time" color={color} style={place}>
        {time}
      </RowText>
    );
  }
  return (
    <PlainView style={[place, styles.row]}>
      {timed && (
        <PlainView
          accessible
          role="img"
          aria-label={t('tidying.timer.disappears')}
        >
          <Icon of={Timer} size={11} color={color} />
        </PlainView>
      )}
      <RowText variant="time" color={color} style={styles.shrink}>
        {time}
      </RowText>
      {sent && <Ticks item={sent} light={light} />}
    </PlainView>
  );
}

const useStyles = makeStyles(colors => ({
  stamp: { alignSelf: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  shrink: { flexShrink: 1 },
  onPhoto: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 7,
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  // As wide with the pill as without, so that a receipt moves no word.
  ticks: { paddingHorizontal: 2, borderRadius: radius.round },
  read: { backgroundColor: colors.onFill },
}));
