import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { StoredFile } from './backup-file';

/** Attachments are encrypted and never change, so all backups in a folder share one copy of each. */
export const filesIn = (folder: string): string => join(folder, 'files');

export const UNFINISHED = '.part';

const sizeOf = (file: string): Promise<number | undefined> =>
  stat(file).then(
    (found) => (found.isFile() ? found.size : undefined),
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)),
  );

/** Those of the paths that are files in the folder. */
export async function storedAmong(folder: string, paths: string[]): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for (const path of paths) {
    const bytes = path.endsWith(UNFINISHED) ? undefined : await sizeOf(join(folder, path));
    if (bytes !== undefined) files.push({ path: path.replaceAll(sep, '/'), bytes });
  }
  return files;
}

export const listFiles = async (folder: string): Promise<StoredFile[]> =>
  storedAmong(folder, existsSync(folder) ? await readdir(folder, { recursive: true }) : []);

/** Puts a file's new name on disk, with those of the folders made for it. `firstMade` is what `mkdir` gave. */
export async function flushFolders(file: string, firstMade: string | undefined): Promise<void> {
  // Windows can't open a folder, and journals a rename by itself.
  if (process.platform === 'win32') return;
  const folder = await open(dirname(file), 'r');
  await folder.sync().finally(() => folder.close());
  if (firstMade && firstMade !== file) await flushFolders(dirname(file), firstMade);
}

export async function missingFrom(folder: string, files: StoredFile[]): Promise<StoredFile[]> {
  const missing: StoredFile[] = [];
  for (const file of files) if ((await sizeOf(join(folder, file.path))) !== file.bytes) missing.push(file);
  return missing;
}

async function digestOf(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function copyAndCompare(from: string, to: string): Promise<void> {
  const draft = `${to}.${randomUUID()}${UNFINISHED}`;
  const firstMade = await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  try {
    await copyFile(from, draft);
    const copy = await open(draft, 'r+');
    await copy.sync().finally(() => copy.close());
    if ((await digestOf(draft)) !== (await digestOf(from))) throw new Error('A copy differs from its original');
    await rename(draft, to);
    await flushFolders(to, firstMade);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Copies those of the files that `to` lacks. Gives the ones that neither folder has. */
export async function copyFiles(from: string, to: string, files: StoredFile[]): Promise<StoredFile[]> {
  const wanted = await missingFrom(to, files);
  const lost = new Set(await missingFrom(from, wanted));
  for (const file of wanted) if (!lost.has(file)) await copyAndCompare(join(from, file.path), join(to, file.path));
  return [...lost];
}
