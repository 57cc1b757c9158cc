import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const papersAndRequests: Migration = async (db) => {
  await addColumns(db, 'organisation', { movesNeedApproval: 'boolean', movesNeedReceipt: 'boolean' });
  await createRecordTable(db, 'moveRequest', {
    columns: {
      number: 'integer',
      unitId: 'text',
      toUnitId: 'text?',
      reason: 'text',
      reasonCode: 'text?',
      reasonParams: 'json?',
      lines: 'json',
      terms: 'json',
      status: 'text',
      note: 'text?',
      closedAt: 'text?',
      closedBy: 'text?',
      unread: 'boolean',
    },
    references: { unitId: 'unit', toUnitId: 'unit' },
    indexes: ['unitId', 'status', 'unread'],
    unique: [['number']],
  });
  await createRecordTable(db, 'letterhead', {
    columns: { part: 'text', image: 'text?', text: 'text?' },
    indexes: ['part'],
  });
  await createRecordTable(db, 'paper', {
    columns: {
      kind: 'text',
      sourceId: 'text',
      fixedAt: 'text',
      document: 'json',
      crestId: 'text?',
      signatures: 'json',
    },
    references: { crestId: 'letterhead' },
    indexes: ['sourceId'],
  });
};
