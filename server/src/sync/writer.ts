import { ENTITIES, groupBy, inChunks, type Actor, type AnyRecord, type OpResult, type Source } from '@fmm/core';
import { auditRows } from '../audit/entries';
import { bytesIn, needRoom, needsNoRoom } from '../quota/room';
import { updateStanding } from '../quota/standing';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import type { CounterRow, Db, Schema } from '../storage/schema';
import { ROWS_PER_STATEMENT } from '../storage/write-rows';
import { bulkOf } from '../workload/sizes';
import { answerRows } from './answers';
import { LARGEST_LIVE_CHANGE, type Changes } from './changes';
import { lockCounter, saveCounter } from './counter';
import { rehearse, type Batch, type BatchRequest, type DatedOp } from './run-batch';

const AUDITED_AT_A_TIME = 1000;

/** One write transaction on an organisation, holding the lock on its counter. */
export class Writer {
  /** What this transaction wrote, while that is small enough to send to devices directly. */
  changes: Changes | undefined;
  /** Whom the audit log names for ops that the server runs at a person's request. By default, their author. */
  onBehalfOf: string | undefined;
  private readonly services: Services;
  private hasRoom = false;

  constructor(
    services: Services,
    readonly trx: Db,
    readonly counter: CounterRow,
  ) {
    this.services = { ...services, db: trx };
    this.changes = { after: counter.position, upTo: counter.position, records: [], scopeChanges: [] };
  }

  /** Runs synchronous code on the records as this transaction sees them. */
  read<T>(read: (source: Source) => T): Promise<T> {
    return readRecords(this.services, this.counter.orgId, read);
  }

  async apply(author: Actor, ops: readonly DatedOp[]): Promise<OpResult[]> {
    const batch = await this.rehearse({ author, ops });
    await this.store(batch);
    return batch.results;
  }

  rehearse(request: BatchRequest): Promise<Batch> {
    return rehearse(this.services, this.counter, request);
  }

  /** The batch must have been run at the position where the counter stands. */
  async store(batch: Batch): Promise<void> {
    const { counter, trx, services } = this;
    const changesRecords = ENTITIES.some((entity) => batch.world.written.has(entity));
    const answers = batch.remembered ? [...batch.newAnswers] : [];
    if (!changesRecords && answers.length === 0) return;
    if (!counter.standing) await updateStanding(trx, counter);
    if (counter.standing !== 'guest' || !needsNoRoom(batch)) await this.needRoom();
    if (changesRecords) await this.storeChanges(batch);
    await this.insert('answeredOp', await answerRows(services, batch.author, answers), (row) => row);
    await batch.editTimes.save(trx);
    counter.numbers = JSON.stringify(batch.numbers);
    await saveCounter(services, trx, counter);
  }

  private async storeChanges(batch: Batch): Promise<void> {
    const { counter, trx } = this;
    const { orgId } = counter;
    for (const entity of ENTITIES) {
      const records = batch.world.written.all(entity);
      if (records.length === 0) continue;
      // A large record takes several positions, so that a span of positions bounds the size of a page too.
      const positioned = records.map((record) => ({ record, seq: (counter.position += bulkOf(record)) }));
      const byChange = groupBy(positioned, ({ record }) => changedFields(batch.stored.get(entity, record.id), record));
      for (const [fields, group] of byChange) await this.services.tables.write(trx, entity, group, fields?.split(' '));
      for (const { record } of byChange.get(undefined) ?? []) this.count(record);
      this.changes?.records.push({ entity, records });
    }
    await this.insert('scopeChange', batch.scopeChanges, ({ entity, entityId, units }) => ({
      orgId,
      seq: ++counter.position,
      entity,
      entityId,
      units: JSON.stringify(units),
    }));
    const userId = this.onBehalfOf ?? batch.author.id;
    for (const audited of inChunks(batch.audit, AUDITED_AT_A_TIME)) {
      const entries = audited.map(({ change, at }) => ({ userId, at, ...change }));
      await this.insert('auditEntry', await auditRows(this.services, orgId, entries), (row) => row);
    }

    const { changes } = this;
    this.changes =
      changes && counter.position - changes.after <= LARGEST_LIVE_CHANGE
        ? { ...changes, upTo: counter.position, scopeChanges: [...changes.scopeChanges, ...batch.scopeChanges] }
        : undefined;
  }

  /** Counts a file towards a guest's quota. The count is saved with the next batch. */
  async takeRoom(bytes: number): Promise<void> {
    await this.needRoom();
    if (this.counter.standing === 'guest') this.counter.storedBytes = (this.counter.storedBytes ?? 0) + bytes;
  }

  private async needRoom(): Promise<void> {
    if (!this.hasRoom) await needRoom(this.services, this.counter);
    this.hasRoom = true;
  }

  // An edit's growth is counted through its audit entry, which holds the new values.
  private count(row: object): void {
    if (this.counter.standing === 'guest') this.counter.storedBytes = (this.counter.storedBytes ?? 0) + bytesIn(row);
  }

  private async insert<Table extends keyof Schema, T>(
    table: Table,
    items: readonly T[],
    toRow: (item: T) => Schema[Table],
  ): Promise<void> {
    for (const chunk of inChunks(items, ROWS_PER_STATEMENT)) {
      const rows = chunk.map(toRow);
      for (const row of rows) this.count(row);
      const columns = Object.keys(rows[0] ?? {});
      await this.services.tables.rows.write(this.trx, { table, columns }, rows.map(Object.values));
    }
  }
}

function changedFields(before: AnyRecord | undefined, after: AnyRecord): string | undefined {
  return (
    before &&
    Object.keys(after)
      .filter((field) => after[field] !== before[field])
      .join(' ')
  );
}

type Work<T> = (writer: Writer) => Promise<T>;

/** Like `writeTo`, for a caller that holds the organisation's turn already. */
export async function writeInTurn<T>(services: Services, orgId: string, work: Work<T>): Promise<T> {
  const { result, writer, start } = await services.db.transaction().execute(async (trx) => {
    const counter = await lockCounter(services, trx, orgId);
    const writer = new Writer(services, trx, counter);
    const start = counter.position;
    const result = await work(writer);
    if (counter.position > start) await services.engine.announce(trx, { orgId });
    return { start, result, writer };
  });
  if (writer.counter.position > start) services.feed.publish(orgId, writer.changes);
  return result;
}

/** Runs `work` in one transaction and then tells the connected devices. If it throws, nothing is kept. */
export const writeTo = <T>(services: Services, orgId: string, work: Work<T>): Promise<T> =>
  services.workload.writeTurns.take(orgId, () => writeInTurn(services, orgId, work));
