import { ENTITIES, ID_PATTERN, traceOf, type Actor, type ImportKind, type RowPlan, type Trace } from '@fmm/core';
import type { Services } from '../services';
import type { Db } from '../storage/schema';
import { saveCounter } from '../sync/counter';
import type { Batch } from '../sync/run-batch';
import type { Writer } from '../sync/writer';

/** What one transaction of an import did, which is all that undoing it needs. */
export interface JournalPiece {
  traces: Trace[];
  /** What files had said of a record that was there already, and what this one said. */
  resaid: [id: string, before: string, after: string][];
  /** Keys other than its id under which a new record is remembered. */
  aliases: [key: string, id: string][];
}

export const SAID_COLUMN = [{ name: 'said', dataType: 'text' }];
const BYTES_IN_A_KEY = 80;

/** Names the import, or its undoing, in each of a batch's audit entries. */
export function cite(batch: Batch, fact: 'importNumber' | 'undoneImport', number: number): void {
  const cited = { to: number };
  for (const { change } of batch.audit) change.diff[fact] = cited;
}

function pieceOf({ world, stored }: Batch, rows: readonly RowPlan[]): JournalPiece {
  const piece: JournalPiece = { traces: [], resaid: [], aliases: [] };
  for (const entity of ENTITIES) {
    for (const record of world.written.all(entity)) {
      const trace = traceOf(entity, stored.get(entity, record.id), record);
      if (trace) piece.traces.push(trace);
    }
  }
  const made = new Set(piece.traces.map(({ id, changes }) => !changes && id));
  for (const { outcome, sayings = [] } of rows) {
    const owner = outcome === 'created' && sayings.find(({ id }) => made.has(id));
    for (const { id, before, after } of sayings) {
      if (made.has(id)) continue;
      if (owner && before === undefined && !ID_PATTERN.test(id)) piece.aliases.push([id, owner.id]);
      else piece.resaid.push([id, before ?? '', after]);
    }
  }
  return piece;
}

/** Stores an import's pieces, each together with what its rows said and what would undo it. */
export class Journal {
  /** Given with the first change, so an import that changes nothing leaves no entry. */
  number: number | undefined;
  private place = 0;
  private readonly counts = { created: 0, updated: 0, moved: 0 };

  constructor(
    private readonly services: Services,
    private readonly about: { actor: Actor; kind: ImportKind; fileName?: string },
  ) {}

  /** Stands in for `writer.store`. */
  async store(writer: Writer, batch: Batch, rows: readonly RowPlan[] = []): Promise<void> {
    const { trx, counter } = writer;
    const piece = pieceOf(batch, rows);
    const changing = rows.flatMap(({ outcome }) => (outcome === 'unchanged' ? [] : outcome));
    if (piece.traces.length + changing.length > 0) this.number ??= await this.open(trx);
    const { number } = this;
    let bytes = await this.remember(trx, rows);
    if (number) {
      const journal = JSON.stringify(piece);
      bytes += journal.length;
      for (const outcome of changing) this.counts[outcome]++;
      await trx
        .insertInto('importPiece')
        .values({ orgId: counter.orgId, number, place: this.place++, journal })
        .execute();
      await this.entry(trx, number).set(this.counts).execute();
      cite(batch, 'importNumber', number);
    }
    if (bytes > 0) await writer.takeRoom(bytes);
    await writer.store(batch);
    await saveCounter(this.services, trx, counter);
  }

  /** An entry that is never closed shows as broken off. */
  async close({ trx }: Writer): Promise<void> {
    if (this.number) await this.entry(trx, this.number).set({ finishedAt: this.services.now() }).execute();
  }

  private entry(trx: Db, number: number) {
    return trx.updateTable('pastImport').where('orgId', '=', this.about.actor.orgId).where('number', '=', number);
  }

  private async open(trx: Db): Promise<number> {
    const { actor, kind, fileName = '' } = this.about;
    const { orgId, id: userId } = actor;
    const { last } = await trx
      .selectFrom('pastImport')
      .select(({ fn }) => fn.max<number | null>('number').as('last'))
      .where('orgId', '=', orgId)
      .executeTakeFirstOrThrow();
    const entry = { orgId, number: (last ?? 0) + 1, kind, fileName, userId, at: this.services.now(), ...this.counts };
    await trx.insertInto('pastImport').values(entry).execute();
    return entry.number;
  }

  /** Gives the bytes that it adds. */
  private async remember(trx: Db, rows: readonly RowPlan[]): Promise<number> {
    const { orgId } = this.about.actor;
    const since = Date.parse(this.services.now());
    const [fresh, known]: [unknown[][], unknown[][]] = [[], []];
    let bytes = 0;
    for (const { id, before, after } of rows.flatMap(({ sayings = [] }) => sayings)) {
      if (before === undefined) fresh.push([orgId, id, since, after]);
      else known.push([orgId, id, after]);
      bytes += after.length - (before?.length ?? -BYTES_IN_A_KEY);
    }
    const writer = this.services.tables.rows;
    await writer.write(trx, { table: 'importedRow', columns: ['orgId', 'id', 'since', 'said'] }, fresh);
    await writer.update(trx, 'importedRow', SAID_COLUMN, [...new Map(known.map((row) => [row[1], row])).values()]);
    return bytes;
  }
}
