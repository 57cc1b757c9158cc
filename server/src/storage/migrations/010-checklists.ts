import { createRecordTable, type Migration } from './record-table';

export const checklists: Migration = async (db) => {
  await createRecordTable(db, 'checklistAnswer', {
    columns: {
      workOrderId: 'text',
      stepId: 'text',
      stepText: 'text',
      kind: 'text',
      value: 'text?',
      measured: 'decimal?',
      unit: 'text?',
      failed: 'boolean',
      note: 'text?',
      correctiveOrderId: 'text?',
      userId: 'text',
      answeredAt: 'text',
    },
    references: { workOrderId: 'workOrder', correctiveOrderId: 'workOrder' },
    indexes: ['workOrderId'],
  });
};
