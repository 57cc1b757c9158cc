import { ENTITIES, groupBy, type Actor, type AnyRecord, type OpResult, type Source } from '@fmm/core';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import type { CounterRow, Db, Schema } from '../storage/schema';
import { LARGEST_LIVE_CHANGE, type Changes } from './changes';
import { lockCounter, saveCounter } from './counter';
import { runBatch, type Answer, type Batch, type DatedOp } from './run-batch';

const PLAIN_APPLIED = '{"result":"applied"}';

/** One write transaction on an organisation, holding the lock on its counter. */
export class Writer {
  /** What this transaction wrote, while that is small enough to send to devices directly. */
  changes: Changes | undefined;
  /** Whom the audit log names for ops that the server runs at a person's request. By default, their author. */
  onBehalfOf: string | undefined;

  constructor(
    private readonly services: Services,
    readonly trx: Db,
    readonly counter: CounterRow,
  ) {
    this.changes = { after: counter.position, upTo: counter.position, records: [], scopeChanges: [] };
  }

  /** Runs synchronous code on the records as this transaction sees them. */
  read<T>(read: (source: Source) => T): Promise<T> {
    return readRecords({ ...this.services, db: this.trx }, this.counter.orgId, read);
  }

  /** Ops that may be sent again must be `remembered`, so that a repeat gets its first answer. */
  async apply(author: Actor, ops: readonly DatedOp[], { remembered = false } = {}): Promise<OpResult[]> {
    const source = new LoadingSource(this.services.tables, this.trx, this.counter.orgId);
    const earlierAnswers = remembered ? await this.earlierAnswers(author, ops) : new Map<string, Answer>();
    const numbers = JSON.parse(this.counter.numbers) as Record<string, number>;
    const { log } = this.services;
    // Nearly every op reads these, and loading them first saves running the whole batch once more.
    await source.settle(() => {
      source.get('organisation', author.orgId);
      source.get('user', author.id);
      for (const { op } of ops) source.get(op.entity, op.entityId);
    });
    const batch = await source.settle(() => runBatch({ source, author, ops, earlierAnswers, numbers, log }));
    await this.store(batch, source, author);
    if (remembered) await this.remember(batch, author);
    return batch.results;
  }

  private async earlierAnswers(author: Actor, ops: readonly DatedOp[]): Promise<Map<string, Answer>> {
    const { engine, statements } = this.services;
    const opIds = ops.map(({ op }) => op.opId);
    const rows = await statements.run(this.trx, 'answers', [author.orgId, author.id, engine.asList(opIds)], () =>
      this.trx
        .selectFrom('answeredOp')
        .select(['opId', 'answer'])
        .where('orgId', '=', author.orgId)
        .where('userId', '=', author.id)
        .where(engine.isAnyOf('opId', opIds)),
    );
    return new Map(rows.map(({ opId, answer }) => [opId, JSON.parse(answer ?? PLAIN_APPLIED) as Answer]));
  }

  private remember({ newAnswers }: Batch, { orgId, id: userId }: Actor): Promise<void> {
    const rows = [...newAnswers].map(([opId, told]) => {
      const answer = JSON.stringify(told);
      return { orgId, userId, opId, answer: answer === PLAIN_APPLIED ? null : answer };
    });
    return this.insert('answeredOp', rows);
  }

  private async store(batch: Batch, stored: Source, author: Actor): Promise<void> {
    const { counter, trx } = this;
    const { orgId, position: start } = counter;
    for (const entity of ENTITIES) {
      const records = batch.world.written.all(entity);
      if (records.length === 0) continue;
      const positioned = records.map((record) => ({ record, seq: ++counter.position }));
      const byChange = groupBy(positioned, ({ record }) => changedFields(stored.get(entity, record.id), record));
      for (const [fields, group] of byChange) await this.services.tables.write(trx, entity, group, fields?.split(' '));
      this.changes?.records.push({ entity, records });
    }
    if (counter.position === start) return;

    await this.insert(
      'scopeChange',
      batch.scopeChanges.map(({ entity, entityId, units }) => ({
        orgId,
        seq: ++counter.position,
        entity,
        entityId,
        units: JSON.stringify(units),
      })),
    );
    const userId = this.onBehalfOf ?? author.id;
    await this.insert(
      'auditEntry',
      batch.audit.map(({ change: { entity, entityId, action, diff }, at }) => ({
        orgId,
        userId,
        entity,
        entityId,
        action,
        diff: JSON.stringify(diff),
        at,
      })),
    );
    counter.numbers = JSON.stringify(batch.numbers);
    await saveCounter(this.services, trx, counter);

    const { changes } = this;
    this.changes =
      changes && counter.position - changes.after <= LARGEST_LIVE_CHANGE
        ? { ...changes, upTo: counter.position, scopeChanges: [...changes.scopeChanges, ...batch.scopeChanges] }
        : undefined;
  }

  private insert<Table extends keyof Schema>(table: Table, rows: Schema[Table][]): Promise<void> {
    const columns = Object.keys(rows[0] ?? {});
    return this.services.tables.rows.write(this.trx, { table, columns }, rows.map(Object.values));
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

/** Runs `work` in one transaction and then tells the connected devices. If it throws, nothing is kept. */
export async function writeTo<T>(services: Services, orgId: string, work: (writer: Writer) => Promise<T>): Promise<T> {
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
