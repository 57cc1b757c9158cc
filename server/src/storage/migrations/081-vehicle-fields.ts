import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const vehicleFields: Migration = (db) => addColumns(db, 'vehicle', { notes: 'text', extra: 'json' });
