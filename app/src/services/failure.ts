import { ERRORS, type ApiError, type ErrorCode } from '@kith/protocol';
import { isAxiosError } from 'axios';
import { ContactFileError } from './device/contactFileError';
import { crashReports } from './device/crashReports';
import { DeviceError } from './device/deviceError';

const DEVICE_FAILURES = {
  offline: 'No connection',
  timeout: 'The server took too long to answer',
  device_storage: 'This device could not save it',
  damaged: 'This message was damaged on this device',
  deletion_unknown: 'The server did not say whether the account was deleted',
  app_fault: 'Something went wrong in the app',
  rolled_back: 'The server went back to an earlier copy of its data',
  invalid_address: 'No Kith server answers at this address',
  file_damaged: 'This file was cut short or altered',
  keys_locked: 'This device is locked, and cannot use sealed chats yet',
  keys_missing: 'Someone has yet to open Kith, which makes their keys',
  keys_changed: 'Someone has new keys, which you have yet to accept',
  link_altered: 'What the devices sent each other was altered on its way',
  link_keyless: 'The other device does not have the keys of this account',
  recovery_mistyped: 'This code is mistyped. Check each character',
  recovery_wrong: 'This is not the latest recovery code of this account',
  insecure_address: 'The address must start with https://',
} as const;

export type FailureCode = ErrorCode | keyof typeof DEVICE_FAILURES;

/** Why something did not work: the server's refusal, or trouble on the way to it. */
export interface Failure extends Omit<ApiError, 'code'> {
  code: FailureCode;
  /** Whom it is about. */
  userIds?: string[];
}

export class FailureError extends Error {
  readonly failure: Failure;
  readonly code: FailureCode;

  constructor(cause: Failure | FailureCode, userIds?: string[]) {
    const failure = typeof cause === 'string' ? failureOf(cause) : cause;
    super(failure.message);
    this.failure = userIds ? { ...failure, userIds } : failure;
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

/** Null for what no part of the app foresaw. */
function foreseenFailure(error: unknown): Failure | null {
  const { failure } = (error ?? {}) as Partial<FailureError>;
  if (isFailure(failure)) return failure;
  if (!isAxiosError(error)) {
    return isFailure(error) && !(error instanceof Error) ? error : null;
  }
  if (!error.response) {
    return failureOf(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  }
  const { data, status } = error.response;
  if (isFailure(data?.error)) return data.error;
  // A proxy or a captive portal answered, so its status says little of Kith.
  if (status === 413) return failureOf('too_large');
  return failureOf(status === 500 ? 'internal' : 'unavailable');
}

/** For a caught error. A refusal or a bad link is no fault; all else is logged and reported. */
export function reportIfFault(error: unknown): void {
  const worded =
    error instanceof DeviceError || error instanceof ContactFileError;
  if (worded || foreseenFailure(error)) return;
  crashReports.capture(error);
}

/** Turns anything that was thrown into a plain value that can be stored and shown. */
export function toFailure(error: unknown): Failure {
  reportIfFault(error);
  return foreseenFailure(error) ?? failureOf('app_fault');
}

/** Whether the app or the server broke, so that only trying again can help. */
export const isFault = ({ code }: Failure): boolean =>
  code === 'internal' || code === 'app_fault';

/** A fault may never pass, and must not hold up what waits behind it for good. */
export const MAX_ATTEMPTS = 4;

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
