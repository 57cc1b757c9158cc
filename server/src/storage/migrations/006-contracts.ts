import { createRecordTable, type Migration } from './record-table';

export const contracts: Migration = async (db) => {
  await createRecordTable(db, 'contract', {
    columns: {
      supplierName: 'text',
      supplierTaxId: 'text',
      number: 'text',
      startDate: 'text?',
      endDate: 'text?',
      originalValueCents: 'integer',
      currency: 'text',
      status: 'text',
    },
  });
  const ofAContract = { references: { contractId: 'contract' }, indexes: ['contractId'] };
  await createRecordTable(db, 'contractAdjustment', {
    columns: { contractId: 'text', kind: 'text', valueCents: 'integer', reason: 'text', date: 'text' },
    ...ofAContract,
  });
  await createRecordTable(db, 'budget', {
    columns: {
      contractId: 'text',
      workOrderId: 'text?',
      sourceAttachmentId: 'text?',
      totalCents: 'integer',
      status: 'text',
      lines: 'json',
    },
    ...ofAContract,
  });
  await createRecordTable(db, 'expense', {
    columns: {
      contractId: 'text',
      budgetId: 'text?',
      workOrderId: 'text?',
      valueCents: 'integer',
      date: 'text',
      description: 'text',
    },
    ...ofAContract,
  });
};
