import { createRecordTable, type Migration } from './record-table';

export const equipment: Migration = async (db) => {
  await createRecordTable(db, 'equipment', {
    columns: {
      name: 'text',
      unitId: 'text',
      assetId: 'text?',
      serial: 'text?',
      manufacturer: 'text?',
      warrantyEnd: 'text?',
      hours: 'decimal?',
    },
    references: { unitId: 'unit', assetId: 'asset' },
    indexes: ['assetId', 'unitId'],
  });
  await createRecordTable(db, 'meterReading', {
    columns: { equipmentId: 'text', hours: 'decimal', readAt: 'text', userId: 'text' },
    references: { equipmentId: 'equipment' },
    indexes: ['equipmentId'],
  });
};
