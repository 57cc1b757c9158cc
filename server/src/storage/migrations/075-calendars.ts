import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const calendars: Migration = async (db) => {
  await addColumns(db, 'organisation', { workingDays: 'json' });
  await createRecordTable(db, 'holiday', { columns: { date: 'text', name: 'text', rule: 'text?', region: 'text?' } });
};
