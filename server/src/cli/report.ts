import type { Tally } from '../lifecycle/transfer';

/** Missing files fail the command, so that a scheduled one gets noticed. */
export function report(
  done: string,
  { users, messages, files, missing }: Tally,
): void {
  console.log(
    `${done}: ${users} accounts, ${messages} messages, ${files} files.`,
  );
  if (missing === 0) return;
  console.error(
    `kith: ${missing} more files were not there to copy. All else is complete`,
  );
  process.exitCode = 1;
}
