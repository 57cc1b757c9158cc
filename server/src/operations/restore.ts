import type { Instant } from '@fmm/core';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { newEpoch } from '../accounts/membership';
import { SetupError, type Settings } from '../settings';
import { loadDataKey, markDataFolder } from '../storage/data-key';
import { migrate, needKnownMigration } from '../storage/database';
import type { Db } from '../storage/schema';
import { rowsInBackupFile, verifyBackupFile } from './backup-file';
import { backupsIn } from './backup-folder';
import { copyFiles, filesIn, missingFrom } from './file-copy';
import { connectEmbedded, connectPostgres } from './installation';
import { needEmptyDatabase, writeTables } from './table-copy';

export interface BackupReport {
  path: string;
  madeAt: Instant;
  rows: number;
  files: number;
  missingFiles: string[];
}

async function openBackup(settings: Settings, chosen: string | undefined) {
  const path = chosen ?? backupsIn(settings.backupDir ?? '')[0]?.path;
  if (!path) throw new SetupError(`There is no backup in ${settings.backupDir}. Name one, or set BACKUP_DIR.`);
  if (!existsSync(path)) throw new SetupError(`There is no file ${path}.`);
  const dataKey = loadDataKey(settings, false);
  const { madeAt, rows, files, migration } = await verifyBackupFile(path, dataKey);
  const fileFolder = filesIn(dirname(path));
  return { dataKey, migration, files, fileFolder, report: { path, madeAt, rows, files: files.length } };
}

/** Checks a backup, the newest unless one is named, and changes nothing. */
export async function verifyBackup(settings: Settings, chosen?: string): Promise<BackupReport> {
  const { files, fileFolder, report } = await openBackup(settings, chosen);
  return { ...report, missingFiles: (await missingFrom(fileFolder, files)).map(({ path }) => path) };
}

/** A new epoch makes each device drop its copy and send again what it did lately. */
async function startAfresh(trx: Db): Promise<void> {
  await trx.deleteFrom('session').execute();
  await trx.deleteFrom('signInLink').execute();
  await trx.updateTable('counter').set({ epoch: newEpoch() }).execute();
}

/** Rebuilds an empty installation, on either database, from a backup of either. */
export async function restore(settings: Settings, chosen?: string): Promise<BackupReport> {
  const { dataKey, migration, files, fileFolder, report } = await openBackup(settings, chosen);
  needKnownMigration(migration);
  const target = settings.databaseUrl
    ? await connectPostgres(settings.databaseUrl)
    : connectEmbedded(settings, dataKey);
  try {
    return await target.engine.inTurn(target.db, async () => {
      await needEmptyDatabase(target, migration);
      // A lost photo is reported, and doesn't keep the records from coming back.
      const missing = await copyFiles(fileFolder, filesIn(settings.dataDir), files);
      await writeTables(target, migration, rowsInBackupFile(report.path, dataKey), startAfresh);
      await migrate(target);
      markDataFolder(settings, dataKey);
      return { ...report, missingFiles: missing.map(({ path }) => path) };
    });
  } finally {
    await target.db.destroy();
  }
}
