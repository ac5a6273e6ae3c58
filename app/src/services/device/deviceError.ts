type Reason =
  /** The user refused; only the system's settings can change that. */
  | 'permission'
  /** No camera or microphone, or no app that opens this kind of file. */
  | 'unavailable'
  | 'failed';

export class DeviceError extends Error {
  readonly reason: Reason;

  constructor(reason: Reason, detail?: string) {
    super(detail ?? reason);
    this.name = 'DeviceError';
    this.reason = reason;
  }
}
