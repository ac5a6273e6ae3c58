import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import type { Pictures, Place } from '../../hooks/media/useViewing';
import type { MediaFile } from '../../services/media/mediaFile';
import { ViewerPage } from './ViewerPage';

const PAGES_EACH_WAY = 100;
const MOST_ZOOM = 6;

export interface Stepper {
  step(by: number): void;
}

interface Props extends Pick<
  Pictures,
  'places' | 'index' | 'itemAt' | 'onShow'
> {
  ref: Ref<Stepper>;
  /** Of the photo on screen. */
  sharp?: MediaFile;
}

const pagesAround = (places: Place[], index: number): Place[] =>
  places.slice(Math.max(0, index - PAGES_EACH_WAY), index + PAGES_EACH_WAY);

/** The pages that are swiped and zoomed. */
export function ViewerGallery({
  ref,
  places,
  index,
  itemAt,
  onShow,
  sharp,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const gallery = useRef<GalleryRefType>(null);
  const [zoomed, setZoomed] = useState<Place>();
  const current = places[index]!;

  // The gallery holds its place by index and starts anew with other pages, which
  // blinks. So it gets them only once a neighbour of the one on screen differs.
  const [{ pages, round }, setPages] = useState(() => ({
    pages: pagesAround(places, index),
    round: 0,
  }));
  const page = pages.findIndex(({ key }) => key === current.key);
  const differs = (by: number) =>
    pages[page + by]?.key !== places[index + by]?.key;
  if ([-1, 0, 1].some(differs)) {
    setPages({ pages: pagesAround(places, index), round: round + 1 });
  }

  useImperativeHandle(ref, () => ({
    step(by) {
      if (pages[page + by]) gallery.current?.setIndex(page + by);
    },
  }));

  const { width = 1, height = 1 } = itemAt(current) ?? {};
  // A long screenshot can be zoomed to twice the window's width.
  const shown = fitContainer(width / height, window);
  const toFill = Math.max(
    window.width / shown.width,
    window.height / shown.height,
  );
  return (
    <Gallery
      key={round}
      ref={gallery}
      data={pages}
      initialIndex={page}
      windowSize={3}
      maxScale={Math.max(MOST_ZOOM, 2 * toFill)}
      tapOnEdgeToItem={false}
      // It keeps the first of these, so they must read nothing but its pages.
      onIndexChange={at => onShow(pages[at]!)}
      onZoomBegin={at => setZoomed(pages[at])}
      renderItem={(place, at) => (
        <ViewerPage
          item={itemAt(place)}
          messageId={place.messageId}
          sharp={at === page ? sharp : undefined}
          zoomed={place.key === zoomed?.key}
        />
      )}
    />
  );
}
