import type { PropsWithChildren, ReactElement } from 'react';
import { useCovering } from '../../hooks/useInSight';
import { Surface } from './Surface';
import { TabBarInset } from './tabBarInset';
import { ToastHost } from './ToastHost';

/** An overlay owes nothing to the card or tab that opened it, and shows toasts above itself. */
export function OverlayBody({ children }: PropsWithChildren): ReactElement {
  useCovering();
  return (
    <TabBarInset value={0}>
      <Surface of="page">{children}</Surface>
      <ToastHost />
    </TabBarInset>
  );
}
