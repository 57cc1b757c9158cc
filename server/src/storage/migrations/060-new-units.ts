import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const newUnits: Migration = (db) => addColumns(db, 'user', { newUnits: 'json' });
