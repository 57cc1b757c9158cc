import type { Kysely } from 'kysely';

/** Adds columns that allow null, as the rows that are there already need. Each is given as its SQL type. */
export async function addColumns(
  db: Kysely<unknown>,
  table: string,
  columns: Record<string, 'text' | 'bigint' | 'double precision' | 'boolean' | 'json'>,
): Promise<void> {
  for (const [column, type] of Object.entries(columns)) {
    await db.schema.alterTable(table).addColumn(column, type).execute();
  }
}
