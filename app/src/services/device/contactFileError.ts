type Cause =
  | 'empty'
  | 'tooLarge'
  | 'notText'
  | 'brokenCard'
  | 'brokenRow'
  | 'noPhoneColumn'
  | 'roundedNumber';

/** Why a file of contacts cannot be read. */
export class ContactFileError extends Error {
  readonly problem: Cause;
  /** The card or row at fault, counted from 1. */
  readonly position?: number;
  fileName = '';

  constructor(problem: Cause, position?: number) {
    super(problem);
    this.name = 'ContactFileError';
    this.problem = problem;
    this.position = position;
  }
}

export const CONTACT_FILE_MEGABYTES = 100;
