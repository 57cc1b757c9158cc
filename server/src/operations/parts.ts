import { compareKeys, groupBy, type Instant } from '@fmm/core';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../settings';
import { manifestOf, readBackupFile, saveBackupFile, type Line, type Manifest, type Step } from './backup-file';
import { instantInName, namesIn } from './backup-folder';

/** A file of what changed between two positions of a history. `at` is the time of its first step. */
export interface Part extends Step {
  history: string;
  path: string;
}

const NAME = /^(.{24})_(\d+)-(\d+)\.changes$/;

const historiesIn = (folder: string): string => join(folder, 'changes');

export const partName = (history: string, { from, to, at }: Step): string =>
  `changes/${history}/${at.replaceAll(':', '-')}_${from}-${to}.changes`;

export const foldersOfHistories = (folder: string): { history: string; path: string }[] =>
  namesIn(historiesIn(folder)).map((history) => ({ history, path: join(historiesIn(folder), history) }));

/** In the order in which they apply. Two may overlap, where two processes copied at once. */
export function partsOf(folder: string, history: string): Part[] {
  const within = join(historiesIn(folder), history);
  return namesIn(within)
    .flatMap((name) => {
      const [, time = '', from, to] = NAME.exec(name) ?? [];
      const at = instantInName(time);
      return at ? [{ history, path: join(within, name), at, from: Number(from), to: Number(to) }] : [];
    })
    .sort((a, b) => a.from - b.from || a.to - b.to);
}

export const partsIn = (folder: string): Part[] =>
  foldersOfHistories(folder).flatMap(({ history }) => partsOf(folder, history));

async function joinParts(folder: string, dataKey: Buffer, parts: Part[]): Promise<void> {
  const manifests: Manifest[] = [];
  for (const { path } of parts) manifests.push(await manifestOf(path, dataKey));
  async function* steps(): AsyncGenerator<Line> {
    for (const { path } of parts)
      for await (const line of readBackupFile(path, dataKey)) if (!('files' in line)) yield line;
  }
  const first = parts[0] as Part;
  const to = parts.reduce((last, part) => Math.max(last, part.to), 0);
  const joined = join(folder, partName(first.history, { ...first, to }));
  const manifest = { ...(manifests[0] as Manifest), files: manifests.flatMap(({ files }) => files) };
  await saveBackupFile(joined, dataKey, manifest, steps());
  for (const { path } of parts) if (path !== joined) await rm(path, { force: true });
}

/** Makes one file of each past day's parts, of which there may be one for every second. */
export async function packParts(folder: string, dataKey: Buffer, now: Instant): Promise<void> {
  const dayOf = (instant: Instant) => instant.slice(0, 10);
  for (const { history } of foldersOfHistories(folder)) {
    // A server knows its copy by the newest part, which therefore keeps its name.
    const past = partsOf(folder, history)
      .slice(0, -1)
      .filter(({ at }) => compareKeys(dayOf(at), dayOf(now)) < 0);
    for (const parts of groupBy(past, ({ at }) => dayOf(at)).values()) {
      if (parts.length === 1) continue;
      await joinParts(folder, dataKey, parts).catch((error: NodeJS.ErrnoException) => {
        // A damaged part is left for `verify` to name, and one that is gone is being packed by another process.
        if (!(error instanceof SetupError || error.code === 'ENOENT')) throw error;
      });
    }
  }
}
