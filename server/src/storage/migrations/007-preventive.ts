import { createRecordTable, type Migration } from './record-table';

export const preventive: Migration = async (db) => {
  await createRecordTable(db, 'preventivePlan', {
    columns: {
      targetType: 'text',
      targetId: 'text',
      title: 'text',
      intervalDays: 'integer?',
      intervalMonths: 'integer?',
      intervalKm: 'integer?',
      intervalHours: 'decimal?',
      schedule: 'text',
      leadDays: 'integer',
      priority: 'text',
      assigneeId: 'text?',
      lastDoneAt: 'text?',
      lastDoneKm: 'integer?',
      nextDueAt: 'text?',
      nextDueKm: 'integer?',
      occurrence: 'integer',
      active: 'boolean',
    },
    indexes: ['targetId'],
  });
};
