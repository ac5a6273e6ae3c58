import { lazy, type ReactElement, Suspense } from 'react';
import { useAppSelector } from '../../hooks/redux';
import { selectViewing } from '../../redux/features/media/viewerSlice';

const Viewer = lazy(async () => ({
  default: (await import('./Viewer')).Viewer,
}));

/** Outside any list, so that the viewer stays open while its bubble scrolls away. */
export function ViewerHost(): ReactElement | null {
  const viewing = useAppSelector(selectViewing);
  return (
    viewing && (
      <Suspense>
        <Viewer {...viewing} />
      </Suspense>
    )
  );
}
