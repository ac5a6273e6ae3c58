import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';

/** Around each screen: a way on if it crashes. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary>{children}</ErrorBoundary>
);
