import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Migration } from './record-table';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const pastImports: Migration = async (db, engine) => {
  await db.schema
    .createTable('pastImport')
    .addColumn('orgId', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('created', 'integer', required)
    .addColumn('updated', 'integer', required)
    .addColumn('moved', 'integer', required)
    .addColumn('finishedAt', 'text')
    .addColumn('undoneAt', 'text')
    .addColumn('undoneBy', 'text')
    .addPrimaryKeyConstraint('pastImport_key', ['orgId', 'number'])
    .execute();
  await db.schema
    .createTable('importPiece')
    .addColumn('orgId', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('place', 'integer', required)
    .addColumn('journal', 'text', required)
    .addPrimaryKeyConstraint('importPiece_key', ['orgId', 'number', 'place'])
    .execute();
  await engine
    .storedByKey(db.schema.createTable('importedRow'))
    .addColumn('orgId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('since', 'bigint', required)
    .addColumn('said', 'text', required)
    .addPrimaryKeyConstraint('importedRow_key', ['orgId', 'id'])
    .execute();
  // Any of these may have come from a file, so every change that a person has made to one counts as later work.
  for (const table of ['asset', 'equipment', 'preventivePlan']) {
    await sql`insert into "importedRow" select "orgId", id, 0, '' from ${sql.id(table)} where "deletedAt" is null
      on conflict do nothing`.execute(db);
  }
};
