import { NavigationContainerRefContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import {
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { makeStyles } from '../../context/ThemeContext';
import { useFileActions } from '../../hooks/media/useFileActions';
import type { Pictures } from '../../hooks/media/useViewing';
import { useAppDispatch } from '../../hooks/redux';
import { viewed } from '../../redux/features/media/viewerSlice';
import { downloads } from '../../services/device/downloads';
import { SystemBars } from '../../services/device/SystemBars';
import { radius, space, TOUCH } from '../../theme';
import { Appear } from '../ui/Appear';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { formatPercent } from './FileLabel';
import { ViewerPage } from './ViewerPage';
import { ViewerVideo } from './ViewerVideo';

const DISC = { color: 'white', disc: 'toast', discSize: 38 } as const;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const BAR = TOUCH + 2 * space.sm;

/** Photos and videos on the whole screen: pinch or double-tap to zoom, swipe for the next. */
export function Viewer({
  items,
  index: opening,
  onShow,
}: Pictures): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContainerRefContext);
  const { top, bottom } = useSafeAreaInsets();
  const { run, progress } = useFileActions();
  const gallery = useRef<GalleryRefType>(null);
  const [first] = useState(opening);
  const [index, setIndex] = useState(first);
  const [moved, setMoved] = useState(false);
  const item = items[index]!;

  const close = useCallback(() => void dispatch(viewed(null)), [dispatch]);
  // The browser's Back button changes the screen underneath.
  useEffect(() => navigation?.addListener('state', close), [navigation, close]);

  // The gallery keeps the first of these, so it must not read state.
  function show(next: number) {
    setIndex(next);
    onShow(next);
    if (next !== first) setMoved(true);
  }
  function step(by: number) {
    if (items[index + by]) gallery.current?.setIndex(index + by);
  }
  const inBrowsers = {
    onKeyDown({ key, target }: KeyboardEvent) {
      // In a video the arrows seek.
      if ((target as HTMLElement).tagName !== 'VIDEO') {
        step(KEY_STEPS[key] ?? 0);
      }
    },
  };

  return (
    <Overlay label={t('media.shared.media')} onClose={close}>
      <SystemBars content="light" navigationContent="light" />
      <Appear style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <View {...inBrowsers} tabIndex={-1} style={styles.grow}>
        <Gallery
          ref={gallery}
          data={items}
          initialIndex={first}
          windowSize={3}
          tapOnEdgeToItem={false}
          onIndexChange={show}
          renderItem={(one, at) => (
            <ViewerPage item={one} current={at === index} />
          )}
        />
        {item.kind === 'video' && (
          <ViewerVideo
            key={index}
            item={item}
            autoPlay={!moved}
            margins={{ paddingTop: top + BAR, paddingBottom: bottom + BAR }}
            onDownload={() => run('save', item)}
          />
        )}
        <View style={[styles.bar, { top }]}>
          <IconButton
            {...DISC}
            icon={X}
            label={t('common.close')}
            onPress={close}
          />
          <View style={styles.gap} />
          {progress ? (
            <Text variant="section" color="white" style={styles.tag}>
              {formatPercent(progress)}
            </Text>
          ) : null}
          {downloads.canShare && (
            <IconButton
              {...DISC}
              icon={Share}
              label={t('common.share')}
              onPress={() => run('share', item)}
            />
          )}
          <IconButton
            {...DISC}
            icon={Download}
            label={t('common.save')}
            onPress={() => run('save', item)}
          />
        </View>
        {items.length > 1 && (
          <View style={[styles.bar, { bottom }]}>
            <IconButton
              {...DISC}
              icon={ChevronLeft}
              color={index > 0 ? 'white' : 'prompt'}
              label={t('media.previous')}
              onPress={() => step(-1)}
            />
            <Text
              role="status"
              variant="section"
              color="white"
              style={styles.tag}
            >
              {t('media.position', {
                number: index + 1,
                total: items.length,
              })}
            </Text>
            <IconButton
              {...DISC}
              icon={ChevronRight}
              color={index < items.length - 1 ? 'white' : 'prompt'}
              label={t('media.next')}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(colors => ({
  backdrop: { backgroundColor: colors.black },
  grow: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  gap: { flex: 1, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  tag: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.toast,
  },
}));
