import { lazy, type ReactElement, Suspense, useDeferredValue } from 'react';
import { useViewing } from '../../hooks/media/useViewing';
import { useAppSelector } from '../../hooks/redux';
import {
  selectViewing,
  type Viewing,
} from '../../redux/features/media/viewerSlice';

const Viewer = lazy(async () => ({
  default: (await import('./Viewer')).Viewer,
}));

function Open(viewing: Viewing): ReactElement | null {
  const pictures = useViewing(viewing);
  return pictures && <Viewer {...pictures} />;
}

/** Outside any list, so that the viewer stays open while its bubble scrolls away. */
export function ViewerHost(): ReactElement | null {
  const viewing = useAppSelector(selectViewing);
  // Deferred, the first opening shows no fallback, which React would keep for 300 ms.
  const shown = useDeferredValue(viewing);
  return <Suspense>{viewing && shown && <Open {...viewing} />}</Suspense>;
}
