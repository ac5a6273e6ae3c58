import {
  type ApiError,
  type ErrorCode,
  ERRORS,
  issueTexts,
  LIMITS,
  type RateName,
} from '@kith/protocol';
import * as v from 'valibot';

/** An expected "no", which reaches the caller as it is. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ApiError;

  constructor(code: ErrorCode, details: Partial<ApiError> = {}) {
    const [status, message] = ERRORS[code];
    super(details.message ?? message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const rateRefusal = (limit: RateName, retryAfter: number): Refusal =>
  new Refusal('rate_limited', {
    limit,
    retryAfter,
    message: `Too many attempts. Try again in ${
      retryAfter < 120
        ? `${retryAfter} seconds`
        : `${Math.ceil(retryAfter / 60)} minutes`
    }`,
  });

export function found<T>(value: T | undefined | null): T {
  if (value == null) throw new Refusal('not_found');
  return value;
}

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
// A lock held too long, a lost link, or a PostgreSQL that is stopping or starting.
const PASSING = /^(SQLITE_BUSY|ECONN|EPIPE|ETIMEDOUT|08|40|53|57P)/;

/** What to tell the caller of anything that was thrown. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const code = String((error as NodeJS.ErrnoException | null)?.code);
  if (DISK_FULL.test(code)) return new Refusal('storage_full');
  return new Refusal(PASSING.test(code) ? 'unavailable' : 'internal');
}

function nestsDeeperThan(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (Buffer.isBuffer(value)) return false;
  return (
    depth === 0 ||
    Object.values(value).some(inner => nestsDeeperThan(inner, depth - 1))
  );
}

/** Checks outside input against its schema, or refuses it, naming the field. */
export function parseInput<S extends v.GenericSchema>(
  schema: S,
  input: unknown,
): v.InferOutput<S> {
  if (nestsDeeperThan(input, LIMITS.jsonDepth)) {
    throw new Refusal('invalid', { message: 'The request nests too deeply' });
  }
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [first] = result.issues;
  const field = v.getDotPath(first)?.slice(0, 100);
  const known = Object.hasOwn(issueTexts, first.message);
  const reason = known
    ? issueTexts[first.message as keyof typeof issueTexts]
    : first.message.slice(0, 200);
  throw new Refusal('invalid', {
    message: field ? `${field}: ${reason}` : reason,
    field,
    issue: known ? first.message : undefined,
  });
}
