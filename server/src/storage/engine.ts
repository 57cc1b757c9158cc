import type { CreateTableBuilder, Dialect, Kysely, RawBuilder, TableMetadata } from 'kysely';
import type { Db } from './schema';
import type { TableWatch } from './table-watch';

/** What one server process tells the others: an organisation has changed, or a session has ended. */
export type News = { orgId: string } | { endedSession: string };

export interface NewsListener {
  hear(news: News): void;
  /** The line to the database was down, so some news may never come. */
  missedSome(): void;
}

/** How a column's values are read: the databases give booleans as 1 and 0, and JSON as text. */
export type ColumnKind = 'boolean' | 'json' | 'plain';

/** All that differs between the databases. Everything else is written once. */
export interface Engine {
  name: 'embedded' | 'postgresql';
  dialect: Dialect;
  /** Whether a transaction has to lock rows, or has the whole database to itself. */
  locksRows: boolean;
  /** `column IN (…)` as one statement for any number of values. */
  isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean>;
  /** The one parameter that `isAnyOf` makes of its values. */
  asList(values: readonly unknown[]): unknown;
  /** A column of parameters, made fit to be stored under this type. */
  typed(column: string, dataType: string): RawBuilder<unknown>;
  /** A column's values in all rows, as the text of a JSON list on one line. */
  jsonList(column: string, kind: ColumnKind): RawBuilder<string>;
  /** Whether the rows caused this error, and not the disk or the connection. */
  isRefusedData(error: unknown): boolean;
  withRisingId<T extends string>(table: CreateTableBuilder<T>): CreateTableBuilder<T, 'id'>;
  /** For a table of little but its key, which is then not stored a second time in an index, where that can be helped. */
  storedByKey<T extends string>(table: CreateTableBuilder<T>): CreateTableBuilder<T>;
  /** Makes a rising id go on after rows that were inserted with ids of their own. */
  continueRisingId(db: Db, table: string, column: string): Promise<void>;
  /** Makes the database itself refuse to change or delete a table's rows. */
  makeAppendOnly(db: Kysely<unknown>, table: string): Promise<void>;
  watch: TableWatch;
  /** Lets a transaction insert rows before those that they point to. */
  inAnyOrder(trx: Db, insert: () => Promise<void>): Promise<void>;
  /** The product's tables, oldest first, so that each comes after those that it points into. */
  listTables(db: Db): Promise<TableMetadata[]>;
  /** Reads the database as it stands now, however long that takes, while writes go on. */
  snapshot<T>(db: Db, read: (frozen: Db) => Promise<T>): Promise<T>;
  /** Makes processes take turns: at starting, and at storing an import. */
  inTurn<T>(db: Db, work: () => Promise<T>): Promise<T>;
  /** Inside a transaction, the news goes out with its commit or not at all. */
  announce(db: Db, news: News): Promise<void>;
  /** Passes on the other processes' news. Gives the function that stops it. */
  listen(listener: NewsListener): Promise<() => Promise<void>>;
}

export async function tablesNamed(db: Db, names: { name: string }[], schema?: string): Promise<TableMetadata[]> {
  const tables = (await db.introspection.getTables()).filter((table) => table.schema === schema);
  return names.flatMap(({ name }) => tables.filter((table) => table.name === name));
}
