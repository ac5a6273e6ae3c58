import {
  memo,
  type MouseEvent,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useTranslate } from '../../context/LanguageContext';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useShownName } from '../../hooks/circle/useShownName';
import { FLASH_MS } from '../../hooks/conversation/useJumps';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { usePerson } from '../../hooks/usePerson';
import { space, TOUCH } from '../../theme';
import {
  isStored,
  type ThreadMessage,
} from '../../redux/features/conversation/rows';
import { Avatar } from '../ui/Avatar';
import { PlainButton, PlainView } from '../ui/plain';
import { RowText } from '../ui/Text';
import { Bubble } from './Bubble';
import { MessageFooter } from './MessageFooter';
import { SwipeLine } from './SwipeToQuote';

function Sender({ userId }: { userId: string }): ReactElement {
  const styles = useStyles();
  const { request } = useThreadScope();
  const name = useShownName(userId);
  const person = usePerson(userId);
  return (
    <PlainView style={styles.sender}>
      <Avatar name={name} url={request ? null : person?.avatarUrl} size={20} />
      <RowText
        variant="tag"
        color="quiet"
        numberOfLines={1}
        style={styles.shrink}
      >
        {name}
      </RowText>
    </PlainView>
  );
}

function Flash(): ReactElement {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      delay: FLASH_MS / 2,
      duration: FLASH_MS / 2,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return fade.stop;
  }, [opacity]);
  return (
    <Animated.View
      testID="flash"
      style={[StyleSheet.absoluteFill, styles.flash, { opacity }]}
    />
  );
}

/** A browser's page draws this button's dots. */
const MENU_MARK = { 'data-menu': '' };

interface Props {
  item: ThreadMessage;
  own: boolean;
  startsRun: boolean;
  flashing: boolean;
}

/** One message: its sender, bubble and footer, and the ways to its menu. */
export const MessageRow = memo(function MessageRow({
  item,
  own,
  startsRun,
  flashing,
}: Props) {
  const t = useTranslate();
  const styles = useStyles();
  const scope = useThreadScope();
  const stored = isStored(item) ? item : null;
  const quotable = scope.canWrite && stored && !stored.deleted;
  const openMenu = (): void => scope.openMenu(item);
  const inBrowsers = {
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      openMenu();
    },
  };

  return (
    <PlainView
      {...inBrowsers}
      role="article"
      style={[styles.row, startsRun && styles.first]}
    >
      {flashing && <Flash />}
      {scope.group && startsRun && stored && !own && (
        <Sender userId={stored.senderId} />
      )}
      <SwipeLine
        own={own}
        onQuote={quotable ? () => scope.quote(stored) : null}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          delayLongPress={350}
          onLongPress={openMenu}
          style={[styles.hold, item.quotedMessageId ? styles.withQuote : null]}
        >
          <Bubble item={item} own={own} />
        </Pressable>
        {/* The way in for a mouse, a keyboard and a screen reader. */}
        <PlainButton
          {...MENU_MARK}
          label={t('conversation.menu.open')}
          onPress={openMenu}
          style={styles.more}
        />
      </SwipeLine>
      <MessageFooter item={item} own={own} />
    </PlainView>
  );
});

const useStyles = makeStyles(colors => ({
  row: { paddingHorizontal: space.lg, paddingVertical: 2 },
  first: { paddingTop: space.sm },
  flash: { backgroundColor: `${colors.accent}38` },
  sender: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '80%',
    marginBottom: space.xs,
  },
  shrink: { flexShrink: 1 },
  hold: { maxWidth: '82%', cursor: 'auto' },
  withQuote: { minWidth: 210 },
  // The button overhangs, so that it does not make a one-line message taller.
  more: {
    alignSelf: 'center',
    width: TOUCH,
    height: TOUCH,
    marginVertical: -TOUCH / 2,
    paddingHorizontal: 13,
    color: colors.quiet,
  },
}));
