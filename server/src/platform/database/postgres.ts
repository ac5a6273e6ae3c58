import {
  CompiledQuery,
  PostgresDriver,
  type PostgresPoolClient,
  type TransactionSettings,
} from 'kysely';
import { createHash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

type Connection = Parameters<PostgresDriver['rollbackTransaction']>[0];

/** After this long without an answer, we ask whether the query is still running. */
const SILENCE_MS = 4000;

// A transaction whose link has gone silent must not keep its locks. It is set
// for each one, as PgBouncer may give each another session.
const BEGIN = CompiledQuery.raw(
  `begin; set local idle_in_transaction_session_timeout = ${3 * SILENCE_MS}`,
);

const statementNames = new Map<string, string>();

/** Has each link plan this statement once. Planning is over a third of what PostgreSQL does for a batch of messages. */
export function keepPrepared(text: string): void {
  statementNames.set(text, createHash('sha1').update(text).digest('hex'));
}

/** A pooler names a process of its own, and may give each transaction a session that lacks what was prepared. */
async function hasOwnSession(
  client: pg.PoolClient,
  link: PostgresPoolClient,
): Promise<boolean> {
  const { rows } = await link.query<{ pid: number }>(
    'select pg_backend_pid() as pid',
    [],
  );
  return rows[0]?.pid === (client as { processID?: number }).processID;
}

/** The library gives no code to the failures of a link, which are worth another try. */
function throwCoded(error: Error): never {
  throw 'code' in error ? error : Object.assign(error, { code: 'ECONNRESET' });
}

/**
 * Tells a slow query from a lost one, over a fresh link. It goes by the
 * query's text, since PgBouncer hides process ids.
 */
async function isRunning(url: string, text: string): Promise<boolean> {
  const probe = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: SILENCE_MS,
    query_timeout: SILENCE_MS,
  });
  // The same error rejects the call that it interrupts.
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rows } = await probe.query(
      `select from pg_stat_activity
       where state = 'active' and datname = current_database()
         and query != '' and starts_with($1, query)
         and query_start < now() - $2 * interval '1 ms'
         and wait_event_type is distinct from 'Client'`,
      [text, SILENCE_MS / 2],
    );
    return rows.length > 0;
  } finally {
    void probe.end();
  }
}

/** A link that is cut when it goes silent, which fails its query and frees its place in the pool. */
function watched(
  client: pg.PoolClient,
  url: string,
  log: Logger,
  names?: Map<string, string>,
): PostgresPoolClient {
  function watch(text: string, answer: Promise<unknown>): Promise<unknown> {
    let answered = false;
    const timer = setTimeout(async () => {
      const running = await isRunning(url, text).catch((err: unknown) => {
        log.warn({ err }, 'PostgreSQL does not answer a new link');
        return false;
      });
      if (answered) return;
      if (running) return void timer.refresh();
      // The query may have ended just now, with its answer on the way.
      await pause(SILENCE_MS / 8);
      if (answered) return;
      log.warn('A link to PostgreSQL went silent, and was cut');
      // Ending it would wait for the answers.
      client.connection.stream.destroy();
    }, SILENCE_MS);
    function stop(): void {
      answered = true;
      clearTimeout(timer);
    }
    return answer.then(stop, stop);
  }
  let watching: Promise<unknown> = Promise.resolve();
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    const answer = client
      .query({ name: names?.get(text), text, values })
      .catch(throwCoded);
    // A query that was sent behind another starts once that is answered.
    watching = watching.then(() => watch(text, answer));
    return answer;
  }
  return {
    query,
    release: () => client.release(),
  } as unknown as PostgresPoolClient;
}

async function setUp(
  client: pg.PoolClient,
  url: string,
  log: Logger,
): Promise<PostgresPoolClient> {
  const link = watched(client, url, log);
  // Compiling a plan takes longer than any of our queries. PgBouncer refuses it as a start-up option.
  await link.query('set jit = off', []);
  return (await hasOwnSession(client, link))
    ? watched(client, url, log, statementNames)
    : link;
}

export class WatchedPostgresDriver extends PostgresDriver {
  readonly pool: pg.Pool;

  constructor(
    url: string,
    private readonly log: Logger,
  ) {
    // Times and counts are 64-bit there, and all fit a number.
    const types = new pg.TypeOverrides();
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({
      connectionString: url,
      types,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      pipeline: true,
    });
    // Unheard, a lost link would end the process. Its query fails by itself.
    pool.on('error', err => log.warn({ err }, 'Lost a link to PostgreSQL'));
    pool.on('connect', client => client.on('error', () => {}));
    const links = new WeakMap<pg.PoolClient, PostgresPoolClient>();
    async function connect(): Promise<PostgresPoolClient> {
      const client = await pool.connect().catch(throwCoded);
      const known = links.get(client);
      if (known) return known;
      const link = await setUp(client, url, log).catch((error: Error) => {
        client.release(error);
        throw error;
      });
      links.set(client, link);
      return link;
    }
    super({ pool: { connect, end: () => pool.end() } });
    this.pool = pool;
  }

  override async beginTransaction(
    link: Connection,
    settings: TransactionSettings,
  ): Promise<void> {
    // Only a snapshot names a level. It takes no locks, and may pause.
    if (settings.isolationLevel) await super.beginTransaction(link, settings);
    else await link.executeQuery(BEGIN);
  }

  // A lost link has rolled back already, and its complaint would hide the cause.
  override async rollbackTransaction(link: Connection): Promise<void> {
    await super
      .rollbackTransaction(link)
      .catch((err: unknown) => this.log.debug({ err }, 'No rollback'));
  }
}
