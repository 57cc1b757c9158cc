import type { Migration } from './record-table';

export const operations: Migration = async (db) => {
  await db.schema
    .createTable('installation')
    .addColumn('keyFingerprint', 'text', (column) => column.primaryKey())
    .addColumn('backupTriedAt', 'text')
    .addColumn('backupProblem', 'text')
    .execute();

  await db.schema
    .createTable('keyCopy')
    .addColumn('orgId', 'text', (column) => column.primaryKey())
    .addColumn('confirmedAt', 'text', (column) => column.notNull())
    .execute();
};
