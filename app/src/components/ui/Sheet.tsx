import X from 'lucide-react-native/icons/x';
import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useCallback,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useRise } from '../../hooks/useRise';
import { useWide } from '../../hooks/useWide';
import { radius, space } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useReturnFocus } from './useReturnFocus';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons at the title's right. */
  actions?: ReactNode;
  /** As tall as a sheet gets, for a list that scrolls by itself. */
  tall?: boolean;
  /** Gutters and gaps, for a form. */
  padded?: boolean;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. iOS shows one at a time, so close it
 * before the next. On a wide window it stands in the middle.
 */
export function Sheet({
  title,
  onClose,
  actions,
  tall,
  padded,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  // A long title in large text would leave no room for the rest.
  const titleScrolls = useLargeText() && !tall;
  useReturnFocus();
  // The library animates a fixed height, and ours follows the content.
  const rise = useRise(160);
  const open = useCallback(
    (sheet: ComponentRef<typeof RBSheet> | null) => sheet?.open(),
    [],
  );
  const modal = {
    'aria-label': title,
    onRequestClose: onClose,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
  };
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="header" style={styles.title}>
        {title}
      </Text>
      {actions}
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
  return (
    <RBSheet
      ref={open}
      draggable={!wide}
      openDuration={0}
      closeDuration={0}
      onClose={onClose}
      customModalProps={modal}
      customStyles={{
        wrapper: [styles.scrim, wide && styles.centred],
        draggableIcon: styles.grip,
        container: [
          styles.sheet,
          wide && styles.dialog,
          rise as ViewStyle,
          { height: tall ? '82%' : 'auto', paddingBottom: bottom + space.sm },
        ],
      }}
    >
      {!titleScrolls && header}
      {tall ? (
        <View style={styles.grow}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {titleScrolls && header}
          <View style={padded && styles.padded}>{children}</View>
        </ScrollView>
      )}
    </RBSheet>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '82%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.chip,
    backgroundColor: colors.page,
  },
  centred: { justifyContent: 'center' },
  dialog: {
    maxWidth: 480,
    paddingTop: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  grip: {
    width: 36,
    height: 4,
    marginBottom: 0,
    opacity: 0.4,
    backgroundColor: colors.prompt,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: 11, textAlign: 'left' },
  grow: { flex: 1 },
  padded: {
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
}));
