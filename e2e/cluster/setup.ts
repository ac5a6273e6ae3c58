import { startPostgres } from './services';

export default async function startSharedPostgres() {
  const postgres = await startPostgres(['fsync=off']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return () => postgres.stop();
}
