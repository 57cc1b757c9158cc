import { toInstant, type Instant } from '@fmm/core';
import { basename, dirname } from 'node:path';
import { newEpoch } from '../accounts/membership';
import { FileVault } from '../attachments/file-vault';
import { SetupError, type Settings } from '../settings';
import { loadDataKey, markDataFolder } from '../storage/data-key';
import { migrate, needKnownMigration } from '../storage/database';
import { anyTables, type Db } from '../storage/schema';
import { verifyBackupFile } from './backup-file';
import { backupsIn } from './backup-folder';
import { Chain, THE_END } from './chain';
import { candidatesFor, chooseBackup, type Choice } from './choose-backup';
import { copyFiles, filesIn, missingFrom } from './file-copy';
import { connectEmbedded, connectPostgres } from './installation';
import { needEmptyDatabase, writeTables } from './table-copy';

export interface BackupReport {
  path: string;
  madeAt: Instant;
  /** The moment that the backup and the changes after it give. */
  reachesAt: Instant;
  rows: number;
  files: number;
  missingFiles: string[];
}

async function openChain(settings: Settings, choice: Choice, { toRestore = false } = {}) {
  // An installation with no backups may have no key either, and the backups are the clearer thing to miss.
  candidatesFor(settings, choice);
  const dataKey = loadDataKey(settings, false);
  const path = await chooseBackup(settings, dataKey, choice);
  const { rows, ...manifest } = await verifyBackupFile(path, dataKey);
  if (choice.until && choice.until < manifest.madeAt)
    throw new SetupError(`${path} is of ${manifest.madeAt}, which is later than the time given.`);
  const until = choice.until ?? (choice.backup ? undefined : THE_END);
  const chain = await new Chain(path, dataKey, manifest, until).check({ toRestore });
  const files = [...chain.files.values()];
  const report = { path, madeAt: manifest.madeAt, reachesAt: chain.reachesAt, rows, files: files.length };
  return { dataKey, chain, files, fileFolder: filesIn(dirname(path)), report };
}

/** Checks what `restore` would use and, if nothing is chosen, every other backup and change too. It writes nothing. */
export async function verifyBackup(settings: Settings, choice: Choice = {}): Promise<BackupReport> {
  const { dataKey, chain, fileFolder, report } = await openChain(settings, choice);
  const listed = new Map(chain.files);
  const followed = new Set<string | undefined>();
  for (const { path } of choice.backup || choice.until ? [] : backupsIn(dirname(chain.path)).reverse()) {
    const manifest = path === chain.path ? chain.manifest : await verifyBackupFile(path, dataKey);
    // A history's oldest backup leads through all its changes.
    const until = followed.has(manifest.mark?.history) ? undefined : THE_END;
    followed.add(manifest.mark?.history);
    for (const file of (await new Chain(path, dataKey, manifest, until).check()).files) listed.set(...file);
  }
  return { ...report, missingFiles: (await missingFrom(fileFolder, [...listed.values()])).map(({ path }) => path) };
}

/** A new epoch makes each device drop its copy and send again what it did lately. */
async function startAfresh(trx: Db, { keepSessions }: { keepSessions: boolean }): Promise<void> {
  if (!keepSessions) await trx.deleteFrom('session').execute();
  // One of these may have been used in the last second.
  await trx.deleteFrom('signInLink').execute();
  // A server that starts long after its last commit doubts its clock. This is that commit.
  await trx
    .updateTable('installation')
    .set({ backupTriedAt: toInstant(Date.now()) })
    .execute();
  await trx.updateTable('counter').set({ epoch: newEpoch() }).execute();
}

/** A backup also lists the files that were purged after it, and those of organisations that were removed. */
async function wantedFileKeys(db: Db): Promise<Set<unknown>> {
  const named = await anyTables(db)
    .selectFrom('attachment')
    .select('fileKey')
    .where('fileKey', 'not in', db.selectFrom('purgedFile').select('fileKey'))
    .execute();
  return new Set(named.map(({ fileKey }) => fileKey));
}

/** Rebuilds an empty installation, on either database, from the backups of either. It never writes to BACKUP_DIR. */
export async function restore(
  settings: Settings,
  choice: Choice = {},
): Promise<BackupReport & { keepSessions: boolean }> {
  const { dataKey, chain, files, fileFolder, report } = await openChain(settings, choice, { toRestore: true });
  const { migration, mark } = chain.manifest;
  needKnownMigration(migration);
  // Going back in time would revive the sessions that have been ended since.
  const keepSessions = mark !== undefined && !choice.backup && !choice.until;
  const target = settings.databaseUrl
    ? await connectPostgres(settings.databaseUrl)
    : connectEmbedded(settings, dataKey);
  try {
    return await target.engine.inTurn(target.db, async () => {
      await needEmptyDatabase(target, migration);
      // A lost photo is reported, and doesn't keep the records from coming back.
      const missing = await copyFiles(fileFolder, filesIn(settings.dataDir), files);
      const rows = await writeTables(target, migration, chain.rows(), (trx) => startAfresh(trx, { keepSessions }));
      await migrate(target);
      await target.db
        .updateTable('counter')
        .set({ restoredAt: toInstant(Date.now()) })
        .execute();
      const wanted = await wantedFileKeys(target.db);
      const vault = new FileVault({ dataKey, settings });
      let kept = 0;
      for (const { path } of files) {
        if (wanted.has(basename(path))) kept++;
        else await vault.purge(basename(path));
      }
      markDataFolder(settings, dataKey);
      const missingFiles = missing.map(({ path }) => path).filter((path) => wanted.has(basename(path)));
      return { ...report, rows, files: kept, missingFiles, keepSessions };
    });
  } finally {
    await target.db.destroy();
  }
}
