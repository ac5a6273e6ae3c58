import { type HostStatus, normalisePhone } from '@kith/protocol';
import { readFile } from 'node:fs/promises';
import { SetupError } from '../platform/config';
import type { Context } from '../platform/context';
import { readMeta } from '../platform/database/meta';
import { Refusal } from '../platform/refusal';

/** One number a line; `#` starts a comment. */
export async function readAllowedNumbers(file: string): Promise<string[]> {
  const lines = (await readFile(file, 'utf8')).split('\n');
  return lines.flatMap((line, at) => {
    const text = line.replace(/#.*/, '').trim();
    if (!text) return [];
    const phone = normalisePhone(text);
    if (phone) return [phone];
    throw new SetupError(
      `--allowed-numbers: line ${at + 1} of ${file} is not a number with its country code`,
    );
  });
}

export async function registrationOf(
  ctx: Context,
): Promise<HostStatus['registration']> {
  if (ctx.config.allowedNumbers) return 'listed';
  const closed = (await readMeta(ctx.db, 'registration')) === 'closed';
  return closed ? 'closed' : 'open';
}

/**
 * Why the host shuts this number out, if so. Someone `invited` is no stranger,
 * but must be on the list too. That is read each time, so edits hold at once.
 */
export async function admissionProblem(
  ctx: Context,
  phone: string,
  { invited = false } = {},
): Promise<Refusal | null> {
  const user = await ctx.db
    .selectFrom('users')
    .select('suspended_at')
    .where('phone', '=', phone)
    .executeTakeFirst();
  if (user) return user.suspended_at ? new Refusal('suspended') : null;
  const { allowedNumbers } = ctx.config;
  const open = allowedNumbers
    ? (await readAllowedNumbers(allowedNumbers)).includes(phone)
    : invited || (await registrationOf(ctx)) === 'open';
  return open ? null : new Refusal('registration_closed');
}
