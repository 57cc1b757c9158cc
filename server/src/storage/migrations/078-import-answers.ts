import { createRecordTable, type Migration } from './record-table';

export const importAnswers: Migration = async (db) => {
  await createRecordTable(db, 'importMemory', { columns: { answers: 'text' } });
};
