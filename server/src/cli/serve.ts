import { Command } from 'commander';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readAllowedNumbers } from '../accounts/admission';
import { firstHostToken } from '../invitations/inviting';
import { defaultConfig } from '../platform/config';
import { openContext } from '../platform/context';
import { STAND_IN_CODE } from '../platform/sms';
import { requireSafeToServe } from './safety';
import { ALL_SETTINGS, givenSettings, withSettings } from './settings';

const DRAIN_MS = 20_000;

const CODE_HINTS = {
  fixed: `This is the stand-in: the code is always ${STAND_IN_CODE}, and nothing is kept.`,
  host: 'No SMS gateway is set, so sign-in codes appear here.',
  sms: 'Sign-in codes go out by SMS.',
};

export const serve = withSettings(
  new Command('serve').description('run the server and the browser app'),
  ALL_SETTINGS,
).action(async function () {
  const given = givenSettings(this);
  const config = { ...defaultConfig, ...given };
  requireSafeToServe(config, given);
  if (config.allowedNumbers) await readAllowedNumbers(config.allowedNumbers);
  if (config.standIn) {
    config.dataDir = mkdtempSync(join(tmpdir(), 'kith-stand-in-'));
    process.once('exit', () => rmSync(config.dataDir, { recursive: true }));
  }

  // Loaded only now, so that the other commands start quickly.
  const { serve: listen } = await import('../server');
  const ctx = await openContext(config);
  const hostToken = await firstHostToken(ctx);
  const url = await listen(ctx);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // All that was acked is on disk, so a slow download may be cut.
      setTimeout(() => process.exit(), DRAIN_MS);
      closing ??= ctx.close().then(() => process.exit());
    });
  }
  console.log(`Kith is running at ${url}/app/`);
  console.log(CODE_HINTS[ctx.courier.delivery]);
  if (!hostToken) return;
  console.log(
    `\nOpen this link to become its host. It works once, so keep it to yourself:\n${config.publicUrl ?? url}/app/invitation#${hostToken}\n`,
  );
  if (!config.publicUrl) {
    console.log('If people reach Kith at another address, set --public-url.');
  }
});
