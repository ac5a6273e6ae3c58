import { ERRORS, type ApiError, type ErrorCode } from '@kith/protocol';
import { isAxiosError } from 'axios';

const DEVICE_FAILURES = {
  offline: 'No connection',
  timeout: 'The server took too long to answer',
  device_storage: 'This device could not save it',
  damaged: 'This message was damaged on this device',
  deletion_unknown: 'The server did not say whether the account was deleted',
  invalid_address: 'No Kith server answers at this address',
  insecure_address: 'The address must start with https://',
} as const;

export type FailureCode = ErrorCode | keyof typeof DEVICE_FAILURES;

/** Why something did not work: the server's refusal, or trouble on the way to it. */
export interface Failure extends Omit<ApiError, 'code'> {
  code: FailureCode;
}

export class FailureError extends Error {
  readonly failure: Failure;
  readonly code: FailureCode;

  constructor(cause: Failure | FailureCode) {
    const failure = typeof cause === 'string' ? failureOf(cause) : cause;
    super(failure.message);
    this.failure = failure;
    this.code = failure.code;
  }
}

export function failureOf(code: FailureCode): Failure {
  const message =
    code in ERRORS
      ? ERRORS[code as ErrorCode][1]
      : DEVICE_FAILURES[code as keyof typeof DEVICE_FAILURES];
  return { code, message };
}

function isFailure(value: unknown): value is Failure {
  const { code, message } = (value ?? {}) as Partial<Failure>;
  return typeof code === 'string' && typeof message === 'string';
}

/** Turns anything that was thrown into a plain value that can be stored and shown. */
export function toFailure(error: unknown): Failure {
  if (error instanceof FailureError) return error.failure;
  if (!isAxiosError(error)) {
    const plain = isFailure(error) && !(error instanceof Error);
    return plain ? error : failureOf('internal');
  }
  if (!error.response) {
    return failureOf(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  }
  const refusal: unknown = error.response.data?.error;
  if (isFailure(refusal)) return refusal;
  // A proxy or a captive portal answered, so its status says nothing of Kith.
  return failureOf(error.response.status === 413 ? 'too_large' : 'unavailable');
}

const RETRYABLE: readonly FailureCode[] = [
  'offline',
  'timeout',
  'unauthorized',
  'rate_limited',
  'internal',
  'unavailable',
  'storage_full',
];

/** Whether the same request may succeed later. */
export const isRetryable = ({ code }: Failure): boolean =>
  RETRYABLE.includes(code);
