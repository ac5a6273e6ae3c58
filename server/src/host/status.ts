import type { Health, HostStatus } from '@kith/protocol';
import { version } from '../../../package.json';
import { registrationOf } from '../accounts/admission';
import { freeBytes } from '../media/room';
import type { Context } from '../platform/context';
import { readMeta } from '../platform/database/meta';

export async function hostStatus(ctx: Context): Promise<HostStatus> {
  const { db, config, courier } = ctx;
  const free = await freeBytes(ctx);
  const sms = ((await readMeta(db, 'sms')) || 'untried') as Health;
  const mail = ((await readMeta(db, 'mail')) || 'untried') as Health;
  return {
    version,
    freeBytes: free,
    diskLow: free < config.reserveBytes,
    lastBackupAt: (await readMeta(db, 'lastBackup')) || null,
    sms: courier.delivery === 'sms' ? sms : 'off',
    mail: config.smtpUrl ? mail : 'off',
    registration: await registrationOf(ctx),
  };
}
