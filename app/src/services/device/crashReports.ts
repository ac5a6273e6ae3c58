type Sdk = typeof import('./sentry');

let sdk: Sdk | undefined;
let activeDsn: string | null = null;
let userId: string | null = null;

/** Sentry, tagged with the user's id alone. It never fails aloud. */
export const crashReports = {
  /** Takes the server's DSN. Without one the SDK is not even loaded. */
  async start(dsn: string | null): Promise<void> {
    if (dsn === activeDsn) return;
    activeDsn = dsn;
    try {
      const previous = sdk;
      sdk = undefined;
      await previous?.stopSentry();
      if (!dsn) return;
      const loaded = await import('./sentry');
      if (dsn !== activeDsn) return;
      // Breadcrumbs would hold search text and console output.
      loaded.startSentry({
        dsn,
        maxBreadcrumbs: 0,
        sendDefaultPii: false,
        sendClientReports: false,
      });
      loaded.setSentryUser(userId);
      sdk = loaded;
    } catch {
      activeDsn = null;
    }
  },

  setUser(id: string | null): void {
    userId = id;
    sdk?.setSentryUser(id);
  },

  /** For an error that a boundary caught, which Sentry would not see. */
  capture: (error: unknown): void => sdk?.captureError(error),
};
