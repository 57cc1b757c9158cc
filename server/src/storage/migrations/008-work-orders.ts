import { createRecordTable, type Migration } from './record-table';

export const workOrders: Migration = async (db) => {
  await createRecordTable(db, 'workOrder', {
    columns: {
      number: 'integer',
      unitId: 'text',
      title: 'text',
      description: 'text',
      location: 'text?',
      priority: 'text',
      status: 'text',
      type: 'text',
      targetType: 'text',
      targetId: 'text?',
      assigneeId: 'text?',
      contractId: 'text?',
      dueAt: 'text?',
      closedAt: 'text?',
      doneAt: 'text?',
      reading: 'decimal?',
      planId: 'text?',
      departures: 'json?',
    },
    references: { unitId: 'unit', planId: 'preventivePlan', contractId: 'contract' },
    indexes: ['targetId', 'assigneeId', 'unitId', 'planId', 'contractId'],
    unique: [['number']],
  });
  await createRecordTable(db, 'comment', {
    columns: { workOrderId: 'text', userId: 'text', text: 'text' },
    references: { workOrderId: 'workOrder' },
    indexes: ['workOrderId'],
  });
  await createRecordTable(db, 'costLine', {
    columns: {
      workOrderId: 'text',
      description: 'text',
      qty: 'decimal',
      unitPriceCents: 'integer',
      totalCents: 'integer',
    },
    references: { workOrderId: 'workOrder' },
    indexes: ['workOrderId'],
  });
  await createRecordTable(db, 'notice', {
    columns: { workOrderId: 'text', orderLabel: 'text', userId: 'text', cause: 'text' },
    references: { workOrderId: 'workOrder' },
  });
  await createRecordTable(db, 'statusChange', {
    columns: {
      parentType: 'text',
      parentId: 'text',
      from: 'text',
      to: 'text',
      reason: 'text?',
      assigneeId: 'text?',
      userId: 'text',
      at: 'text',
    },
    indexes: ['parentId'],
  });
  await createRecordTable(db, 'maintenanceRecord', {
    columns: {
      targetType: 'text',
      targetId: 'text',
      unitId: 'text',
      kind: 'text',
      title: 'text',
      workOrderId: 'text?',
      planId: 'text?',
      doneAt: 'text',
      doneBy: 'text',
      odometerKm: 'integer?',
      hours: 'decimal?',
      costCents: 'integer',
      notes: 'text',
    },
    references: { unitId: 'unit', workOrderId: 'workOrder' },
    indexes: ['targetId', 'workOrderId', 'planId'],
  });
};
