import { type Rate, type RateName, RATES } from '@kith/protocol';

/** Each is a flag and a KITH_ variable; cli/settings.ts describes and checks them. */
export interface Config {
  host: string;
  port: number;
  /** An origin, with no slash at its end. */
  publicUrl: string | null;
  dataDir: string;
  standIn: boolean;
  tlsCert: string | null;
  tlsKey: string | null;
  proxy: string[];
  privateNetwork: boolean;
  databaseUrl: string | null;
  redisUrl: string | null;
  s3Url: string | null;
  secretFile: string | null;
  smsUrl: string | null;
  smsBody: string | null;
  smsHeader: [name: string, value: string] | null;
  smsSuccess: RegExp | null;
  smsCountries: string[];
  smtpUrl: string | null;
  mailFrom: string | null;
  allowedNumbers: string | null;
  quotaBytes: number;
  reserveBytes: number;
  rates: Record<RateName, Rate>;
  sentryDsn: string | null;
  metricsPort: number | null;
  logLevel: string;
}

export const defaultConfig: Config = {
  host: '127.0.0.1',
  port: 4400,
  publicUrl: null,
  dataDir: './data',
  standIn: false,
  tlsCert: null,
  tlsKey: null,
  proxy: [],
  privateNetwork: false,
  databaseUrl: null,
  redisUrl: null,
  s3Url: null,
  secretFile: null,
  smsUrl: null,
  smsBody: null,
  smsHeader: null,
  smsSuccess: null,
  smsCountries: [],
  smtpUrl: null,
  mailFrom: null,
  allowedNumbers: null,
  quotaBytes: 10 * 1024 ** 3,
  reserveBytes: 1024 ** 3,
  rates: RATES,
  sentryDsn: null,
  metricsPort: null,
  logLevel: 'info',
};

/** Something that the host must put right. It is printed without a stack. */
export class SetupError extends Error {}
