import type { Migration } from './record-table';

export const runningCopy: Migration = async (db, engine) => {
  await engine
    .withRisingId(db.schema.createTable('uncopied'))
    .addColumn('tableName', 'text', (column) => column.notNull())
    .addColumn('keys', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('copyHead')
    .addColumn('history', 'text', (column) => column.primaryKey())
    .addColumn('position', 'bigint', (column) => column.notNull())
    .addColumn('lastFile', 'text', (column) => column.notNull())
    .addColumn('copiedAt', 'text', (column) => column.notNull())
    .execute();

  await db.schema
    .createTable('purgedFile')
    .addColumn('fileKey', 'text', (column) => column.primaryKey())
    .execute();
};
