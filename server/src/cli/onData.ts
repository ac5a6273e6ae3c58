import { normalisePhone } from '@kith/protocol';
import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { holderOf } from '../access/people';
import { type Config, SetupError } from '../platform/config';
import { type Context, joinContext, withContext } from '../platform/context';
import { sqliteFile } from '../platform/database/open';
import { requireProtectedLinks } from './safety';
import { configOf, DATA_SETTINGS, labelOf, withSettings } from './settings';

/** A command that works on an installation's data, also while it is being served. */
export const dataCommand = (name: string, description: string): Command =>
  withSettings(new Command(name).description(description), DATA_SETTINGS);

export function requireDataFolder({ dataDir }: Config): void {
  if (existsSync(sqliteFile(dataDir))) return;
  throw new SetupError(
    `There is no Kith data in ${dataDir}. Check ${labelOf('dataDir')}, or run "kith serve" first`,
  );
}

/** The settings of a command that needs data to be there. */
export function dataConfigOf(command: Command): Config {
  const config = configOf(command);
  requireProtectedLinks(config);
  if (!config.databaseUrl) requireDataFolder(config);
  return config;
}

export const onData = (
  command: Command,
  job: (ctx: Context) => Promise<void>,
): Promise<void> => withContext(joinContext(dataConfigOf(command)), job);

export function phoneArgument(text: string): string {
  const phone = normalisePhone(text);
  if (phone) return phone;
  throw new SetupError(
    `"${text}" is not a phone number with its country code, such as +12025550143`,
  );
}

export async function accountOf(ctx: Context, phone: string): Promise<string> {
  const userId = await holderOf(ctx.db, phone);
  if (!userId) throw new SetupError(`${phone} has no account`);
  return userId;
}
