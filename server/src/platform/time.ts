import type { Context } from './context';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const isoTime = (ms: number): string => new Date(ms).toISOString();

/** Runs a job now and then, never twice at once, until the server closes. */
export function every(
  ctx: Context,
  intervalMs: number,
  job: () => Promise<unknown>,
): void {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    running ??= job()
      .catch((err: unknown) => ctx.log.error({ err }, 'A timed job failed'))
      .finally(() => (running = null));
  }, intervalMs).unref();
  ctx.onClose(() => {
    clearInterval(timer);
    return running;
  });
}
