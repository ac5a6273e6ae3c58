import * as Sentry from '@sentry/react-native';

export interface CrashEvent {
  exception?: { values?: { value?: string }[] };
}

export type PrivacyOptions = Pick<
  Sentry.ReactNativeOptions,
  'dsn' | 'maxBreadcrumbs' | 'sendDefaultPii' | 'sendClientReports'
> & { beforeSend<Sent extends CrashEvent>(event: Sent): Sent };

export function startSentry(options: PrivacyOptions): void {
  Sentry.init({
    ...options,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    enableNativeNagger: false,
  });
}

export function setSentryUser(id: string | null): void {
  Sentry.setUser(id === null ? null : { id });
}

export function captureError(error: unknown): void {
  Sentry.captureException(error);
}

export async function stopSentry(): Promise<void> {
  await Sentry.close();
}
