import { DAY_MS, toInstant, type Instant } from '@fmm/core';
import { existsSync } from 'node:fs';
import { SetupError, type Settings } from '../settings';
import { manifestOf } from './backup-file';
import { backupsIn } from './backup-folder';
import { partsIn } from './parts';

/** What to restore. With neither, it is everything; a backup alone gives its own moment. */
export interface Choice {
  backup?: string;
  until?: Instant;
}

/** The backups to choose from, newest first. It throws if there is none. */
export function candidatesFor(
  { backupDir = '' }: Settings,
  { backup, until }: Choice,
): { path: string; madeAt?: Instant }[] {
  if (backup && !existsSync(backup)) throw new SetupError(`There is no file ${backup}.`);
  if (backup) return [{ path: backup }];
  const all = backupsIn(backupDir);
  if (all.length === 0) throw new SetupError(`There is no backup in ${backupDir}. Name one, or set BACKUP_DIR.`);
  const inTime = all.filter(({ madeAt }) => madeAt <= latestOf(until));
  if (inTime.length > 0 || !until) return inTime.length > 0 ? inTime : all;
  throw new SetupError(`The oldest backup is of ${all.at(-1)?.madeAt}, so nothing earlier can be restored.`);
}

/** What a wrong clock dated in the future must not pass for the newest. */
const latestOf = (until: Instant | undefined): Instant => until ?? toInstant(Date.now() + DAY_MS);

/** The newest backup of the history that was written to last. */
export async function chooseBackup(settings: Settings, dataKey: Buffer, choice: Choice): Promise<string> {
  const backups = candidatesFor(settings, choice);
  const [newest] = backups as [(typeof backups)[number]];
  if (!newest.madeAt) return newest.path;
  let last = { at: newest.madeAt, history: '' };
  for (const part of partsIn(settings.backupDir ?? ''))
    if (part.at > last.at && part.at <= latestOf(choice.until)) last = part;
  for (const { path } of last.history ? backups : [])
    if ((await manifestOf(path, dataKey)).mark?.history === last.history) return path;
  return newest.path;
}
