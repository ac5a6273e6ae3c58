import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../context/ThemeContext';
import { useWide } from '../../hooks/useWide';
import { KeyboardAvoidingView } from '../../services/device/keyboard';
import { motion, radius, space, TOUCH } from '../../theme';
import { useLargeText } from '../../theme/useLargeText';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touch } from './Touch';
import { useDragToClose } from './useDragToClose';

interface Props {
  title: string;
  onClose(): void;
  /** A quiet line above a sheet's rows. */
  lead?: string;
  /** Buttons at the title's right. */
  actions?: ReactNode;
  /** Stands above the title, and both are centred. */
  emblem?: ReactNode;
  /** As tall as a sheet gets, for a list that scrolls by itself. */
  tall?: boolean;
  /** Gutters and gaps, for a form. */
  padded?: boolean;
  children: ReactNode;
}

function Panel({
  title,
  lead,
  onClose,
  actions,
  emblem,
  tall,
  padded,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const { pulled, handlers } = useDragToClose(onClose);
  // A long title in large text would leave no room for the rest.
  const titleScrolls = useLargeText() && !tall;
  const close = { label: t('common.close'), onPress: onClose };
  const heading = (
    <View
      style={[
        emblem ? styles.stacked : styles.heading,
        !emblem && !padded && styles.overRows,
        wide && !emblem && styles.besideCross,
      ]}
    >
      {emblem}
      <Text
        role="heading"
        variant={emblem ? 'name' : 'sheetTitle'}
        style={emblem ? styles.centredTitle : styles.title}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
  return (
    <Animated.View
      style={[
        styles.panel,
        wide && styles.dialog,
        tall && styles.grow,
        { paddingBottom: (wide ? 0 : bottom) + space.md },
        { transform: [{ translateY: pulled }] },
      ]}
    >
      {wide ? (
        <>
          <View style={styles.cross}>
            <IconButton {...close} icon={X} color="quiet" />
          </View>
          {!titleScrolls && heading}
        </>
      ) : (
        <View {...handlers} style={styles.handle}>
          <Touch
            {...close}
            style={[styles.gripTarget, !titleScrolls && styles.overTitle]}
          >
            <View style={styles.grip} />
          </Touch>
          {!titleScrolls && heading}
        </View>
      )}
      {tall ? (
        <View style={styles.grow}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {titleScrolls && heading}
          {lead && (
            <Text variant="preview" color="quiet" style={styles.lead}>
              {lead}
            </Text>
          )}
          <View style={padded && styles.padded}>{children}</View>
        </ScrollView>
      )}
    </Animated.View>
  );
}

/** Open for as long as it is mounted. On a wide window it stands in the middle. */
export function Sheet(props: Props): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Appear style={[StyleSheet.absoluteFill, styles.scrim]} />
      <KeyboardAvoidingView behavior="padding" style={styles.grow}>
        <View style={[styles.room, wide && styles.middle]}>
          <Pressable
            accessible={false}
            // Without one it is no stop for Tab, nor for a modal's first focus.
            tabIndex={null as never}
            onPress={() => props.onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Appear
            rise={wide ? 16 : 160}
            duration={motion.sheet}
            style={[
              styles.frame,
              wide && styles.narrow,
              props.tall && styles.tall,
            ]}
          >
            <Panel {...props} />
          </Appear>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  grow: { flex: 1 },
  room: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  middle: { justifyContent: 'center' },
  frame: { width: '100%', maxWidth: 560, maxHeight: '88%' },
  narrow: { maxWidth: 460 },
  tall: { height: '88%' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark, a scrim alone does not set a sheet apart.
    boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.16)',
    backgroundColor: colors.page,
  },
  dialog: {
    paddingTop: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  // Or a browser takes the drag for a scroll, or a selection.
  handle: { touchAction: 'none', userSelect: 'none' } as ViewStyle,
  gripTarget: {
    zIndex: 1,
    width: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: space.sm,
    borderRadius: radius.small,
  },
  overTitle: { marginBottom: -26 },
  grip: {
    width: 40,
    height: 5,
    borderRadius: radius.round,
    opacity: 0.4,
    backgroundColor: colors.prompt,
  },
  cross: { position: 'absolute', zIndex: 1, top: space.md, right: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  overRows: { paddingLeft: space.lg },
  besideCross: { paddingRight: space.sm + TOUCH },
  stacked: {
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingHorizontal: space.xl,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: 11, textAlign: 'left' },
  lead: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  centredTitle: { maxWidth: '100%', textAlign: 'center' },
  padded: {
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
}));
