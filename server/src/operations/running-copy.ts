import type { Instant } from '@fmm/core';
import { randomBytes } from 'node:crypto';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { latestMigration } from '../storage/database';
import type { CopyHeadRow } from '../storage/schema';
import { letOthersIn } from '../workload/pace';
import { backUp, markOf } from './back-up';
import { saveBackupFile, type Line } from './backup-file';
import { countNotes, NotedRows, type Run } from './changed-rows';
import { copyFiles, filesIn, storedAmong } from './file-copy';
import { hasOrganisations } from './installation';
import { partName, partsOf } from './parts';

const NOTES_CLEARED_AT_A_TIME = 5000;

/** Bulk writes wait for a pass that has been going for this long, but not for one that seems to hang. */
const SLOW_PASS_MS = { from: 1000, to: 8000 };

type Needs = Pick<Services, 'db' | 'engine' | 'settings' | 'dataKey' | 'now'>;

interface Written {
  head: CopyHeadRow;
  next: Partial<CopyHeadRow>;
  runs: Run[];
}

/**
 * Keeps BACKUP_DIR up with the database. A history begins with a full backup, and each part holds the rows that
 * changed since the last. A position counts the notes ever made in a history, so it orders all its snapshots.
 * Processes need no lock: a part that two of them write is merely there twice.
 */
export class RunningCopy {
  /** Why the last try failed, if it did. */
  failure: unknown;
  private caughtUpAt: Instant | undefined;
  private checkedHistory: string | undefined;
  /** A part that the database has not taken note of, as on a full disk. It need not be written again. */
  private written: Written | undefined;
  private pass: { startedAt: number; ended: Promise<unknown> } | undefined;
  private readonly oneAtATime = pLimit(1);
  private readonly keys = new Map<string, string[]>();

  constructor(
    private readonly services: Needs,
    private readonly folder: string,
  ) {}

  /** Copies all that is committed. Only a server `mayBegin` a history, so that trying out a restore leaves no trace. */
  catchUp({ mayBegin = true } = {}): Promise<void> {
    return this.oneAtATime(() => {
      const startedAt = performance.now();
      const copying = this.copyAll(mayBegin).finally(() => (this.pass = undefined));
      this.pass = { startedAt, ended: copying.catch(() => undefined) };
      return copying;
    });
  }

  /** Await this before each piece of a bulk write, which could otherwise outrun the copy for as long as it lasts. */
  async keepPace(): Promise<void> {
    if (!this.pass || this.failure) return;
    const age = performance.now() - this.pass.startedAt;
    if (age > SLOW_PASS_MS.from && age < SLOW_PASS_MS.to)
      await Promise.race([this.pass.ended, sleep(SLOW_PASS_MS.to - age, undefined, { ref: false })]);
  }

  /** For how long changes may have been waiting to be copied. Null if nothing has been copied yet. */
  async secondsBehind(): Promise<number | null> {
    const head = await this.head();
    if (head && !this.failure && !(await this.hasNotes())) return 0;
    const since = [head?.copiedAt ?? '', this.caughtUpAt ?? ''].sort().at(-1);
    return since ? Math.max(1, Math.ceil((Date.parse(this.services.now()) - Date.parse(since)) / 1000)) : null;
  }

  private async copyAll(mayBegin: boolean): Promise<void> {
    const startedAt = this.services.now();
    try {
      if (!(await this.canGoOn()) && !(mayBegin && (await this.begin()))) return;
      await this.advance();
      if (await this.hasNotes()) this.written = await this.writePart();
      await this.advance();
      [this.caughtUpAt, this.failure] = [startedAt, undefined];
    } catch (error) {
      this.failure = error;
      throw error;
    }
  }

  private head(db = this.services.db): Promise<CopyHeadRow | undefined> {
    return db.selectFrom('copyHead').selectAll().executeTakeFirst();
  }

  private async hasNotes(): Promise<boolean> {
    return (await this.services.db.selectFrom('uncopied').select('id').limit(1).executeTakeFirst()) !== undefined;
  }

  /** Not if the folder was emptied or swapped, or if the database was put back by other means and is behind its copy. */
  private async canGoOn(): Promise<boolean> {
    const { db, engine } = this.services;
    const head = await this.head();
    if (!head || (await storedAmong(this.folder, [head.lastFile]).catch(() => [])).length === 0) return false;
    if (this.checkedHistory === head.history) return true;
    const parts = partsOf(this.folder, head.history);
    const mark = await engine.snapshot(db, (frozen) => markOf({ db: frozen, engine }));
    if (!mark || parts.some(({ to }) => to > mark.position)) return false;
    this.checkedHistory = head.history;
    return true;
  }

  private async begin(): Promise<boolean> {
    const { db, engine, now } = this.services;
    if (!(await hasOrganisations(this.services))) return false;
    await engine.inTurn(db, async () => {
      if (await this.canGoOn()) return;
      const history = randomBytes(8).toString('hex');
      // With no head nobody clears notes, so the backup's position is their number.
      await db.deleteFrom('copyHead').execute();
      const copiedAt = now();
      const { path } = await backUp(this.services, { history });
      await db
        .insertInto('copyHead')
        .values({ history, position: 0, lastFile: basename(path), copiedAt })
        .execute();
    });
    return true;
  }

  private writePart(): Promise<Written | undefined> {
    const { db, engine, settings, dataKey, now } = this.services;
    return engine.snapshot(db, async (frozen) => {
      const [head, notes] = [await this.head(frozen), await countNotes(frozen)];
      if (!head || notes === 0) return undefined;
      const { history, position } = head;
      const step = { from: position, to: position + notes, at: now() };
      const noted = new NotedRows({ db: frozen, engine }, this.keys);
      const files = await storedAmong(filesIn(settings.dataDir), await noted.files());
      await copyFiles(filesIn(settings.dataDir), filesIn(this.folder), files);
      async function* lines(): AsyncGenerator<Line> {
        yield step;
        yield* noted.all();
      }
      const lastFile = partName(history, step);
      const manifest = { madeAt: step.at, migration: latestMigration(), files, mark: { history, position } };
      await saveBackupFile(join(this.folder, lastFile), dataKey, manifest, lines());
      return { head, next: { position: step.to, lastFile, copiedAt: step.at }, runs: noted.runs };
    });
  }

  /** If another process got there first, its part counts, and the notes that it left are copied again. */
  private async advance(): Promise<void> {
    if (!this.written) return;
    const { head, next, runs } = this.written;
    await this.services.db.transaction().execute(async (trx) => {
      const { numUpdatedRows } = await trx
        .updateTable('copyHead')
        .set(next)
        .where((eb) => eb.and({ history: head.history, position: head.position }))
        .executeTakeFirstOrThrow();
      for (const [first, last] of numUpdatedRows > 0 ? runs : []) {
        for (let from = first; from <= last; from += NOTES_CLEARED_AT_A_TIME) {
          const to = Math.min(last, from + NOTES_CLEARED_AT_A_TIME - 1);
          await letOthersIn();
          await trx.deleteFrom('uncopied').where('id', '>=', from).where('id', '<=', to).execute();
        }
      }
    });
    this.written = undefined;
  }
}
