import { groupBy, inChunks } from '@fmm/core';
import { pathInVault } from '../attachments/file-vault';
import type { Connection } from '../storage/database';
import { anyTables, type Db, type Row } from '../storage/schema';
import { ROWS_PER_STATEMENT } from '../storage/write-rows';
import { letOthersIn } from '../workload/pace';
import { copiedTables, type TableRows } from './table-copy';

const NOTES_AT_A_TIME = 500;
const CHARACTERS_IN_A_KEY = 50;

/** Rows as they now stand, and the keys of those that are gone. `key` names the columns of a key. */
export interface ChangedRows extends TableRows {
  key: string[];
  gone: unknown[][];
}

/** The first and the last of some notes whose ids follow one another. */
export type Run = [first: number, last: number];

export const keyIn = (row: Row, key: string[]): string => JSON.stringify(key.map((column) => row[column]));

/** Has changes noted in every table, whatever the tables are. */
export async function watchTables({ db, engine }: Connection): Promise<void> {
  const watched = await engine.watch.watched(db);
  const unwatched = (await copiedTables({ db, engine })).filter((table) => !watched.has(table));
  if (unwatched.length === 0) return;
  await db.transaction().execute(async (trx) => {
    // What changed meanwhile was not noted, so the copy must start again from a full backup.
    await trx.deleteFrom('copyHead').execute();
    await trx.deleteFrom('uncopied').execute();
    for (const table of unwatched) await engine.watch.start(trx, table, await engine.watch.keyOf(trx, table));
  });
}

/** A migration may then change any table or key. */
export async function unwatchTables({ db, engine }: Connection): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const table of await engine.watch.watched(trx)) await engine.watch.stop(trx, table);
  });
}

export async function countNotes(db: Db): Promise<number> {
  const counting = db.selectFrom('uncopied').select(({ fn }) => fn.countAll<number>().as('notes'));
  return (await counting.executeTakeFirstOrThrow()).notes;
}

/** About how many rows are noted. One of PostgreSQL's notes names all the rows of a statement. */
export async function estimateNotedRows(db: Db): Promise<number> {
  const adding = db.selectFrom('uncopied').select(({ fn }) => fn.sum(fn('length', ['keys'])).as('characters'));
  return Number((await adding.executeTakeFirstOrThrow()).characters) / CHARACTERS_IN_A_KEY;
}

async function* pagesOfNotes(db: Db, table?: string) {
  const notes = db.selectFrom('uncopied').selectAll().orderBy('id').limit(NOTES_AT_A_TIME);
  const chosen = table ? notes.where('tableName', '=', table) : notes;
  for (let page = await chosen.execute(); page.length > 0;) {
    yield page;
    page = await chosen.where('id', '>', page.at(-1)?.id as number).execute();
  }
}

async function rowsWith({ db, engine }: Connection, table: string, key: string[], keys: unknown[][]): Promise<Row[]> {
  let query = anyTables(db).selectFrom(table).selectAll();
  for (const [at, column] of key.entries()) {
    const values = keys.map((each) => each[at]);
    query = at < key.length - 1 ? query.where(column, '=', values[0]) : query.where(engine.isAnyOf(column, values));
  }
  return query.execute();
}

/** Reads the rows that the notes name. `db` must be a snapshot, so that together they are one moment's. */
export class NotedRows {
  /** The notes that have been read. Ids can commit out of their order, so a range would not do. */
  readonly runs: Run[] = [];
  private readonly keys = new Map<string, string[]>();

  constructor(private readonly snapshot: Connection) {}

  async *all(): AsyncGenerator<ChangedRows> {
    for await (const notes of pagesOfNotes(this.snapshot.db)) {
      for (const { id } of notes) {
        const run = this.runs.at(-1);
        if (run?.[1] === id - 1) run[1] = id;
        else this.runs.push([id, id]);
      }
      for (const [table, ofTable] of groupBy(notes, ({ tableName }) => tableName)) yield* this.read(table, ofTable);
    }
  }

  /** The paths of the stored files that the noted attachments name. */
  async files(): Promise<string[]> {
    const paths = new Set<string>();
    for await (const notes of pagesOfNotes(this.snapshot.db, 'attachment')) {
      for await (const { rows } of this.read('attachment', notes))
        for (const { fileKey } of rows) if (fileKey) paths.add(pathInVault(fileKey as string));
    }
    return [...paths];
  }

  private async *read(table: string, notes: { keys: string }[]): AsyncGenerator<ChangedRows> {
    const { db, engine } = this.snapshot;
    const key = this.keys.get(table) ?? (await engine.watch.keyOf(db, table));
    this.keys.set(table, key);
    const noted = notes.flatMap(({ keys }) => JSON.parse(keys) as unknown[][]);
    const distinct = [...new Map(noted.map((values) => [JSON.stringify(values), values])).values()];
    // Keys that differ only in their last column are one look into the table's index.
    for (const alike of groupBy(distinct, (values) => JSON.stringify(values.slice(0, -1))).values()) {
      for (const keys of inChunks(alike, ROWS_PER_STATEMENT)) {
        await letOthersIn();
        const rows = await rowsWith(this.snapshot, table, key, keys);
        const found = new Set(rows.map((row) => keyIn(row, key)));
        yield { table, key, rows, gone: keys.filter((values) => !found.has(JSON.stringify(values))) };
      }
    }
  }
}
