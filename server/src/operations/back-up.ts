import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';
import { SetupError } from '../settings';
import { lastMigration } from '../storage/database';
import { verifyBackupFile, writeBackupFile } from './backup-file';
import { backupName, thinBackups, thinFiles } from './backup-folder';
import { copyFiles, filesIn, listFiles, UNFINISHED } from './file-copy';
import { readTables } from './table-copy';

export interface BackupSummary {
  path: string;
  rows: number;
  files: number;
}

/** Copies records and files while the server runs, reads the copy back, and then thins the older ones. */
export async function backUp(
  { db, engine, settings, dataKey, now }: Pick<Services, 'db' | 'engine' | 'settings' | 'dataKey' | 'now'>,
  { beforeUpgrade = false } = {},
): Promise<BackupSummary> {
  const { backupDir, dataDir } = settings;
  if (!backupDir) throw new SetupError('This server makes no backups.');
  const madeAt = now();
  const path = join(backupDir, backupName(madeAt, beforeUpgrade));
  const draft = path + UNFINISHED;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  try {
    const written = await engine.snapshot(db, async (frozen) => {
      const migration = (await lastMigration({ db: frozen, engine })) as string;
      // A file is stored before its record, so a list made once the snapshot has begun has all that it names.
      const files = await listFiles(filesIn(dataDir));
      return writeBackupFile(draft, dataKey, { madeAt, migration, files }, readTables({ db: frozen, engine }));
    });
    const { rows, files } = await verifyBackupFile(draft, dataKey);
    if (rows !== written) throw new Error('The backup holds other rows than were written');
    await copyFiles(filesIn(dataDir), filesIn(backupDir), files);
    await rename(draft, path);
    await thinBackups(backupDir);
    await thinFiles(backupDir, dataDir, dataKey);
    return { path, rows, files: files.length };
  } finally {
    await rm(draft, { force: true });
  }
}
