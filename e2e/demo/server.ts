// A stand-in server in this process, since the family's past needs a clock that can be set.
import { Command } from 'commander';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { requireSafeToServe } from '../../server/src/cli/safety';
import {
  ALL_SETTINGS,
  givenSettings,
  withSettings,
} from '../../server/src/cli/settings';
import { defaultConfig } from '../../server/src/platform/config';
import { openContext } from '../../server/src/platform/context';
import { serve } from '../../server/src/server';
import { addFamily } from './family';

/** Serves the sample family, with these flags of `kith serve`. */
export async function startDemo(flags: string[]) {
  const command = withSettings(new Command('demo'), ALL_SETTINGS);
  command.parse(['--stand-in', '--log-level=error', ...flags], {
    from: 'user',
  });
  const given = givenSettings(command);
  const config = { ...defaultConfig, ...given };
  requireSafeToServe(config, given);
  config.dataDir = mkdtempSync(join(tmpdir(), 'kith-demo-'));
  process.once('exit', () => rmSync(config.dataDir, { recursive: true }));

  const clock = { behindMs: 0 };
  const ctx = await openContext(config, {
    now: () => Date.now() - clock.behindMs,
  });
  const url = await serve(ctx);
  await addFamily(url, clock);
  return { url, close: () => ctx.close() };
}
