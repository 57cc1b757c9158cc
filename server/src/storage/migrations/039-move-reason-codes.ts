import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const moveReasonCodes: Migration = async (db) => {
  for (const table of ['assetMovement', 'transfer']) {
    await addColumns(db, table, { reasonCode: 'text', reasonParams: 'json' });
  }
};
