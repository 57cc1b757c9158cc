import { DAY_MS, type Instant } from '@fmm/core';
import { existsSync, readdirSync } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../settings';
import { filesInBackupFile } from './backup-file';
import { filesIn, listFiles, UNFINISHED } from './file-copy';

export interface Backup {
  path: string;
  madeAt: Instant;
  beforeUpgrade: boolean;
}

const NAME = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)(-before-upgrade)?\.backup$/;

export const backupName = (madeAt: Instant, beforeUpgrade: boolean): string =>
  `${madeAt.replaceAll(':', '-')}${beforeUpgrade ? '-before-upgrade' : ''}.backup`;

const namesIn = (folder: string): string[] => (existsSync(folder) ? readdirSync(folder) : []);

/** Newest first. A file only gets a backup's name once it has been verified. */
export function backupsIn(folder: string): Backup[] {
  return namesIn(folder)
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, hour, minute, second, upgrade] = NAME.exec(name) ?? [];
      return hour
        ? [{ path: join(folder, name), madeAt: `${hour}:${minute}:${second}`, beforeUpgrade: !!upgrade }]
        : [];
    });
}

// Only periods that have a backup count, so a long stop or a wrong clock never thins them all away.
const KEPT: [periods: number, periodOf: (backup: Backup) => string | number | false][] = [
  [3, ({ path }) => path],
  [3, ({ path, beforeUpgrade }) => beforeUpgrade && path],
  [7, ({ madeAt }) => madeAt.slice(0, 10)],
  [5, ({ madeAt }) => Math.floor(Date.parse(madeAt) / (7 * DAY_MS))],
  [12, ({ madeAt }) => madeAt.slice(0, 7)],
];

export function worthKeeping(newestFirst: Backup[]): Set<Backup> {
  const kept = new Set<Backup>();
  for (const [periods, periodOf] of KEPT) {
    const seen = new Set<string | number>();
    for (const backup of newestFirst) {
      const period = periodOf(backup);
      if (period === false || seen.has(period) || seen.size === periods) continue;
      seen.add(period);
      kept.add(backup);
    }
  }
  return kept;
}

export async function thinBackups(folder: string): Promise<void> {
  const backups = backupsIn(folder);
  const kept = worthKeeping(backups);
  for (const backup of backups) if (!kept.has(backup)) await rm(backup.path, { force: true });
  for (const name of namesIn(folder).filter((each) => each.endsWith(`.backup${UNFINISHED}`))) {
    // A younger one may be another process's backup under way.
    const draft = await stat(join(folder, name)).catch(() => undefined);
    if (draft && Date.now() - draft.mtimeMs > DAY_MS) await rm(join(folder, name), { force: true });
  }
}

/** Removes the copies of purged files once no backup in the folder lists them. */
export async function thinFiles(folder: string, dataDir: string, dataKey: Buffer): Promise<void> {
  const unwanted = new Set((await listFiles(filesIn(folder))).map(({ path }) => path));
  // This also spares what another process has just copied for a backup that has no name yet.
  for (const { path } of await listFiles(filesIn(dataDir))) unwanted.delete(path);
  if (unwanted.size === 0) return;
  // A backup that the operator has renamed, to keep it, counts too.
  for (const name of namesIn(folder).filter((each) => each.endsWith('.backup'))) {
    try {
      for (const { path } of await filesInBackupFile(join(folder, name), dataKey)) unwanted.delete(path);
    } catch (error) {
      // One that this key can't read may list any of them.
      if (error instanceof SetupError) return;
      throw error;
    }
  }
  for (const path of unwanted) await rm(join(filesIn(folder), path), { force: true });
}
