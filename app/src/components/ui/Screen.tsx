import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useGoBack } from '../../hooks/useGoBack';
import { useWide } from '../../hooks/useWide';
import { space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** A node takes the title's place, as a search box does. With none there is no header. */
  title?: ReactNode;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  /** A tab's first screen: a large title, no back arrow, and the tab bar below. */
  tab?: boolean;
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
  return (
    <View style={[styles.screen, safe]}>
      {title !== undefined && (
        <View
          style={[
            styles.header,
            tab ? styles.tabHeader : styles.ruled,
            wide && styles.level,
          ]}
        >
          {!tab && (
            <IconButton
              icon={ArrowLeft}
              size={24}
              label={t('common.back')}
              onPress={onBack ?? goBack}
            />
          )}
          {typeof title === 'string' ? (
            <Text
              role="heading"
              variant={tab ? 'tabTitle' : 'header'}
              style={styles.grow}
            >
              {title}
            </Text>
          ) : (
            <View style={styles.grow}>{title}</View>
          )}
          {actions}
        </View>
      )}
      <View style={[styles.grow, canvas && styles.canvas]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 6,
    paddingRight: space.md,
    paddingVertical: space.xs,
  },
  tabHeader: {
    paddingLeft: space.xl,
    paddingRight: 18,
    paddingVertical: 10,
    minHeight: 64,
  },
  // As tall as the chat list's header beside it.
  level: { minHeight: 64 },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  grow: { flex: 1, minWidth: 0 },
  canvas: { backgroundColor: colors.canvas },
}));
