import type { Migration } from './record-table';

export const calendarFeeds: Migration = async (db) => {
  await db.schema
    .createTable('calendarFeed')
    .addColumn('hash', 'text', (column) => column.primaryKey())
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('scope', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'text', (column) => column.notNull())
    .addUniqueConstraint('calendarFeed_owner', ['orgId', 'userId'])
    .execute();
};
