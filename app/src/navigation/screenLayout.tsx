import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { useReturnFocus } from '../components/ui/useReturnFocus';

function Around({ children }: PropsWithChildren): ReactElement {
  useReturnFocus();
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** Around each screen: a way on if it crashes, and the keyboard's focus back once it goes. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <Around>{children}</Around>
);
