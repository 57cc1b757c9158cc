import { inChunks } from '@fmm/core';
import { sql, type Compilable } from 'kysely';
import type { Engine } from './engine';
import { anyTables, type Db } from './schema';
import type { Statements } from './statements';

export const ROWS_PER_STATEMENT = 100;

export interface Column {
  name: string;
  dataType: string;
}

type Rows = readonly unknown[][];

function insertion(db: Db, table: string, columns: readonly string[], rowCount: number): Compilable {
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  return anyTables(db).insertInto(table).values(Array<typeof blank>(rowCount).fill(blank));
}

// Both databases call the columns of a list of values `column1`, `column2` and so on.
function updating(db: Db, engine: Engine, table: string, columns: readonly Column[], rowCount: number): Compilable {
  const row = sql`(${sql.join(Array<null>(columns.length + 2).fill(null))})`;
  const changes = columns.map(({ name, dataType }, at) => [name, engine.typed(`given.column${at + 3}`, dataType)]);
  return anyTables(db)
    .updateTable(table)
    .from(sql`(values ${sql.join(Array<typeof row>(rowCount).fill(row))})`.as('given'))
    .set(Object.fromEntries(changes))
    .whereRef(`${table}.orgId`, '=', 'given.column1')
    .whereRef(`${table}.id`, '=', 'given.column2');
}

/** Writes rows with multi-row statements. */
export class RowWriter {
  constructor(
    private readonly engine: Engine,
    private readonly statements: Statements,
  ) {}

  /** Each row holds its values in the order of `columns`, which must be the same for a table every time. */
  write(db: Db, { table, columns }: { table: string; columns: readonly string[] }, rows: Rows): Promise<void> {
    return this.inStatements(db, `insert ${table}`, rows, (count) => insertion(db, table, columns, count));
  }

  /** Each row holds a record's organisation and id, and then its new values in the order of `columns`. */
  update(db: Db, table: string, columns: readonly Column[], rows: Rows): Promise<void> {
    const key = `update ${table} ${columns.map(({ name }) => name).join()}`;
    return this.inStatements(db, key, rows, (count) => updating(db, this.engine, table, columns, count));
  }

  private async inStatements(db: Db, key: string, rows: Rows, build: (count: number) => Compilable): Promise<void> {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
      const values = ([] as unknown[]).concat(...chunk);
      await this.statements.run(db, `${key} ${chunk.length}`, values, () => build(chunk.length));
    }
  }
}
