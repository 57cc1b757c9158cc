import { inChunks } from '@fmm/core';
import { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { anyTables, type Db } from './schema';

export const ROWS_PER_STATEMENT = 100;

export interface RowShape {
  table: string;
  columns: readonly string[];
  /** For records that exist: the only columns to write, so that other indexes stay untouched. */
  updating?: readonly string[];
}

function statementFor(db: Db, { table, columns, updating }: RowShape, rowCount: number): string {
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const insert = anyTables(db).insertInto(table).values(Array<typeof blank>(rowCount).fill(blank));
  if (!updating) return insert.compile().sql;
  return insert
    .onConflict((clash) =>
      clash
        .columns(['orgId', 'id'])
        .doUpdateSet(({ ref }) => Object.fromEntries(updating.map((column) => [column, ref(`excluded.${column}`)]))),
    )
    .compile().sql;
}

/** Writes rows with multi-row statements. It keeps their text: building it takes as long as running it. */
export class RowWriter {
  private readonly statements = new LRUCache<string, string>({
    maxSize: 2_000_000,
    sizeCalculation: (text) => text.length,
  });

  /** Each row holds its values in the order of `shape.columns`, which must be the same for a table every time. */
  async write(db: Db, shape: RowShape, rows: readonly unknown[][]): Promise<void> {
    for (const chunk of inChunks(rows, ROWS_PER_STATEMENT)) {
      const key = `${shape.table} ${chunk.length} ${shape.updating}`;
      const text = this.statements.get(key) ?? statementFor(db, shape, chunk.length);
      this.statements.set(key, text);
      await db.executeQuery(CompiledQuery.raw(text, ([] as unknown[]).concat(...chunk)));
    }
  }
}
