import { join } from 'node:path';
import type { Services } from '../services';
import { SetupError } from '../settings';
import { lastMigration, type Connection } from '../storage/database';
import { saveBackupFile, type CopyMark } from './backup-file';
import { backupName } from './backup-folder';
import { countNotes } from './changed-rows';
import { copyFiles, filesIn, listFiles } from './file-copy';
import { packParts } from './parts';
import { readTables } from './table-copy';
import { thinOut } from './thinning';

export interface BackupSummary {
  path: string;
  rows: number;
  files: number;
}

/** Where a snapshot stands in the running copy's history, or in the new one that it begins. */
export async function markOf({ db }: Connection, begins?: string): Promise<CopyMark | undefined> {
  const head = begins
    ? { history: begins, position: 0 }
    : await db.selectFrom('copyHead').selectAll().executeTakeFirst();
  return head && { history: head.history, position: head.position + (await countNotes(db)) };
}

/** Copies records and files while the server runs, reads the copy back, and then thins the older ones. */
export async function backUp(
  { db, engine, settings, dataKey, now }: Pick<Services, 'db' | 'engine' | 'settings' | 'dataKey' | 'now'>,
  { beforeUpgrade = false, history }: { beforeUpgrade?: boolean; history?: string } = {},
): Promise<BackupSummary> {
  const { backupDir, dataDir } = settings;
  if (!backupDir) throw new SetupError('This server makes no backups.');
  const summary = await engine.snapshot(db, async (frozen) => {
    const snapshot = { db: frozen, engine };
    const migration = (await lastMigration(snapshot)) as string;
    const madeAt = now();
    const path = join(backupDir, backupName(madeAt, beforeUpgrade));
    // A history ends with an upgrade, and an earlier release may have kept none.
    const mark = beforeUpgrade ? undefined : await markOf(snapshot, history);
    // A file is stored before its record, so a list made once the snapshot has begun has all that it names.
    const files = await listFiles(filesIn(dataDir));
    await copyFiles(filesIn(dataDir), filesIn(backupDir), files);
    const rows = await saveBackupFile(path, dataKey, { madeAt, migration, files, mark }, readTables(snapshot));
    return { path, rows, files: files.length };
  });
  await thinOut(backupDir, dataDir, dataKey);
  await packParts(backupDir, dataKey, now());
  return summary;
}
