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
import { makeStyles } from '../../context/ThemeContext';
import { useFileActions } from '../../hooks/media/useFileActions';
import { useScreenCopy } from '../../hooks/media/useScreenCopy';
import type { Pictures } from '../../hooks/media/useViewing';
import { useAppDispatch } from '../../hooks/redux';
import { errorText } from '../../i18n/errorText';
import { formatPercent } from '../../i18n/format';
import { viewed } from '../../redux/features/media/viewerSlice';
import { downloads } from '../../services/device/downloads';
import { SystemBars } from '../../services/device/SystemBars';
import { originalOf } from '../../services/media/renditions';
import { useLocalUri } from '../../services/media/useLocalUri';
import { radius, space, TOUCH } from '../../theme';
import { Appear } from '../ui/Appear';
import { IconButton } from '../ui/IconButton';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { type Stepper, ViewerGallery } from './ViewerGallery';
import { ViewerVideo } from './ViewerVideo';

const DISC = { color: 'white', disc: 'slate', discSize: 38 } as const;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const BAR = TOUCH + 2 * space.sm;

/** Photos and videos on the whole screen: pinch or double-tap to zoom, swipe for the next. */
export function Viewer({
  counted,
  error,
  ...pictures
}: Pictures): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContainerRefContext);
  const { top, bottom } = useSafeAreaInsets();
  const { run, progress } = useFileActions();
  const gallery = useRef<Stepper>(null);
  const { places, index, itemAt } = pictures;
  const place = places[index]!;
  const item = itemAt(place);
  const original = item && originalOf(item, place.messageId);
  const sharp = useScreenCopy(item, place.messageId);
  const { failure } = useLocalUri(sharp);
  const problem = item ? failure : error;
  // A video plays by itself only if it is the one that was tapped.
  const [tapped, setTapped] = useState<string | null>(place.key);
  if (tapped && tapped !== place.key) setTapped(null);

  const close = useCallback(() => void dispatch(viewed(null)), [dispatch]);
  // The browser's Back button changes the screen underneath.
  useEffect(() => navigation?.addListener('state', close), [navigation, close]);

  const step = (by: number) => gallery.current?.step(by);
  const inBrowsers = {
    onKeyDown({ key, target }: KeyboardEvent) {
      const by = KEY_STEPS[key];
      // In a video the arrows seek.
      if (by && (target as HTMLElement).tagName !== 'VIDEO') step(by);
    },
  };

  return (
    <Overlay label={t('media.shared.media')} onClose={close}>
      <SystemBars content="light" navigationContent="light" />
      <Appear style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <View {...inBrowsers} tabIndex={-1} style={styles.grow}>
        <ViewerGallery {...pictures} ref={gallery} sharp={sharp} />
        {original && item.kind === 'video' && (
          <ViewerVideo
            key={place.key}
            file={original}
            autoPlay={tapped !== null}
            margins={{ paddingTop: top + BAR, paddingBottom: bottom + BAR }}
            onDownload={() => run('save', original)}
            onSwipe={step}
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
          {original && downloads.canShare && (
            <IconButton
              {...DISC}
              icon={Share}
              label={t('common.share')}
              onPress={() => run('share', original)}
            />
          )}
          {original && (
            <IconButton
              {...DISC}
              icon={Download}
              label={t('common.save')}
              onPress={() => run('save', original)}
            />
          )}
        </View>
        {problem ? (
          <View style={[styles.bar, { bottom: bottom + BAR }]}>
            <Text
              role="alert"
              variant="section"
              color="white"
              center
              style={styles.tag}
            >
              {errorText(problem)}
            </Text>
          </View>
        ) : null}
        {places.length > 1 && (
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
              center
              style={[styles.tag, styles.count]}
            >
              {counted
                ? t('media.position', {
                    number: index + 1,
                    total: places.length,
                  })
                : '…'}
            </Text>
            <IconButton
              {...DISC}
              icon={ChevronRight}
              color={index < places.length - 1 ? 'white' : 'prompt'}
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
  grow: {
    flex: 1,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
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
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.slate,
  },
  // The arrows beside it stay under the thumb as its digits change.
  count: { minWidth: 104 },
}));
