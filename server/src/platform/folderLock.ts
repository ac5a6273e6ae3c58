import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError } from './config';
import { sqliteFile } from './database/open';

export const IN_USE = 'Another Kith is using this data. Stop it first';

/** Answers a connection that holds the file's lock, after these statements. */
function lock(file: string, statements: string): Sqlite.Database {
  const sqlite = new Sqlite(file, { timeout: 0 });
  try {
    return sqlite.exec(`${statements}; begin exclusive`);
  } catch (error) {
    sqlite.close();
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'SQLITE_BUSY' ? new SetupError(IN_USE) : error;
  }
}

/**
 * Keeps other servers off a data folder, and answers what lets go of it. It is
 * SQLite's lock on an empty file, which the system lifts when a process dies.
 */
export function lockDataFolder(dataDir: string): () => void {
  const holder = lock(join(dataDir, 'lock'), 'pragma journal_mode = memory');
  return () => void holder.close();
}

/**
 * A connection to a WAL database holds a shared lock for as long as it is open,
 * so this notices commands and servers of any release.
 */
export function requireIdleSqlite(dataDir: string): void {
  if (!existsSync(sqliteFile(dataDir))) return;
  lock(sqliteFile(dataDir), 'pragma locking_mode = exclusive').close();
}
