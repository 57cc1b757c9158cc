import { SetupError } from '../settings';
import { lastMigration, migrate, type Connection } from '../storage/database';
import { ROWS_PER_STATEMENT } from '../storage/write-rows';
import { anyTables, type Db, type Row } from '../storage/schema';

/** Backups, restores and the move to PostgreSQL all copy tables in these pieces, whatever the tables are. */
export interface TableRows {
  table: string;
  rows: Row[];
}

/** These say how one database stands to its copy, which means nothing in another. */
const OF_THE_COPY = ['uncopied', 'copyHead'];

export const copiedTables = async ({ db, engine }: Connection): Promise<string[]> =>
  (await engine.listTables(db)).map(({ name }) => name).filter((name) => !OF_THE_COPY.includes(name));

/** Every row of every table. `db` should be a snapshot. */
export async function* readTables({ db, engine }: Connection): AsyncGenerator<TableRows> {
  for (const table of await copiedTables({ db, engine })) {
    let rows: Row[] = [];
    for await (const row of anyTables(db).selectFrom(table).selectAll().stream(1000)) {
      if (rows.push(row) < ROWS_PER_STATEMENT) continue;
      yield { table, rows };
      rows = [];
    }
    if (rows.length > 0) yield { table, rows };
  }
}

async function holdsRows({ db, engine }: Connection): Promise<boolean> {
  for (const { name } of await engine.listTables(db)) {
    if (await anyTables(db).selectFrom(name).selectAll().limit(1).executeTakeFirst()) return true;
  }
  return false;
}

/** Tables without rows pass, since that is what an interrupted copy leaves behind. */
export async function needEmptyDatabase(target: Connection, migration: string): Promise<void> {
  if (((await lastMigration(target)) ?? '') <= migration && !(await holdsRows(target))) return;
  const remedy = target.engine.name === 'embedded' ? 'Use an empty DATA_DIR' : 'Use a new, empty database';
  throw new SetupError(`This installation already holds data, which is never overwritten. ${remedy}.`);
}

/** Fills an empty database, in one transaction, with rows that were read after this migration. */
export async function writeTables(
  target: Connection,
  migration: string,
  pieces: AsyncIterable<TableRows>,
  beforeCommit?: (trx: Db) => Promise<void>,
): Promise<number> {
  const { db, engine } = target;
  await migrate(target, migration);
  return db.transaction().execute(async (trx) => {
    let written = 0;
    await engine.inAnyOrder(trx, async () => {
      for await (const { table, rows } of pieces) {
        if (rows.length > 0) await anyTables(trx).insertInto(table).values(rows).execute();
        written += rows.length;
      }
    });
    for (const { name, columns } of await engine.listTables(trx)) {
      for (const column of columns)
        if (column.isAutoIncrementing) await engine.continueRisingId(trx, name, column.name);
    }
    await beforeCommit?.(trx);
    return written;
  });
}
