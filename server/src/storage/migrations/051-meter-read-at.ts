import { addColumns } from './add-columns';
import type { Migration } from './record-table';

/** Each machine's next reading fills it in. */
export const meterReadAt: Migration = async (db) => {
  for (const table of ['equipment', 'vehicle']) await addColumns(db, table, { meterReadAt: 'text' });
};
