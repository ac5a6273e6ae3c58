import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import type { BubblePlace } from '../../hooks/conversation/useThreadScope';
import type { ThreadMessage } from '../../redux/features/conversation/rows';
import { FLOATING, radius, space, TOUCH } from '../../theme';
import { useFontScale } from '../../theme/textSize';
import type { Action } from '../ui/ActionSheet';
import { Appear } from '../ui/Appear';
import { Icon } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { PlainView } from '../ui/plain';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';
import { Bubble } from './Bubble';

const CARD_WIDTH = 250;
const PILL = { width: 7 * TOUCH + space.md, height: TOUCH + space.sm };
const GAP = space.sm;
/** A bubble that is cut to make room keeps this much. */
const LEAST_SHOWN = 96;
/** In a browser the copy's links and buttons would otherwise take the focus. */
const INERT = { inert: true };

function ActionRow({
  title,
  icon,
  destructive,
  onPress,
  first,
}: Action & { first: boolean }): ReactElement {
  const styles = useStyles();
  const color = destructive ? 'red' : 'ink';
  return (
    <Touch
      press="none"
      onPress={onPress}
      style={[styles.action, !first && styles.ruled]}
    >
      <Text variant="action" color={color} style={styles.title}>
        {title}
      </Text>
      <Icon of={icon} size={20} color={color} />
    </Touch>
  );
}

interface Props {
  label: string;
  item: ThreadMessage;
  place: BubblePlace;
  /** The reactions to choose from, above the bubble. */
  pill?: ReactNode;
  /** Falsy entries are left out. The menu closes before the chosen one runs. */
  actions: (Action | false | null | undefined)[];
  onClose(): void;
}

/**
 * A bubble lifted over the dimmed thread, with what can be done to it. It stays
 * where it was. If the rest has no room it moves up, then it is cut, and last
 * the card scrolls.
 */
export function LiftedMenu({
  label,
  item,
  place: { frame, ...look },
  pill,
  actions,
  onClose,
}: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useFontScale();
  // At another width the bubble is no longer where it was lifted from.
  const [liftedAt] = useState(window.width);
  const moved = window.width !== liftedAt;
  useEffect(() => {
    if (moved) onClose();
  }, [moved, onClose]);
  const { own } = look;
  const edge = own ? window.width - frame.x - frame.width : frame.x;

  /** In line with the bubble's outer edge, as far as the window allows. */
  function aligned(wanted: number) {
    const width = Math.min(wanted, window.width - space.sm);
    const margin = Math.min(edge, window.width - width - space.xs);
    return own ? { width, marginRight: margin } : { width, marginLeft: margin };
  }
  const above = frame.y - top - GAP - (pill ? PILL.height + GAP : 0);

  return (
    <Overlay label={label} onClose={onClose}>
      <Appear style={[StyleSheet.absoluteFill, styles.scrim]} />
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.outside]}
      />
      <View
        style={[
          styles.column,
          own && styles.right,
          { paddingTop: top + GAP, paddingBottom: bottom + GAP },
        ]}
      >
        <View style={[styles.room, { height: Math.max(0, above) }]} />
        {pill && (
          <Appear
            grow={0.85}
            rise={GAP}
            style={[styles.pill, aligned(PILL.width)]}
          >
            {pill}
          </Appear>
        )}
        <View
          aria-hidden
          style={[
            styles.lifted,
            aligned(Math.ceil(frame.width)),
            { minHeight: Math.min(frame.height, LEAST_SHOWN) },
          ]}
        >
          <PlainView {...INERT} style={styles.copy}>
            <Bubble {...look} item={item} />
          </PlainView>
        </View>
        <Appear
          grow={0.92}
          rise={-GAP}
          style={[styles.card, aligned(CARD_WIDTH * scale)]}
        >
          <ScrollView>
            {actions
              .filter(action => !!action)
              .map((action, index) => (
                <ActionRow
                  key={action.title}
                  {...action}
                  first={index === 0}
                  onPress={() => {
                    onClose();
                    action.onPress();
                  }}
                />
              ))}
          </ScrollView>
        </Appear>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: { backgroundColor: colors.veil },
  outside: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
  column: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  right: { alignItems: 'flex-end' },
  // The three shares are so far apart that each gives way only after the one before.
  room: { flexShrink: 1e8 },
  lifted: { flexShrink: 1e4, overflow: 'hidden', borderRadius: radius.joint },
  card: {
    flexShrink: 1,
    marginTop: GAP,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.raised,
    boxShadow: FLOATING,
  },
  copy: { pointerEvents: 'none' },
  pill: {
    height: PILL.height,
    justifyContent: 'center',
    marginBottom: GAP,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
    boxShadow: FLOATING,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 46,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  title: { flex: 1, minWidth: 0 },
}));
