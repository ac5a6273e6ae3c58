// Throwaway servers on free loopback ports.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import pg from 'pg';
import type { Reachable } from '../../server/src/testing/command';
import {
  freePort,
  scratchFolder,
  Service,
} from '../../server/src/testing/processes';

/** Debian keeps PostgreSQL's programs off the PATH. */
function postgresProgram(name: string): string {
  const versions = '/usr/lib/postgresql';
  const installed = (existsSync(versions) ? readdirSync(versions) : [])
    .map(version => `${versions}/${version}/bin/${name}`)
    .findLast(path => existsSync(path));
  return installed ?? name;
}

/** Neither PostgreSQL nor PgBouncer will run as root. */
function unprivilegedIn(name: string): { cwd: string } {
  const cwd = scratchFolder(name);
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres']));
  const user =
    process.getuid?.() === 0 ? { uid: id('-u'), gid: id('-g') } : null;
  if (user) chownSync(cwd, user.uid, user.gid);
  return { ...user, cwd };
}

export type Postgres = Reachable & { freshDatabase(): Promise<string> };

export async function startPostgres(
  settings: string[] = [],
): Promise<Postgres> {
  const options = unprivilegedIn('postgres');
  const folder = options.cwd;
  execFileSync(
    postgresProgram('initdb'),
    [
      '-D',
      folder,
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-locale',
      '-N',
    ],
    options,
  );
  const port = await freePort();
  const all = [
    'listen_addresses=127.0.0.1',
    `port=${port}`,
    'unix_socket_directories=',
    ...settings,
  ];
  const service = await new Service(
    [postgresProgram('postgres'), '-D', folder, ...all.map(one => `--${one}`)],
    /ready to accept connections/,
    // An immediate shutdown: the next start recovers as from a crash.
    { ...options, quit: 'SIGQUIT' },
  ).start();
  const server = `postgres://postgres@127.0.0.1:${port}`;
  return Object.assign(service, {
    url: `${server}/postgres`,
    async freshDatabase() {
      const name = `kith_${randomUUID().replaceAll('-', '')}`;
      const admin = new pg.Client(`${server}/postgres`);
      await admin.connect();
      await admin.query(`create database ${name}`).finally(() => admin.end());
      return `${server}/${name}`;
    },
  });
}

/** PgBouncer before one database, giving each transaction any of its links. */
export async function startPgBouncer(databaseUrl: string): Promise<Reachable> {
  const options = unprivilegedIn('pgbouncer');
  const url = new URL(databaseUrl);
  const port = await freePort();
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${url.port} user=postgres`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    'pool_mode = transaction',
  ];
  writeFileSync(`${options.cwd}/pgbouncer.ini`, settings.join('\n'));
  const service = await new Service(
    ['pgbouncer', 'pgbouncer.ini'],
    /process up/,
    options,
  ).start();
  url.port = String(port);
  return Object.assign(service, { url: url.href });
}

export async function startRedis(...flags: string[]): Promise<Reachable> {
  const port = await freePort();
  const service = await new Service(
    [
      'redis-server',
      '--bind',
      '127.0.0.1',
      '--port',
      `${port}`,
      '--save',
      '',
      ...flags,
    ],
    /Ready to accept connections/,
  ).start();
  return Object.assign(service, { url: `redis://127.0.0.1:${port}` });
}
