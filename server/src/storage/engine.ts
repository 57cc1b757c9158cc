import type { CreateTableBuilder, Dialect, Kysely, RawBuilder } from 'kysely';

/** All that differs between the databases. Everything else is written once. */
export interface Engine {
  dialect: Dialect;
  /** Whether a transaction has to lock rows, or has the whole database to itself. */
  locksRows: boolean;
  /** `column IN (…)` as one statement for any number of values. */
  isAnyOf(column: string, values: readonly unknown[]): RawBuilder<boolean>;
  /** Whether the rows caused this error, and not the disk or the connection. */
  isRefusedData(error: unknown): boolean;
  withRisingId<T extends string>(table: CreateTableBuilder<T>): CreateTableBuilder<T, 'id'>;
  /** Makes the database itself refuse to change or delete a table's rows. */
  makeAppendOnly(db: Kysely<unknown>, table: string): Promise<void>;
}
