import {
  createHmac,
  createSecretKey,
  type KeyObject,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, SetupError } from './config';
import { readMeta, writeMeta } from './database/meta';
import type { Db } from './database/tables';

type Purpose =
  | 'access'
  | 'refresh'
  | 'download'
  | 'code'
  | 'phone'
  | 'address'
  | 'book'
  | 'link'
  | 'mailbox'
  | 'stop'
  | 'invitation'
  | 'retry'
  | 'fingerprint';

/** Keyed hashes under the installation's one secret; no purpose's can pass for another's. */
export interface Secrets {
  sign(purpose: Purpose, value: string): string;
  verify(purpose: Purpose, value: string, signature: string): boolean;
  /** Signs access tokens. */
  accessKey: KeyObject;
}

const MINIMUM_LENGTH = 32;

export const secretPath = (
  config: Pick<Config, 'dataDir' | 'secretFile'>,
): string => config.secretFile ?? join(config.dataDir, 'secret');

/** A file that has it already is left alone, as it may be mounted read-only. */
export function writeSecret(file: string, secret: string): void {
  if (existsSync(file) && readFileSync(file, 'utf8') === secret) return;
  writeFileSync(file, secret, { mode: 0o600, flush: true });
}

/** Makes the secret on first run, and afterwards refuses any but the database's own. */
export async function openSecrets(config: Config, db: Db): Promise<Secrets> {
  const file = secretPath(config);
  if (!existsSync(file) && !(await readMeta(db, 'fingerprint'))) {
    writeSecret(file, randomBytes(32).toString('hex'));
  }
  const key = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  const sign: Secrets['sign'] = (purpose, value) =>
    createHmac('sha256', key).update(`${purpose}:${value}`).digest('base64url');

  const fingerprint = sign('fingerprint', '');
  if (key.length >= MINIMUM_LENGTH) {
    await writeMeta(db, 'fingerprint', fingerprint, { replace: false });
  }
  if ((await readMeta(db, 'fingerprint')) !== fingerprint) {
    throw new SetupError(
      `${file} is not the secret of this database (${MINIMUM_LENGTH} characters or more). Copy it from the first server, or name it with --secret-file`,
    );
  }
  return {
    sign,
    accessKey: createSecretKey(sign('access', ''), 'base64url'),
    verify(purpose, value, signature) {
      const expected = Buffer.from(sign(purpose, value));
      const given = Buffer.from(signature);
      return (
        given.length === expected.length && timingSafeEqual(given, expected)
      );
    },
  };
}
