import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const languages: Migration = async (db) => {
  for (const table of ['organisation', 'user']) await addColumns(db, table, { language: 'text' });
};
