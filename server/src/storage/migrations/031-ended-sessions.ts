import type { Migration } from './record-table';

export const endedSessions: Migration = async (db) => {
  await db.schema
    .createTable('endedSession')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('atSecond', 'bigint', (column) => column.notNull())
    .execute();
};
