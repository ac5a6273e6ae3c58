#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../package.json';
import { SetupError } from '../platform/config';
import { backup } from './backup';
import { code } from './code';
import { host } from './host';
import { move } from './move';
import { restore } from './restore';
import { serve } from './serve';
import { suspend } from './suspend';
import { users } from './users';

// All that Kith writes is for its host alone.
process.umask(0o077);

program
  .name('kith')
  .description('A private messenger for friends and family, on your own server')
  .version(version)
  .addHelpText(
    'after',
    '\nRun "kith help COMMAND" for the settings of a command.',
  );
for (const command of [
  serve,
  code,
  users,
  host,
  suspend,
  backup,
  restore,
  move,
]) {
  program.addCommand(command);
}

const DAMAGED = 'Restore a sound backup into a new --data folder';
const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Another program has that port; choose one with --port',
  SQLITE_CORRUPT: DAMAGED,
  SQLITE_NOTADB: DAMAGED,
};

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // An error with a code is the system's or the database's, and speaks for itself.
  const plain = error instanceof SetupError || error.code;
  console.error(plain ? `kith: ${error.message || error.code}` : error);
  const advice = ADVICE[error.code ?? ''];
  if (advice) console.error(advice);
  process.exit(1);
});
