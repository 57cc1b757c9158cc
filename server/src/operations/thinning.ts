import { DAY_MS } from '@fmm/core';
import { rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../settings';
import { manifestOf, type Manifest } from './backup-file';
import { backupsIn, namesIn, worthKeeping } from './backup-folder';
import { filesIn, listFiles, UNFINISHED } from './file-copy';
import { foldersOfHistories, partsIn, partsOf } from './parts';

async function removeOldDrafts(folder: string): Promise<void> {
  for (const name of namesIn(folder).filter((each) => each.endsWith(UNFINISHED) && /\.(backup|changes)\./.test(each))) {
    // A younger one may be another process's work under way.
    const draft = await stat(join(folder, name)).catch(() => undefined);
    if (draft && Date.now() - draft.mtimeMs > DAY_MS) await rm(join(folder, name), { force: true });
  }
}

/** Removes the changes that no backup in the folder leads up to. */
async function thinParts(folder: string, histories: { history: string; path: string }[], kept: Manifest[]) {
  for (const { history, path } of histories) {
    const starts = kept.flatMap(({ mark }) => (mark?.history === history ? [mark.position] : []));
    // A server knows its copy by the newest part, which therefore stays as long as the history does.
    const unneeded = partsOf(folder, history)
      .slice(0, -1)
      .filter(({ to }) => to <= Math.min(...starts));
    for (const each of starts.length > 0 ? unneeded : [{ path }]) await rm(each.path, { recursive: true, force: true });
    await removeOldDrafts(path);
  }
}

/** Removes the copies of purged files once nothing in the folder lists them. */
async function thinFiles(folder: string, dataDir: string, dataKey: Buffer, kept: Manifest[]): Promise<void> {
  const unwanted = new Set((await listFiles(filesIn(folder))).map(({ path }) => path));
  // This also spares what another process has just copied for a backup that has no name yet.
  for (const { path } of await listFiles(filesIn(dataDir))) unwanted.delete(path);
  for (const { files } of kept) for (const { path } of files) unwanted.delete(path);
  for (const part of unwanted.size > 0 ? partsIn(folder) : [])
    for (const { path } of (await manifestOf(part.path, dataKey)).files) unwanted.delete(path);
  for (const path of unwanted) await rm(join(filesIn(folder), path), { force: true });
}

/** Thins the older backups, and then the changes and files that only those needed. */
export async function thinOut(folder: string, dataDir: string, dataKey: Buffer): Promise<void> {
  const backups = backupsIn(folder);
  const worthy = worthKeeping(backups);
  for (const backup of backups) if (!worthy.has(backup)) await rm(backup.path, { force: true });
  await removeOldDrafts(folder);
  // Listed first, since a history's backup is named before it has any part.
  const histories = foldersOfHistories(folder);
  try {
    const kept: Manifest[] = [];
    // A backup that the operator has renamed, to keep it, counts too.
    for (const name of namesIn(folder).filter((each) => each.endsWith('.backup')))
      kept.push(await manifestOf(join(folder, name), dataKey));
    await thinParts(folder, histories, kept);
    await thinFiles(folder, dataDir, dataKey, kept);
  } catch (error) {
    // One that this key can't read may need any of them.
    if (!(error instanceof SetupError)) throw error;
  }
}
