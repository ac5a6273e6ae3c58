import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useGoBack } from '../../hooks/useGoBack';
import { useWide } from '../../hooks/useWide';
import { space, TITLE_GROWTH, TOUCH } from '../../theme';
import { IconButton } from './IconButton';
import { Surface } from './Surface';
import { Text } from './Text';

interface Props {
  /** A node takes the title's place, as a search box does. With none there is no header. */
  title?: ReactNode;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** A tab's first screen: a large title, no back arrow, and the tab bar below. */
  tab?: boolean;
  /** Grey, for a screen of cards. */
  canvas?: boolean;
  /** In place of going back, as between the steps of one screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** A page with its header, clear of the status bar and the home bar. */
export function Screen({
  title,
  actions,
  tab,
  canvas,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  const goBack = useGoBack();
  const safe = {
    paddingTop: top,
    paddingBottom: tab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const ground = canvas ? 'canvas' : 'page';
  const centred = !tab && typeof title === 'string';
  return (
    <View style={[styles.screen, styles[ground], safe]}>
      <Surface of={ground}>
        {title !== undefined && (
          <View
            style={[
              styles.column,
              styles.header,
              tab && styles.tabHeader,
              wide && styles.level,
            ]}
          >
            {!tab && (
              <View
                style={centred && [styles.side, !!actions && styles.opposite]}
              >
                <IconButton
                  icon={ChevronLeft}
                  size={26}
                  label={t('common.back')}
                  onPress={onBack ?? goBack}
                />
              </View>
            )}
            {typeof title !== 'string' ? (
              <View style={styles.grow}>{title}</View>
            ) : (
              title !== '' && (
                <Text
                  role="heading"
                  variant={tab ? 'tabTitle' : 'header'}
                  maxFontSizeMultiplier={tab ? TITLE_GROWTH : undefined}
                  style={tab ? styles.grow : styles.title}
                >
                  {title}
                </Text>
              )
            )}
            <View style={[styles.actions, centred && styles.side]}>
              {actions || (centred && <View style={styles.balance} />)}
            </View>
          </View>
        )}
        <View style={[styles.grow, title !== undefined && styles.column]}>
          {children}
        </View>
      </Surface>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1 },
  page: { backgroundColor: colors.page },
  canvas: { backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 52,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
  },
  tabHeader: {
    minHeight: 64,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingTop: space.md,
  },
  // As tall as the chat list's header beside it.
  level: { minHeight: 64 },
  // The two sides share what the title leaves, which centres it.
  side: { flexGrow: 1, flexDirection: 'row' },
  balance: { width: TOUCH },
  // As wide as two actions, until the title needs the room.
  opposite: { width: 2 * TOUCH + space.xs, minWidth: TOUCH, flexShrink: 1e4 },
  title: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  grow: { flex: 1, minWidth: 0 },
}));
