import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const handingOut: Migration = (db) =>
  addColumns(db, 'user', { weeklyHours: 'double precision', wantsSummary: 'boolean' });
