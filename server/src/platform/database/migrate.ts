import { Migrator } from 'kysely';
import { createTables, type Db } from './tables';

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => ({ '001': { up: createTables } }) },
  }).migrateToLatest();
  if (error) throw error;
}
