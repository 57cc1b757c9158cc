import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const rounds: Migration = async (db) => {
  await createRecordTable(db, 'roundStop', {
    columns: {
      planId: 'text',
      occurrence: 'integer',
      targetType: 'text',
      targetId: 'text',
      workOrderId: 'text?',
      outcome: 'text',
      reading: 'decimal?',
      userId: 'text',
      at: 'text',
      roundId: 'text?',
    },
    references: { planId: 'preventivePlan', workOrderId: 'workOrder' },
    indexes: ['targetId', 'workOrderId'],
  });
  await createRecordTable(db, 'round', {
    columns: {
      unitId: 'text',
      title: 'text',
      note: 'text',
      signature: 'json?',
      finishedAt: 'text',
      notFoundIds: 'json',
    },
    references: { unitId: 'unit' },
    indexes: ['unitId'],
  });
  await db.schema.createIndex('round_since_finishedAt').on('round').columns(['orgId', 'finishedAt', 'seq']).execute();
  await createRecordTable(db, 'visit', {
    columns: { company: 'text', certificate: 'text?', notes: 'text', doneAt: 'text', unitIds: 'json' },
  });
  await createRecordTable(db, 'technicalLead', {
    columns: { unitId: 'text', name: 'text', registration: 'text?' },
    references: { unitId: 'unit' },
  });

  await addColumns(db, 'equipment', { capacity: 'text' });
  await addColumns(db, 'maintenanceRecord', { roundId: 'text', visitId: 'text' });
  for (const link of ['roundId', 'visitId']) {
    await db.schema
      .createIndex(`maintenanceRecord_by_${link}`)
      .on('maintenanceRecord')
      .columns(['orgId', link])
      .execute();
  }
};
