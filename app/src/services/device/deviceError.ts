type Reason =
  /** The user refused; only the system's settings can change that. */
  | 'permission'
  /** No camera or microphone, or no app that opens this kind of file. */
  | 'unavailable'
  | 'failed';

export class DeviceError extends Error {
  readonly reason: Reason;

  /** The detail is the error's message. For what is refused or missing it names that, so that the user can be told. */
  constructor(reason: 'permission', part: 'camera' | 'microphone' | 'photos');
  constructor(reason: 'unavailable', part: 'camera' | 'microphone' | 'viewer');
  constructor(reason: 'failed', detail?: string);
  constructor(reason: Reason, detail?: string) {
    super(detail ?? reason);
    this.name = 'DeviceError';
    this.reason = reason;
  }
}
