import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SetupError, type Settings } from '../settings';
import { fingerprintOf, loadDataKey, markDataFolder, wrongKey } from '../storage/data-key';
import {
  connect,
  lastMigration,
  latestMigration,
  migrate,
  needKnownMigration,
  type Connection,
} from '../storage/database';
import { postgresEngine } from '../storage/postgres-engine';
import { sqliteEngine } from '../storage/sqlite-engine';
import { backUp } from './back-up';
import { backupsIn } from './backup-folder';
import { unwatchTables, watchTables } from './changed-rows';

export interface Installation extends Connection {
  dataKey: Buffer;
}

export const embeddedFile = ({ dataDir }: Settings): string => join(dataDir, 'records.db');
export const movedFile = (settings: Settings): string => `${embeddedFile(settings)}.moved`;

export function connectEmbedded(settings: Settings, dataKey: Buffer): Connection {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  return connect(sqliteEngine(embeddedFile(settings), dataKey));
}

export async function connectPostgres(url: string): Promise<Connection> {
  const connection = connect(postgresEngine(url));
  await connection.db
    .connection()
    .execute(async () => undefined)
    .catch((error: NodeJS.ErrnoException) => {
      throw new SetupError(`PostgreSQL can't be reached with DATABASE_URL: ${error.message || error.code}.`);
    });
  return connection;
}

export const hasOrganisations = async ({ db }: Connection): Promise<boolean> =>
  (await db.selectFrom('counter').select('orgId').limit(1).executeTakeFirst()) !== undefined;

/** An empty server in the place of a full one would look like lost data, and in time thin out the good backups. */
function refuseIfRecordsAreElsewhere(settings: Settings): void {
  const { databaseUrl, backupDir, dataDir } = settings;
  if (databaseUrl && existsSync(embeddedFile(settings))) {
    throw new SetupError(
      `PostgreSQL is empty, but ${dataDir} holds an embedded database. Run "move-to-postgres", or use another DATA_DIR.`,
    );
  }
  if (!databaseUrl && existsSync(movedFile(settings)))
    throw new SetupError('This installation was moved to PostgreSQL. Set DATABASE_URL.');
  if (backupDir && backupsIn(backupDir).length > 0) {
    throw new SetupError(
      `There are no records, but ${backupDir} holds backups. Check DATA_DIR and DATABASE_URL, run "restore", or use another BACKUP_DIR for a new installation.`,
    );
  }
}

/** True of an installation whose last organisation has been removed: the backups are its own. */
async function hasBeenCopied({ db, engine }: Connection): Promise<boolean> {
  if (!(await engine.listTables(db)).some(({ name }) => name === 'copyHead')) return false;
  return (await db.selectFrom('copyHead').select('history').executeTakeFirst()) !== undefined;
}

async function recordedFingerprint({ db, engine }: Connection): Promise<string | undefined> {
  if (!(await engine.listTables(db)).some(({ name }) => name === 'installation')) return undefined;
  return (await db.selectFrom('installation').select('keyFingerprint').executeTakeFirst())?.keyFingerprint;
}

async function bringUpToDate(connection: Connection, settings: Settings): Promise<Installation> {
  const migration = await lastMigration(connection);
  if (migration) needKnownMigration(migration);
  const inUse = migration !== undefined && (await hasOrganisations(connection));
  if (!inUse && !(await hasBeenCopied(connection))) refuseIfRecordsAreElsewhere(settings);
  const dataKey = loadDataKey(settings, !migration);
  const keyFingerprint = fingerprintOf(dataKey);
  const recorded = await recordedFingerprint(connection);
  if (recorded && recorded !== keyFingerprint) throw wrongKey(settings);

  if (inUse && migration !== latestMigration()) {
    const now = () => new Date().toISOString();
    await backUp({ ...connection, settings, dataKey, now }, { beforeUpgrade: true }).catch((error: unknown) => {
      throw new SetupError(`The backup before the upgrade failed, so nothing was changed. ${String(error)}`);
    });
  }
  if (migration !== latestMigration()) await unwatchTables(connection);
  await migrate(connection);
  await watchTables(connection);
  if (!recorded) await connection.db.insertInto('installation').values({ keyFingerprint }).execute();
  markDataFolder(settings, dataKey);
  return { ...connection, dataKey };
}

function openEmbedded(settings: Settings): Connection {
  const isNew = !existsSync(embeddedFile(settings));
  if (isNew) refuseIfRecordsAreElsewhere(settings);
  return connectEmbedded(settings, loadDataKey(settings, isNew));
}

/** Checks the key, and backs up and migrates the database if it is an earlier release's. */
export async function openInstallation(settings: Settings): Promise<Installation> {
  const connection = settings.databaseUrl ? await connectPostgres(settings.databaseUrl) : openEmbedded(settings);
  try {
    return await connection.engine.inTurn(connection.db, () => bringUpToDate(connection, settings));
  } catch (error) {
    await connection.db.destroy();
    throw error;
  }
}
