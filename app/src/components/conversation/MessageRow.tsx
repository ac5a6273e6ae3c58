import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {
  memo,
  type MouseEvent,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { useShownName } from '../../hooks/circle/useShownName';
import { FLASH_MS } from '../../hooks/conversation/useJumps';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { usePerson } from '../../hooks/usePerson';
import { space, TOUCH } from '../../theme';
import { isStored, type Said } from '../../redux/features/conversation/rows';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Bubble } from './Bubble';
import { MessageFooter } from './MessageFooter';
import { SwipeToQuote } from './SwipeToQuote';

function Sender({ userId }: { userId: string }): ReactElement {
  const styles = useStyles();
  const { request } = useThreadScope();
  const name = useShownName(userId);
  const person = usePerson(userId);
  return (
    <View style={styles.sender}>
      <Avatar name={name} url={request ? null : person?.avatarUrl} size={20} />
      <Text variant="tag" color="quiet" numberOfLines={1} style={styles.shrink}>
        {name}
      </Text>
    </View>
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

interface Props {
  said: Said;
  own: boolean;
  startsRun: boolean;

  flashing: boolean;
}

/** One message: its sender, bubble and footer, and the ways to its menu. */
export const MessageRow = memo(function MessageRow({
  said,
  own,
  startsRun,
  flashing,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scope = useThreadScope();
  const [pointedAt, setPointedAt] = useState(false);
  const stored = isStored(said) ? said : null;
  const quotable = scope.canWrite && stored && !stored.deleted;
  const openMenu = (): void => scope.openMenu(said);
  const point = (): void => setPointedAt(true);
  const leave = (): void => setPointedAt(false);
  const inBrowsers = {
    onMouseEnter: point,
    onMouseLeave: leave,
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      openMenu();
    },
  };

  const line = (
    <View style={[styles.line, own && styles.ownLine]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={350}
        onLongPress={openMenu}
        style={[styles.hold, said.quotedMessageId ? styles.withQuote : null]}
      >
        <Bubble said={said} own={own} />
      </Pressable>
      {/* The way in for a mouse, a keyboard and a screen reader. */}
      <View style={styles.beside}>
        <Touch
          label={t('conversation.menu.open')}
          onPress={openMenu}
          onFocus={point}
          onBlur={leave}
          style={styles.more}
        >
          {pointedAt && <Icon of={Ellipsis} size={18} color="quiet" />}
        </Touch>
      </View>
    </View>
  );

  return (
    <View
      {...inBrowsers}
      role="article"
      style={[styles.row, startsRun && styles.first]}
    >
      {flashing && <Flash />}
      {scope.group && startsRun && stored && !own && (
        <Sender userId={stored.senderId} />
      )}
      {scope.swipes ? (
        <SwipeToQuote
          own={own}
          onQuote={quotable ? () => scope.quote(stored) : null}
        >
          {line}
        </SwipeToQuote>
      ) : (
        line
      )}
      <MessageFooter said={said} own={own} />
    </View>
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
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  hold: { maxWidth: '82%', cursor: 'auto' },
  withQuote: { minWidth: 210 },
  // The button overhangs, so that it does not make a one-line message taller.
  beside: { width: TOUCH, justifyContent: 'center' },
  more: { position: 'absolute', alignItems: 'center' },
}));
