import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { usePersonalLists } from '../../hooks/personal/usePersonalLists';
import { useAppSelector } from '../../hooks/redux';
import { selectUnreadTotal } from '../../redux/features/chats/chatSelectors';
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
const LABEL_SCALE = 1.35;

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
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const unread = useAppSelector(selectUnreadTotal);
  const lost = usePersonalLists();
  const badges: Partial<Record<TabName, { count: number; label: string }>> = {
    Chats: { count: unread, label: t('common.unreadTab', counted(unread)) },
    Wishes: { count: lost, label: t('wishes.lostTab', counted(lost)) },
  };
  return (
    <View
      role="tablist"
      style={
        rail
          ? [styles.rail, { paddingTop: top + 8, paddingLeft: left }]
          : [styles.bar, { paddingBottom: bottom }]
      }
    >
      {TAB_NAMES.map(name => {
        const color = name === active ? 'pink' : 'idleTab';
        const { count = 0, label } = badges[name] ?? {};
        const title = t(`common.tabs.${name}`);
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={name === active}
            label={count ? label : title}
            onPress={() => onChoose(name)}
            style={[styles.tab, rail ? styles.railTab : styles.barTab]}
          >
            <Icon of={ICONS[name]} size={24} color={color} />
            <Text
              variant="tag"
              color={color}
              maxFontSizeMultiplier={LABEL_SCALE}
              style={styles.label}
            >
              {title}
            </Text>
            <View style={styles.badge}>
              <Badge count={count} />
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  rail: {
    gap: 8,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  barTab: { flex: 1 },
  railTab: { width: 80 },
  tab: {
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: 8,
  },
  label: {
    maxWidth: '100%',
    textAlign: 'center',
    fontSize: textSize(12, LABEL_SCALE),
  },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 2 },
}));
