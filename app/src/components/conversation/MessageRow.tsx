import {
  memo,
  type MouseEvent,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type View,
} from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { FLASH_MS } from '../../hooks/conversation/useJumps';
import { useJustSent } from '../../hooks/conversation/useJustSent';
import { useThreadScope } from '../../hooks/conversation/useThreadScope';
import { useSteady } from '../../hooks/useSteady';
import { isStored } from '../../redux/features/conversation/rows';
import { haptic } from '../../services/device/haptics';
import { space, TOUCH } from '../../theme';
import { Appear } from '../ui/Appear';
import { PlainButton, PlainView } from '../ui/plain';
import { BehindUpload } from './BehindUpload';
import { Bubble, type MessageBubbleProps } from './Bubble';
import { Reactions } from './Reactions';
import { FACE, SenderFace } from './Sender';
import { SendFailure } from './SendFailure';
import { SwipeLine } from './SwipeToQuote';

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

const FACE_ROOM = FACE + 6;
const SENT_RISE = 36;

interface Props extends Omit<MessageBubbleProps, 'onLongPress'> {
  flashing: boolean;
}

/** One message: its bubble, what stands beside and under it, and the ways to its menu. */
export const MessageRow = memo(function MessageRow({
  flashing,
  ...bubble
}: Props) {
  const t = useTranslate();
  const styles = useStyles();
  const scope = useThreadScope();
  const held = useRef<View>(null);
  const { item, own, startsRun, endsRun } = bubble;
  const sentId = useJustSent(item);
  const stored = isStored(item) ? item : null;
  const quotable = scope.canPost && stored && !stored.deleted;
  const faced = scope.group && !own;

  const openMenu = useSteady(() => {
    // React Native's views have this as a page's elements do, but its types lack it.
    const frame = (held.current as unknown as Element).getBoundingClientRect();
    scope.openMenu(item, { frame, own, startsRun, endsRun });
  });
  const inBrowsers = {
    onContextMenu(event: MouseEvent) {
      event.preventDefault();
      openMenu();
    },
  };

  const line = (
    <SwipeLine own={own} onQuote={quotable ? () => scope.quote(stored) : null}>
      {faced && (
        <PlainView style={styles.face}>
          {endsRun && stored && <SenderFace userId={stored.senderId} />}
        </PlainView>
      )}
      <Pressable
        ref={held}
        accessible={false}
        tabIndex={-1}
        delayLongPress={350}
        onLongPress={() => {
          haptic('hold');
          openMenu();
        }}
        style={styles.hold}
      >
        <Bubble {...bubble} onLongPress={openMenu} />
      </Pressable>
      {/* The way in for a mouse, a keyboard and a screen reader. */}
      <PlainButton
        {...MENU_MARK}
        label={t('conversation.menu.open')}
        onPress={openMenu}
        style={styles.more}
      />
    </SwipeLine>
  );

  return (
    <PlainView
      {...inBrowsers}
      role="article"
      style={[styles.row, startsRun && styles.first]}
    >
      {flashing && <Flash />}
      {sentId ? (
        <Appear key={sentId} rise={SENT_RISE}>
          {line}
        </Appear>
      ) : (
        line
      )}
      {stored && stored.reactions.length > 0 && (
        <Reactions
          message={stored}
          onLongPress={openMenu}
          style={own ? styles.right : [styles.left, faced && styles.indented]}
        />
      )}
      {!isStored(item) && item.error && <SendFailure send={item} />}
      {!isStored(item) && <BehindUpload send={item} />}
    </PlainView>
  );
});

const useStyles = makeStyles(colors => ({
  row: { paddingHorizontal: space.md, paddingVertical: 1 },
  first: { paddingTop: space.sm - 1 },
  flash: { zIndex: -1, backgroundColor: colors.blush },
  face: { width: FACE_ROOM, alignSelf: 'flex-end' },
  hold: { maxWidth: '76%', cursor: 'auto' },
  right: { alignSelf: 'flex-end', marginRight: space.xs },
  left: { alignSelf: 'flex-start', marginLeft: space.xs },
  indented: { marginLeft: FACE_ROOM + space.xs },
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
