import { sql } from 'kysely';
import { existsSync, renameSync } from 'node:fs';
import { SetupError, type Settings } from '../settings';
import { latestMigration } from '../storage/database';
import type { Db } from '../storage/schema';
import { connectPostgres, embeddedFile, movedFile, openInstallation } from './installation';
import { needEmptyDatabase, readTables, writeTables } from './table-copy';

/** A server that still ran would take changes that the copy lacks. The lock lasts until the file is closed. */
async function lockOutOthers(db: Db): Promise<void> {
  await sql`pragma busy_timeout=1000`.execute(db);
  await sql`pragma locking_mode=exclusive`.execute(db);
  await db
    .transaction()
    .execute(async () => undefined)
    .catch(() => {
      throw new SetupError('The embedded database is in use. Stop the server, and then move it.');
    });
}

/** Copies the embedded database into an empty PostgreSQL one. Sessions, cursors, files and the key stay valid. */
export async function moveToPostgres(settings: Settings, url: string): Promise<number> {
  if (!existsSync(embeddedFile(settings)))
    throw new SetupError(`There is no embedded database in ${settings.dataDir} to move.`);
  const target = await connectPostgres(url);
  try {
    const rows = await target.engine.inTurn(target.db, async () => {
      await needEmptyDatabase(target, latestMigration());
      const source = await openInstallation({ ...settings, databaseUrl: undefined });
      try {
        await lockOutOthers(source.db);
        return await writeTables(target, latestMigration(), readTables(source));
      } finally {
        await source.db.destroy();
      }
    });
    renameSync(embeddedFile(settings), movedFile(settings));
    return rows;
  } finally {
    await target.db.destroy();
  }
}
