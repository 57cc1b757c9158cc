import { startPostgres } from './test-postgres';

/** Runs once before the suite. The test processes inherit the address. */
export default async function startSuitePostgres(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
