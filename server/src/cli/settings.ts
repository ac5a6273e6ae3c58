import { type Command, Option } from 'commander';
import ipaddr from 'ipaddr.js';
import { isSupportedCountry } from 'libphonenumber-js';
import * as v from 'valibot';
import { type Config, defaultConfig, SetupError } from '../platform/config';
import {
  File,
  Header,
  List,
  Mailbox,
  Megabytes,
  Pattern,
  Port,
  Rates,
  Switch,
  Text,
  url,
} from './values';

interface Setting<T> {
  flag: string;
  help: string;
  schema: v.GenericSchema<string, T>;
}

const SETTINGS: { [K in keyof Config]: Setting<Config[K]> } = {
  dataDir: {
    flag: '--data <folder>',
    help: 'where the database, media and secret are kept (default ./data)',
    schema: Text,
  },
  databaseUrl: {
    flag: '--database-url <url>',
    help: 'PostgreSQL, in place of SQLite',
    schema: url('postgres', 'postgresql'),
  },
  s3Url: {
    flag: '--s3-url <url>',
    help: 'media in S3, in place of the folder: https://KEY:SECRET@HOST/BUCKET/PREFIX?region=REGION',
    schema: v.pipe(
      url('https', 'http'),
      v.regex(/\/\/[^/?]+\/[^/?]/, 'must name a bucket'),
    ),
  },
  secretFile: {
    flag: '--secret-file <file>',
    help: 'the secret that several servers share (default: "secret" in the data folder)',
    schema: File,
  },
  privateNetwork: {
    flag: '--private-network',
    help: 'allow links without TLS to the database, Redis, S3, the SMS gateway, the mail server and Sentry',
    schema: Switch,
  },
  host: {
    flag: '--host <address>',
    help: 'the address to listen on (default 127.0.0.1)',
    schema: Text,
  },
  port: {
    flag: '--port <port>',
    help: 'the port to listen on (default 4400)',
    schema: Port,
  },
  publicUrl: {
    flag: '--public-url <url>',
    help: 'the address that people reach this server at, which its links start with',
    schema: v.pipe(
      url('https', 'http'),
      v.regex(
        /^\w+:\/\/[^/?#@]+(\/(app\/?)?)?$/,
        'must be an address with no path, such as https://chat.example.org',
      ),
      v.transform(text => new URL(text).origin),
    ),
  },
  standIn: {
    flag: '--stand-in',
    help: 'for trying things out: keeps nothing, and the code is always 123456',
    schema: Switch,
  },
  tlsCert: {
    flag: '--tls-cert <file>',
    help: 'serve HTTPS with this certificate chain (PEM)',
    schema: File,
  },
  tlsKey: {
    flag: '--tls-key <file>',
    help: "the certificate's private key (PEM)",
    schema: File,
  },
  proxy: {
    flag: '--proxy <addresses>',
    help: 'addresses or ranges of the proxies that serve HTTPS for Kith',
    schema: v.pipe(
      List,
      v.everyItem(
        item => ipaddr.isValid(item) || ipaddr.isValidCIDR(item),
        'must list IP addresses or CIDR ranges',
      ),
    ),
  },
  redisUrl: {
    flag: '--redis-url <url>',
    help: 'Redis, which joins several servers',
    schema: url('rediss', 'redis'),
  },
  smsUrl: {
    flag: '--sms-url <template>',
    help: "the SMS gateway's URL; {to} and {text} are filled in, here and in the body",
    schema: url('https', 'http'),
  },
  smsBody: {
    flag: '--sms-body <template>',
    help: 'POST this JSON, XML or form to the gateway, in place of a GET',
    schema: Text,
  },
  smsHeader: {
    flag: '--sms-header <line>',
    help: 'a header for the gateway, such as "Authorization: Bearer KEY"',
    schema: Header,
  },
  smsSuccess: {
    flag: '--sms-success <pattern>',
    help: "a regular expression that the gateway's answer matches when a code went out",
    schema: Pattern,
  },
  smsCountries: {
    flag: '--sms-countries <codes>',
    help: 'send codes only to these countries, such as DE,AT',
    schema: v.pipe(
      List,
      v.mapItems(item => item.toUpperCase()),
      v.everyItem(
        item => isSupportedCountry(item),
        'must list two-letter country codes',
      ),
    ),
  },
  smtpUrl: {
    flag: '--smtp-url <url>',
    help: 'the mail server for reminders and sign-in codes: smtps://USER:PASSWORD@HOST, or smtp://…:587?requireTLS=true',
    schema: url('smtps', 'smtp'),
  },
  mailFrom: {
    flag: '--mail-from <address>',
    help: 'the address that mail comes from',
    schema: Mailbox,
  },
  allowedNumbers: {
    flag: '--allowed-numbers <file>',
    help: 'close registration to all but the numbers in this file, one a line',
    schema: File,
  },
  quotaBytes: {
    flag: '--quota-mb <size>',
    help: 'media that one user may store (default 10240)',
    schema: Megabytes,
  },
  reserveBytes: {
    flag: '--reserve-mb <size>',
    help: 'refuse uploads when the disk has less free (default 1024)',
    schema: Megabytes,
  },
  rates: {
    flag: '--limits <list>',
    help: 'override rate limits, such as smsPerDay=50/86400,newGroups=5/3600',
    schema: Rates,
  },
  sentryDsn: {
    flag: '--sentry-dsn <url>',
    help: "send the app's crash reports to this Sentry project",
    schema: url('https', 'http'),
  },
  metricsPort: {
    flag: '--metrics-port <port>',
    help: 'serve Prometheus metrics on this port of 127.0.0.1',
    schema: Port,
  },
  logLevel: {
    flag: '--log-level <level>',
    help: 'error, warn, info (default) or debug',
    schema: v.picklist(
      ['error', 'warn', 'info', 'debug'],
      'must be error, warn, info or debug',
    ),
  },
};

export type SettingName = keyof Config;

export const ALL_SETTINGS = Object.keys(SETTINGS) as SettingName[];

/** Those that say where the data is, which every command needs. */
export const DATA_SETTINGS = ALL_SETTINGS.slice(
  0,
  ALL_SETTINGS.indexOf('host'),
);

function optionOf(name: SettingName): Option {
  const option = new Option(SETTINGS[name].flag, SETTINGS[name].help);
  const variable = `KITH_${option.name().toUpperCase().replaceAll('-', '_')}`;
  return option.env(variable);
}

export function labelOf(name: SettingName): string {
  const { long, envVar } = optionOf(name);
  return `${long} (${envVar})`;
}

/** The value is left out of the message, as a URL can hold a password. */
export function parseSetting<K extends SettingName>(
  name: K,
  text: string,
  label = labelOf(name),
): Config[K] {
  const result = v.safeParse(SETTINGS[name].schema, text);
  if (!result.success) {
    throw new SetupError(`${label} ${result.issues[0].message}`);
  }
  return result.output;
}

export function withSettings(command: Command, names: SettingName[]): Command {
  for (const name of names) command.addOption(optionOf(name));
  return command;
}

/** What the host gave, by flag or else by variable. */
export function givenSettings(command: Command): Partial<Config> {
  const entries = ALL_SETTINGS.flatMap(name => {
    const option = optionOf(name);
    const key = option.attributeName();
    // Commander takes any value of a switch's variable for true.
    const value: unknown =
      command.getOptionValueSource(key) === 'env'
        ? process.env[option.envVar ?? ''] || undefined
        : command.getOptionValue(key);
    return value === undefined
      ? []
      : [[name, parseSetting(name, String(value))]];
  });
  return Object.fromEntries(entries) as Partial<Config>;
}

export const configOf = (command: Command): Config => ({
  ...defaultConfig,
  ...givenSettings(command),
});
