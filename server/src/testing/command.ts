import { fileURLToPath } from 'node:url';
import { freePort, Service } from './processes';

export type Reachable = Service & { url: string };

export const KITH = fileURLToPath(
  new URL('../../../dist/kith.js', import.meta.url),
);

/** `kith serve` from the build, with these flags. */
export async function startKith(
  flags: string[],
  build = KITH,
): Promise<Reachable> {
  const port = await freePort();
  const command = [
    process.execPath,
    build,
    'serve',
    `--port=${port}`,
    ...flags,
  ];
  const service = await new Service(command, /Kith is running/).start();
  return Object.assign(service, { url: `http://127.0.0.1:${port}` });
}
