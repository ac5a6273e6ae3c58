#!/usr/bin/env node
import { program } from 'commander';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defaultConfig } from '../platform/config';
import { openContext } from '../platform/context';
import { serve } from '../server';

program
  .command('serve')
  .option('--port <port>', 'port', Number, 4400)
  .option('--data <folder>', 'data folder', './data')
  .option('--stand-in')
  .action(async (flags: { port: number; data: string; standIn?: boolean }) => {
    const ctx = await openContext({
      ...defaultConfig,
      port: flags.port,
      standIn: Boolean(flags.standIn),
      dataDir: flags.standIn
        ? mkdtempSync(join(tmpdir(), 'kith-'))
        : flags.data,
    });
    console.log(`Kith is running at ${await serve(ctx)}`);
  });

await program.parseAsync();
