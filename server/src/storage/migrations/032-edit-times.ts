import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const editTimes: Migration = async (db) => {
  await addColumns(db, 'counter', { restoredAt: 'text' });
  await db.schema
    .createTable('editTime')
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('entityId', 'text', (column) => column.notNull())
    .addColumn('field', 'text', (column) => column.notNull())
    .addColumn('at', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('editTime_key', ['orgId', 'entityId', 'field'])
    .execute();
};
