import type { CrashEvent } from './sentry';

type Sdk = typeof import('./sentry');

let sdk: Sdk | undefined;
let activeDsn: string | null = null;
let userId: string | null = null;

/** The DSN comes from the server, later than the faults of a start. */
const early: unknown[] = [];
const MOST_EARLY = 10;

/** An error may be caught at each level on its way up. */
const captured = new WeakSet<object>();

/** From the first quotation or path on. A parser quotes its input, and a file's path ends in its name. */
const USERS_WORDS = /(["“«]|[\w.-]*\/).*/s;

function withoutUsersWords<Sent extends CrashEvent>(event: Sent): Sent {
  for (const error of event.exception?.values ?? []) {
    error.value = error.value?.replace(USERS_WORDS, '…');
  }
  return event;
}

/** Sentry, tagged with the user's id alone. It never throws. */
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
        beforeSend: withoutUsersWords,
      });
      loaded.setSentryUser(userId);
      sdk = loaded;
      early.splice(0).forEach(loaded.captureError);
    } catch (error) {
      console.error(error);
      activeDsn = null;
    }
  },

  setUser(id: string | null): void {
    userId = id;
    sdk?.setSentryUser(id);
  },

  /** Logs and reports an error that was caught, which Sentry would not see. */
  capture(error: unknown): void {
    if (captured.has(Object(error))) return;
    captured.add(Object(error));
    console.error(error);
    if (sdk) sdk.captureError(error);
    else if (early.length < MOST_EARLY) early.push(error);
  },
};
