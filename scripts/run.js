import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs a shell line in the repository, and answers whether it succeeded. */
export const succeeds = (line, stdio = 'inherit') =>
  spawnSync(line, { cwd: root, shell: true, stdio }).status === 0;

/** Runs a shell line in the repository, and stops here if it fails. */
export function run(line) {
  if (!succeeds(line)) process.exit(1);
}
