// Bundles the `kith` command and its worker threads into dist/.
import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

const workers = readdirSync(`${root}server/src`, { recursive: true })
  .filter(file => file.endsWith('.worker.ts'))
  .map(file => ({
    in: `server/src/${file}`,
    out: `workers/${basename(file, '.worker.ts')}`,
  }));

await build({
  absWorkingDir: root,
  entryPoints: [{ in: 'server/src/cli/main.ts', out: 'kith' }, ...workers],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  chunkNames: 'chunks/[name]-[hash]',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
  alias: {
    '@kith/protocol': './protocol/src/index.ts',
    '@kith/protocol/export': './protocol/src/export/index.ts',
    '@kith/protocol/recordings': './protocol/src/recordings/index.ts',
  },
  logLevel: 'warning',
});
