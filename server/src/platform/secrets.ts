import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';

type Purpose =
  'access' | 'refresh' | 'download' | 'code' | 'phone' | 'address' | 'book';

/** Keyed hashes under the installation's one secret; no purpose's can pass for another's. */
export interface Secrets {
  sign(purpose: Purpose, value: string): string;
  verify(purpose: Purpose, value: string, signature: string): boolean;
}

export function loadSecrets(config: Config): Secrets {
  const file = join(config.dataDir, 'secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), {
      mode: 0o600,
      flush: true,
    });
  }
  const key = readFileSync(file, 'utf8').trim();
  const sign: Secrets['sign'] = (purpose, value) =>
    createHmac('sha256', key).update(`${purpose}:${value}`).digest('base64url');
  return {
    sign,
    verify(purpose, value, signature) {
      const expected = Buffer.from(sign(purpose, value));
      const given = Buffer.from(signature);
      return (
        given.length === expected.length && timingSafeEqual(given, expected)
      );
    },
  };
}
