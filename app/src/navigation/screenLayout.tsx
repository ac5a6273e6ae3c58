import { type PropsWithChildren, type ReactElement, Suspense } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components/shell/ErrorBoundary';
import { i18n } from '../i18n';

/** Around each screen: a spinner while its code loads, and a way on if it crashes. */
export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary>
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label={i18n.t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      }
    >
      {children}
    </Suspense>
  </ErrorBoundary>
);
