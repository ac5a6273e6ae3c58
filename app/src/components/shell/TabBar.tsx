import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../context/LanguageContext';
import { makeStyles } from '../../context/ThemeContext';
import { useLostCount } from '../../hooks/personal/usePersonalLists';
import { useAppSelector } from '../../hooks/redux';
import { selectUnreadTotal } from '../../redux/features/chats/chatSelectors';
import { FLOATING, GUTTER, radius, space } from '../../theme';
import { textSize } from '../../theme/textSize';
import { TAB_NAMES, type TabName } from '../../types/routes';
import { Badge, badgeText } from '../ui/Badge';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const ICONS: Record<TabName, Glyph> = {
  Chats: MessageCircle,
  Wishes: Gift,
  Goals: Target,
  Circle: Users,
  Wallet,
};

/** Five labels fit side by side on the narrowest phone only up to this text size. */
const LABEL_SCALE = 1.15;

// A label must hold the text in view, for those who steer by voice.
const counted = (count: number) => ({
  count,
  replace: { count: badgeText(count) },
});

interface Props {
  active: TabName;
  onChoose(tab: TabName): void;
  /** Upright at the left, on a wide window. */
  rail?: boolean;
}

export function TabBar({ active, onChoose, rail }: Props): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const unread = useAppSelector(selectUnreadTotal);
  const lost = useLostCount();
  const badges: Partial<Record<TabName, { count: number; label: string }>> = {
    Chats: { count: unread, label: t('common.unreadTab', counted(unread)) },
    Wishes: { count: lost, label: t('wishes.lostTab', counted(lost)) },
  };
  return (
    <View
      role="tablist"
      style={[styles.floating, rail ? styles.rail : styles.bar]}
    >
      {TAB_NAMES.map(name => {
        const chosen = name === active;
        const color = chosen ? 'pink' : 'ink';
        const { count = 0, label } = badges[name] ?? {};
        const title = t(`common.tabs.${name}`);
        return (
          <Touch
            key={name}
            role="tab"
            press="button"
            aria-selected={chosen}
            label={count ? label : title}
            onPress={() => onChoose(name)}
            style={[
              styles.tab,
              rail ? styles.railTab : styles.barTab,
              chosen && styles.chosen,
            ]}
          >
            <Icon of={ICONS[name]} size={24} color={color} />
            <Text
              variant="tag"
              color={color}
              maxFontSizeMultiplier={LABEL_SCALE}
              style={[styles.label, !chosen && styles.idle]}
            >
              {title}
            </Text>
            {count > 0 && (
              <View style={styles.badge}>
                <Badge small count={count} />
              </View>
            )}
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  floating: {
    padding: 5,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 32,
    backgroundColor: colors.raised,
    boxShadow: FLOATING,
  },
  bar: { flexDirection: 'row', marginHorizontal: GUTTER },
  rail: { width: 80, gap: space.xs },
  barTab: { flex: 1, minHeight: 50, borderRadius: radius.round },
  railTab: { minHeight: 62, borderRadius: 26 },
  tab: { alignItems: 'center', gap: 1 },
  chosen: { backgroundColor: colors.blush },
  label: {
    maxWidth: '100%',
    textAlign: 'center',
    fontSize: textSize(12, LABEL_SCALE),
    letterSpacing: -0.2,
  },
  idle: { fontWeight: '500' },
  badge: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -25,
    marginLeft: 3,
  },
}));
