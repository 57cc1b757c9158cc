import type { Db } from './schema';

/**
 * Triggers note the key of each row that a transaction writes or deletes in the table `uncopied`.
 * The notes commit with the change, whoever makes it.
 */
export interface TableWatch {
  /** The columns of a table's primary key. Without any, all its rows count as one. */
  keyOf(db: Db, table: string): Promise<string[]>;
  watched(db: Db): Promise<Set<string>>;
  start(db: Db, table: string, key: string[]): Promise<void>;
  stop(db: Db, table: string): Promise<void>;
}
