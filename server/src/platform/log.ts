import { type Logger, pino } from 'pino';

// A database error's other fields can quote a row, and with it a user's text.
function safeError(error: NodeJS.ErrnoException): object {
  const { name, message, code, stack } = error;
  const cause =
    error.cause instanceof Error ? safeError(error.cause) : undefined;
  return { name, message, code, stack, cause };
}

export const openLog = (level: string): Logger =>
  pino({
    level,
    base: null,
    serializers: {
      err: safeError,
      // A URL can hold a search query or an invite code.
      req: (request: { method: string }) => ({ method: request.method }),
    },
  });
