import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const readingNoteCodes: Migration = (db) =>
  addColumns(db, 'odometerReading', { noteCode: 'text', noteParams: 'json' });
