import Sqlite from 'better-sqlite3-multiple-ciphers';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError, type Settings } from '../settings';

// A server that is being restarted may take a moment to go.
const PATIENCE_MS = 1000;

/**
 * Holds the data folder until this process ends, however it ends: the lock is the operating system's.
 * Node.js has no call for one, so it is taken through an empty SQLite file.
 */
export function claimDataFolder({ dataDir }: Settings): void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'serve.lock'), { timeout: PATIENCE_MS });
  try {
    lock.pragma('journal_mode=MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new SetupError(`Another server is already running on ${dataDir}. Stop it first, or use PostgreSQL for both.`);
  }
  // Without a reference the connection would be collected, and the lock with it.
  process.once('exit', () => lock.close());
}
