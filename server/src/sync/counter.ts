import type { Database } from '../storage/database';
import type { CounterRow, Db } from '../storage/schema';

async function counterRow({ statements }: Database, db: Db, orgId: string, lock: boolean): Promise<CounterRow> {
  const [counter] = await statements.run(db, `counter ${lock}`, [orgId], () =>
    db
      .selectFrom('counter')
      .selectAll()
      .where('orgId', '=', orgId)
      .$if(lock, (query) => query.forUpdate()),
  );
  if (!counter) throw new Error(`Organisation ${orgId} has no counter`);
  return counter;
}

export const readCounter = (database: Database, orgId: string): Promise<CounterRow> =>
  counterRow(database, database.db, orgId, false);

/** Until the transaction ends, nobody else writes to this organisation. */
export const lockCounter = (database: Database, trx: Db, orgId: string): Promise<CounterRow> =>
  counterRow(database, trx, orgId, database.engine.locksRows);

export async function saveCounter({ statements }: Database, trx: Db, counter: CounterRow): Promise<void> {
  const { position, numbers, storedBytes = null, orgId } = counter;
  await statements.run(trx, 'save counter', [position, numbers, storedBytes, orgId], () =>
    trx.updateTable('counter').set({ position, numbers, storedBytes }).where('orgId', '=', orgId),
  );
}
