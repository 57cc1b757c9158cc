import { toInstant } from '@fmm/core';
import { join } from 'node:path';
import type { Services } from '../services';
import { latestMigration } from '../storage/database';
import type { CopyHeadRow, Db } from '../storage/schema';
import { saveBackupFile, type Line } from './backup-file';
import { countNotes, NotedRows, type Run } from './changed-rows';
import { copyFiles, filesIn, storedAmong } from './file-copy';
import { partName } from './parts';

export interface WrittenPart {
  head: CopyHeadRow;
  next: Partial<CopyHeadRow>;
  runs: Run[];
}

export const copyHead = (db: Db): Promise<CopyHeadRow | undefined> =>
  db.selectFrom('copyHead').selectAll().executeTakeFirst();

/** Writes the noted rows of one moment into the folder, with their files. The database stays as it is. */
export function writePart(
  { db, engine, settings, dataKey, now }: Services,
  folder: string,
): Promise<WrittenPart | undefined> {
  return engine.snapshot(db, async (frozen) => {
    const [head, notes] = [await copyHead(frozen), await countNotes(frozen)];
    if (!head || notes === 0) return undefined;
    const { history, position } = head;
    const step = { from: position, to: position + notes, at: now() };
    const noted = new NotedRows({ db: frozen, engine });
    const files = await storedAmong(filesIn(settings.dataDir), await noted.files());
    await copyFiles(filesIn(settings.dataDir), filesIn(folder), files);
    async function* lines(): AsyncGenerator<Line> {
      yield step;
      yield* noted.all();
    }
    const lastFile = partName(history, step);
    const manifest = { madeAt: step.at, migration: latestMigration(), files, mark: { history, position } };
    await saveBackupFile(join(folder, lastFile), dataKey, manifest, lines());
    return { head, next: { position: step.to, lastFile, copiedAt: step.at }, runs: noted.runs };
  });
}

/** A side process's clock stands at the time of asking, but a part must hold nothing that is later than its date. */
export function writePartAside(services: Services, { folder, askedAt }: { folder: string; askedAt: number }) {
  const now = () => toInstant(Date.parse(services.now()) + Math.max(0, Date.now() - askedAt));
  return writePart({ ...services, now }, folder);
}
