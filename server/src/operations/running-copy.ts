import type { Instant } from '@fmm/core';
import { randomBytes } from 'node:crypto';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Services } from '../services';
import { letOthersIn } from '../workload/pace';
import { backUp, markOf } from './back-up';
import { estimateNotedRows } from './changed-rows';
import { storedAmong } from './file-copy';
import { hasOrganisations } from './installation';
import { partsOf } from './parts';
import { copyHead, writePart, type WrittenPart } from './write-part';

const NOTES_CLEARED_AT_A_TIME = 5000;

/** Bulk writes wait for a pass that has been going for this long, but not for one that seems to hang. */
const SLOW_PASS_MS = { from: 1000, to: 8000 };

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
  private written: WrittenPart | undefined;
  private pass: { startedAt: number; ended: Promise<unknown> } | undefined;
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly services: Services,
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
    const head = await copyHead(this.services.db);
    if (head && !this.failure && !(await this.hasNotes())) return 0;
    const since = [head?.copiedAt ?? '', this.caughtUpAt ?? ''].sort().at(-1);
    return since ? Math.max(1, Math.ceil((Date.parse(this.services.now()) - Date.parse(since)) / 1000)) : null;
  }

  private async copyAll(mayBegin: boolean): Promise<void> {
    const startedAt = this.services.now();
    try {
      if (!(await this.canGoOn()) && !(mayBegin && (await this.begin()))) return;
      await this.advance();
      if (await this.hasNotes()) this.written = await this.nextPart(mayBegin);
      await this.advance();
      [this.caughtUpAt, this.failure] = [startedAt, undefined];
    } catch (error) {
      this.failure = error;
      throw error;
    }
  }

  private async hasNotes(): Promise<boolean> {
    return (await this.services.db.selectFrom('uncopied').select('id').limit(1).executeTakeFirst()) !== undefined;
  }

  /** Not if the folder was emptied or swapped, or if the database was put back by other means and is behind its copy. */
  private async canGoOn(): Promise<boolean> {
    const { db, engine } = this.services;
    const head = await copyHead(this.services.db);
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

  /** Copying rows costs as much as writing them, so a server leaves a large part to another processor. */
  private async nextPart(isServer: boolean): Promise<WrittenPart | undefined> {
    const { services } = this;
    const { reading, bounds } = services.workload;
    const here = () => writePart(services, this.folder);
    if (!isServer || (await estimateNotedRows(services.db)) <= bounds.inPlaceCopy) return here();
    const aside = () => reading.run(services, 'writePartAside', { folder: this.folder, askedAt: Date.now() });
    // The side process ends before the last pass, and hides why it failed.
    return reading.rota.take('copy', aside).catch(here);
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
