import { type Logger, pino } from 'pino';

// A database error's other fields can quote a row, and with it a user's text.
const safeError = ({
  name,
  message,
  code,
  stack,
}: NodeJS.ErrnoException): object => ({ name, message, code, stack });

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
