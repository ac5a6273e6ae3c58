import ipaddr from 'ipaddr.js';
import { type Config, SetupError } from '../platform/config';
import { labelOf, type SettingName } from './settings';

function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare)
    ? ipaddr.process(bare).range() === 'loopback'
    : bare === 'localhost';
}

const LINKS = ['databaseUrl', 'redisUrl', 's3Url', 'smsUrl'] as const;

function isProtected({ protocol, hostname, searchParams }: URL): boolean {
  // PostgreSQL lets the query name the host, or the folder of a Unix socket.
  const postgres = protocol.startsWith('postgres');
  const host =
    (postgres && searchParams.get('host')) || hostname || 'localhost';
  if (isLoopback(host) || host.startsWith('/')) return true;
  if (protocol === 'smtp:') return searchParams.get('requireTLS') === 'true';
  return postgres
    ? /^(require|verify-)/.test(searchParams.get('sslmode') ?? '')
    : ['https:', 'rediss:', 'smtps:'].includes(protocol);
}

export function requireProtectedLinks(config: Config): void {
  if (config.privateNetwork) return;
  for (const name of [...LINKS, 'smtpUrl', 'sentryDsn'] as const) {
    const url = config[name];
    if (url && !isProtected(new URL(url))) {
      throw new SetupError(
        `${labelOf(name)} leaves this machine without TLS. Use https://, rediss://, smtps://, ?requireTLS=true or ?sslmode=verify-full, or declare ${labelOf('privateNetwork')}`,
      );
    }
  }
}

function requireWholeGateway(config: Config): void {
  const { smsUrl, smsBody } = config;
  if (!smsUrl) {
    const part = (['smsBody', 'smsHeader', 'smsSuccess'] as const).find(
      name => config[name],
    );
    if (part) {
      throw new SetupError(`${labelOf(part)} needs ${labelOf('smsUrl')}`);
    }
    return;
  }
  for (const blank of ['{to}', '{text}']) {
    if (!smsUrl.includes(blank) && !smsBody?.includes(blank)) {
      throw new SetupError(
        `${labelOf('smsUrl')} must hold ${blank}, unless ${labelOf('smsBody')} does`,
      );
    }
  }
}

function requireWholeMail(config: Config): void {
  const { smtpUrl, mailFrom, publicUrl, host, proxy } = config;
  if (!smtpUrl !== !mailFrom) {
    throw new SetupError(
      `${labelOf('smtpUrl')} and ${labelOf('mailFrom')} go together`,
    );
  }
  if (smtpUrl && !publicUrl && (!isLoopback(host) || proxy.length > 0)) {
    throw new SetupError(
      `${labelOf('smtpUrl')} needs ${labelOf('publicUrl')}, for the links in its mail`,
    );
  }
}

const NOT_FOR_STAND_IN: SettingName[] = [
  'dataDir',
  'secretFile',
  'proxy',
  ...LINKS,
];

/** Refuses a way of serving that would leak, or lose, what users send. */
export function requireSafeToServe(
  config: Config,
  given: Partial<Config>,
): void {
  const local = isLoopback(config.host);
  if (config.standIn) {
    const clash = local ? NOT_FOR_STAND_IN.find(name => name in given) : 'host';
    if (clash) {
      throw new SetupError(
        `--stand-in runs on loopback and keeps nothing, so it cannot take this ${labelOf(clash)}`,
      );
    }
  }
  if (!config.tlsCert !== !config.tlsKey) {
    throw new SetupError(
      `${labelOf('tlsCert')} and ${labelOf('tlsKey')} go together`,
    );
  }
  if (!local && !config.tlsCert && config.proxy.length === 0) {
    throw new SetupError(
      `${labelOf('host')} is beyond loopback, which needs TLS: give --tls-cert and --tls-key, or name your HTTPS proxy with --proxy`,
    );
  }
  if (config.redisUrl && !config.databaseUrl) {
    throw new SetupError(
      `${labelOf('redisUrl')} joins several servers, which also need ${labelOf('databaseUrl')}`,
    );
  }
  requireWholeGateway(config);
  requireWholeMail(config);
  requireProtectedLinks(config);
}
