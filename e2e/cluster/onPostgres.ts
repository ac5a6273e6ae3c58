// Runs the server's tests on a throwaway PostgreSQL, so that no query is for SQLite alone.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './services';

const postgres = await startPostgres(['max_connections=300', 'fsync=off']);
const tests = spawn(
  'npx',
  // The command's tests name their own data, so they would only run on SQLite again.
  [
    'vitest',
    'run',
    '--project=server',
    '--exclude=**/cli/**',
    ...process.argv.slice(2),
  ],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
  },
);
const [status] = await once(tests, 'exit');
await postgres.stop();
process.exit(status ?? 1);
