import { inChunks } from '@fmm/core';
import type { Compilable } from 'kysely';
import { anyTables, type Db } from './schema';
import { Statements } from './statements';

export const ROWS_PER_STATEMENT = 100;

export interface RowShape {
  table: string;
  columns: readonly string[];
  /** For records that exist: the only columns to write, so that other indexes stay untouched. */
  updating?: readonly string[];
}

function statementFor(db: Db, { table, columns, updating }: RowShape, rowCount: number): Compilable {
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const insert = anyTables(db).insertInto(table).values(Array<typeof blank>(rowCount).fill(blank));
  if (!updating) return insert;
  return insert.onConflict((clash) =>
    clash
      .columns(['orgId', 'id'])
      .doUpdateSet(({ ref }) => Object.fromEntries(updating.map((column) => [column, ref(`excluded.${column}`)]))),
  );
}

/** Writes rows with multi-row statements. */
export class RowWriter {
  private readonly statements = new Statements();

  /** Each row holds its values in the order of `shape.columns`, which must be the same for a table every time. */
  async write(db: Db, shape: RowShape, rows: readonly unknown[][]): Promise<void> {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
      const key = `${shape.table} ${chunk.length} ${shape.updating}`;
      await this.statements.run(db, key, ([] as unknown[]).concat(...chunk), () =>
        statementFor(db, shape, chunk.length),
      );
    }
  }
}
